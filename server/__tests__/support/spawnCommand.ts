import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Runs a command at the repository root, with only PATH and env set. */
export function spawnCommand([command, ...args], env) {
  const child = spawn(command, args, {
    cwd: path.join(__dirname, '../../..'),
    env: { PATH: process.env.PATH, ...env },
    timeout: 50_000,
    killSignal: 'SIGKILL',
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', data => (output.stdout += data));
  child.stderr.on('data', data => (output.stderr += data));
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  return { child, output, result };
}
