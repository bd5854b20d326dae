import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { createTemporaryDatabase } from '../test/temporaryDatabase';
import { expect, test } from './support/fixtures';

function spawnDevCommand(variables) {
  return spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: { ...process.env, NODE_ENV: 'development', ...variables },
  });
}

test('the dev command creates its database and serves the app', async ({
  preview,
  page,
}) => {
  const database = await createTemporaryDatabase();
  await database.drop();
  const command = spawnDevCommand({
    DATABASE_URL: database.url,
    PORT: await getPort(),
    PREVIEW_PORT: await getPort(),
  });
  try {
    const [output] = await once(command.stdout, 'data');
    await page.goto(String(output).match(/http:\S+/)[0]);

    await expect(preview.getText('Add your address')).toBeVisible({
      timeout: 40_000,
    });
  } finally {
    command.kill('SIGINT');
    await database.drop();
  }
});

test('the dev command names DATABASE_URL and exits when the database is down', async () => {
  const command = spawnDevCommand({
    DATABASE_URL: `postgres://localhost:${await getPort()}`,
  });
  const [output, [exitCode]] = await Promise.all([
    text(command.stderr),
    once(command, 'exit'),
  ]);

  expect(output).toContain('DATABASE_URL');
  expect(exitCode).toBe(1);
});
