import { createJpeg } from '../../test/images';
import { startDatabaseProxy } from './support/databaseProxy';
import { spawnCommand } from './support/spawnCommand';
import { startStreamedUpload } from './support/streamedUpload';
import { PUBLIC_URL, setUpDatabase } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const database = setUpDatabase();

function spawnServer(env = {}) {
  return spawnCommand(['server/start.sh'], {
    DATABASE_URL: database.getUrl(),
    PUBLIC_URL,
    PORT: '0',
    ...env,
  });
}

function isRefusingConnections(url) {
  return fetch(`${url}/robots.txt`).then(
    () => false,
    () => true,
  );
}

describe('starting', () => {
  test('several replicas can migrate an empty database at once', async () => {
    const replicas = await Promise.all(
      Array.from({ length: 4 }, () => database.startServer()),
    );

    const statuses = await Promise.all(
      replicas.map(replica => replica.getStatus('/p/AAAAAAAAAAAA')),
    );
    expect(statuses).toEqual([404, 404, 404, 404]);
  });

  test('a restarted server keeps its photos', async () => {
    const server = await database.startServer();
    const photo = await server.uploadPhoto();
    await server.close();

    const restartedServer = await database.startServer();

    expect(await restartedServer.getStatus(photo.path)).toBe(200);
  });

  test('bad configuration exits with one line that names the variable', async () => {
    const { exitCode, stderr } = await spawnServer({ PORT: 'http' }).result;

    expect(exitCode).toBe(1);
    expect(stderr).toBe('PORT must be set to an integer from 0 to 65535.\n');
  });

  test('a port in use exits and names the variable', async () => {
    const { port } = new URL((await database.startServer()).url);

    const { exitCode, stderr } = await spawnServer({ PORT: port }).result;

    expect(exitCode).toBe(1);
    expect(stderr).toContain(`PORT ${port}`);
  });

  test('an unreachable database exits with two lines and no password', async () => {
    const proxy = await startDatabaseProxy(database.getUrl());
    proxy.setMode('reset');
    const { host } = new URL(proxy.url);

    const { exitCode, stderr } = await spawnServer({
      DATABASE_URL: `postgres://doorkey:secret@${host}/doorkey?password=secret`,
    }).result;

    await proxy.close();
    expect(exitCode).toBe(1);
    expect(stderr.trimEnd().split('\n')).toEqual([
      expect.stringContaining(`postgres://doorkey:***@${host}/doorkey (`),
      expect.stringContaining('Set DATABASE_URL'),
    ]);
  });
});

describe('stopping', () => {
  test('SIGTERM finishes an upload in flight and then exits', async () => {
    const { child, output, result } = spawnServer();
    await waitUntil(() => output.stdout.includes('listening'));
    const [url] = output.stdout.match(/http:[^"]+/);
    const upload = await startStreamedUpload(url);

    child.kill('SIGTERM');
    await waitUntil(() => isRefusingConnections(url));

    expect((await upload.finish(await createJpeg())).status).toBe(201);
    expect((await result).exitCode).toBe(0);
  });

  test('a stalled upload is disconnected after the request timeout', async () => {
    const server = await database.startServer({}, { requestTimeoutMs: 1_000 });
    const upload = await startStreamedUpload(server.url);

    await server.close();

    expect((await upload.response).error.code).toBe('ECONNRESET');
  });
});
