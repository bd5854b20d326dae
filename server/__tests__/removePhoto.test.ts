import { spawnCommand } from './support/spawnCommand';
import { setUpDatabase } from './support/testServer';

const database = setUpDatabase();
let server;

beforeEach(async () => {
  server = await database.startServer();
});

function runRemovePhoto(...args) {
  const env = { DATABASE_URL: database.getUrl() };
  return spawnCommand(
    ['npm', 'run', '--silent', 'remove-photo', '--', ...args],
    env,
  ).result;
}

test.each(['code', 'shortUrl'])('removes one photo by its %s', async field => {
  const reported = await server.uploadPhoto();
  const other = await server.uploadPhoto();

  const { exitCode } = await runRemovePhoto(reported[field]);

  expect(exitCode).toBe(0);
  expect(await server.getStatus(reported.path)).toBe(404);
  expect(await server.getStatus(other.path)).toBe(200);
});

test('fails for an unknown code', async () => {
  expect(await runRemovePhoto('AAAAAAAAAAAA')).toMatchObject({
    exitCode: 1,
    stderr: 'No photo has that code.\n',
  });
});

test('prints its usage without a code', async () => {
  expect(await runRemovePhoto()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Usage:/),
  });
});
