import { createJpeg } from '../../test/images';
import { generateKey } from './support/client';
import { startStreamedUpload } from './support/streamedUpload';
import { setUpDatabase } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const database = setUpDatabase();

function getPublicPaths({ path }) {
  return [path, `${path}/photo.jpg`, `${path}/preview.jpg`];
}

function getStatuses(server, photo) {
  return Promise.all(getPublicPaths(photo).map(server.getStatus));
}

async function waitForBlockedQueries(expectedCount) {
  await waitUntil(async () => {
    const rows = await database.query(
      `SELECT 1 FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length === expectedCount;
  });
}

describe('deletion', () => {
  test('takes effect at once on a replica that has cached the images', async () => {
    const server = await database.startServer();
    const replica = await database.startServer();
    const photo = await server.uploadPhoto();
    expect(await getStatuses(replica, photo)).toEqual([200, 200, 200]);

    await server.deletePhoto(photo);

    expect(await getStatuses(replica, photo)).toEqual([404, 404, 404]);
  });

  test("invalidates a browser's copy of the image", async () => {
    const server = await database.startServer();
    const photo = await server.uploadPhoto();
    const imagePath = `${photo.path}/photo.jpg`;
    const { headers } = await server.request(imagePath, { method: 'HEAD' });

    await server.deletePhoto(photo);

    const response = await server.request(imagePath, {
      headers: { 'If-None-Match': headers.get('etag') },
    });
    expect(response.status).toBe(404);
  });

  test('leaves only the hash of the key', async () => {
    const server = await database.startServer();

    await server.deletePhoto(await server.uploadPhoto());

    expect(await database.countRows()).toBe(0);
    const rows = await database.query('SELECT * FROM used_keys');
    expect(rows.map(Object.keys)).toEqual([['key_hash']]);
  });

  test('by key wins against an upload that is still arriving', async () => {
    const server = await database.startServer();
    const key = generateKey();
    const upload = await startStreamedUpload(server.url, {
      'Idempotency-Key': key,
    });

    await server.deleteUpload(key);

    expect((await upload.finish(await createJpeg())).status).toBe(410);
    expect(await database.countRows()).toBe(0);
  });

  test('by key wins against an upload that is about to commit', async () => {
    const server = await database.startServer();
    const replica = await database.startServer();
    const key = generateKey();
    // The trigger suspends the upload's INSERT until the lock is released.
    const lockHolder = await database.connect();
    await lockHolder.query(`
      CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
      CREATE TRIGGER suspend_insert AFTER INSERT ON photos
        EXECUTE FUNCTION wait_for_lock();
      SELECT pg_advisory_lock(1)`);
    const upload = server.postPhoto({ key });
    await waitForBlockedQueries(1);

    const deletion = replica.deleteUpload(key);
    await waitForBlockedQueries(2);
    lockHolder.release(true);

    expect((await deletion).status).toBe(204);
    await upload;
    expect(await database.countRows()).toBe(0);
  });
});

test('uploads with one key on two replicas store one photo', async () => {
  const servers = [await database.startServer(), await database.startServer()];
  const key = generateKey();

  const [first, second] = await Promise.all(
    servers.map(server => server.uploadPhoto({ key })),
  );

  expect(second).toEqual(first);
  expect(await database.countRows()).toBe(1);
});

test('no response may be cached publicly, indexed, or leak a referrer or cookie', async () => {
  const server = await database.startServer();
  const photo = await server.uploadPhoto();
  const paths = [...getPublicPaths(photo), '/p/AAAAAAAAAAAA', '/p/%E0', '/x'];

  const responses = await Promise.all([
    server.postPhoto(),
    ...paths.map(path => server.request(path, { method: 'HEAD' })),
  ]);

  for (const { headers } of responses) {
    expect(headers.get('cache-control')).toMatch(/^private, no-(store|cache)$/);
    expect(headers.get('x-robots-tag')).toContain('noindex');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.has('set-cookie')).toBe(false);
  }
});

test('the database holds neither the key nor the token', async () => {
  const server = await database.startServer();
  const key = generateKey();
  const { deleteToken, code } = await server.uploadPhoto({ key });

  const [{ row }] = await database.query(
    'SELECT photos::text AS row FROM photos',
  );

  expect(row).toContain(code);
  for (const secret of [key, deleteToken.slice('d_'.length)]) {
    expect(row).not.toContain(secret);
    expect(row).not.toContain(Buffer.from(secret).toString('hex'));
  }
});

test('logs hold no code, id, token, key or client address', async () => {
  const lines = [];
  const server = await database.startServer(
    { TRUST_PROXY: 'loopback' },
    { logStream: { write: line => lines.push(line) } },
  );
  const key = generateKey();
  const headers = { 'X-Forwarded-For': '203.0.113.7' };
  const photo = await server.uploadPhoto({ key, headers });

  await getStatuses(server, photo);
  await server.getStatus(`${photo.path}/unknown`);
  await server.getStatus(`${photo.path}%E0`);
  await server.request(photo.path, { method: 'PUT' });
  await server.deletePhoto({ ...photo, deleteToken: 'd_wrong' });
  await server.deletePhoto(photo);
  await server.deleteUpload(key);
  await database.query('DROP TABLE photos');
  await getStatuses(server, photo);
  await server.postPhoto({ key, headers });

  const [startLine, ...requestLines] = lines;
  expect(startLine).toContain('Server listening');
  const log = requestLines.join('');
  expect(log).toContain('"route":"/photos/:id","statusCode":204');
  expect(log).toContain('relation \\"photos\\" does not exist');
  const { code, id, deleteToken } = photo;
  for (const secret of [
    code,
    id,
    deleteToken,
    key,
    '203.0.113.7',
    '127.0.0.1',
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('logs omit the row values that a database error quotes', async () => {
  const lines = [];
  const server = await database.startServer(
    {},
    { logStream: { write: line => lines.push(line) } },
  );
  await database.query('ALTER TABLE photos ADD CHECK (false)');

  await server.postPhoto();

  expect(lines.join('')).toContain('violates check constraint');
  expect(lines.join('')).not.toMatch(/p_[0-9a-f]{32}/);
});
