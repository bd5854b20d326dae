import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Runs a file of server/src in its own process, with only the given variables. */
export function spawnEntryPoint(fileName, env, args = []) {
  const serverDirectory = path.join(__dirname, '../..');
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `src/${fileName}`, ...args],
    { cwd: serverDirectory, env, timeout: 50_000, killSignal: 'SIGKILL' },
  );
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', data => (output.stdout += data));
  child.stderr.on('data', data => (output.stderr += data));
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  return { child, output, result };
}
