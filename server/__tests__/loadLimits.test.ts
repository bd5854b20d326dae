import { createJpeg } from '../../test/images';
import { ImageQueue, MAX_JOB_COUNT } from '../src/uploads/ImageQueue';
import { generateKey } from './support/client';
import { startStreamedUpload } from './support/streamedUpload';
import { setUpDatabase } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const database = setUpDatabase();

function postFrom(server, address) {
  return server.postPhoto({ headers: { 'X-Forwarded-For': address } });
}

describe('the rate limit', () => {
  const limitOfOne = { UPLOAD_RATE_LIMIT: '1' };
  const behindProxy = { ...limitOfOne, TRUST_PROXY: 'loopback' };

  test('refuses an upload with 429 and Retry-After', async () => {
    const server = await database.startServer(limitOfOne);
    await server.uploadPhoto();

    const response = await server.postPhoto();

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await response.json()).message).toMatch(/Rate limit/);
    expect(await database.countRows()).toBe(1);
  });

  test('counts each client behind a trusted proxy separately', async () => {
    const server = await database.startServer(behindProxy);
    await postFrom(server, '203.0.113.1');

    expect((await postFrom(server, '203.0.113.2')).status).toBe(201);
    expect((await postFrom(server, '203.0.113.1')).status).toBe(429);
  });

  test('counts an IPv6 /64 as one client', async () => {
    const server = await database.startServer(behindProxy);
    await postFrom(server, '2001:db8::1');

    expect((await postFrom(server, '2001:db8::2')).status).toBe(429);
  });

  test('ignores X-Forwarded-For by default', async () => {
    const server = await database.startServer(limitOfOne);
    await postFrom(server, '203.0.113.1');

    expect((await postFrom(server, '203.0.113.2')).status).toBe(429);
  });

  test('bounds the rows that deletions of unused keys add', async () => {
    const server = await database.startServer(limitOfOne);
    await server.deleteUpload(generateKey());

    expect((await server.deleteUpload(generateKey())).status).toBe(429);
    expect(await database.countRows('used_keys')).toBe(1);
  });

  test('never blocks viewing or deleting a stored photo', async () => {
    const server = await database.startServer(limitOfOne);
    const key = generateKey();
    const photo = await server.uploadPhoto({ key });
    await server.deleteUpload(generateKey());

    expect(await server.getStatus(photo.path)).toBe(200);
    expect((await server.deleteUpload(key)).status).toBe(204);
  });
});

describe('a stalled upload', () => {
  test('times out with 408', async () => {
    const server = await database.startServer({}, { requestTimeoutMs: 500 });

    const upload = await startStreamedUpload(server.url);
    upload.write(await createJpeg());

    expect((await upload.response).status).toBe(408);
    expect(await database.countRows()).toBe(0);
  });

  test('does not block other uploads', async () => {
    const server = await database.startServer();
    const uploads = await Promise.all(
      Array.from({ length: MAX_JOB_COUNT }, () =>
        startStreamedUpload(server.url),
      ),
    );

    expect((await server.postPhoto()).status).toBe(201);
    uploads.forEach(upload => upload.abort());
  });
});

describe('uploads beyond the memory budget', () => {
  const nineMegabytes = Buffer.alloc(9 * 1024 * 1024);
  let server;
  let uploads;
  let refusal;

  beforeEach(async () => {
    server = await database.startServer();
    uploads = await Promise.all(
      Array.from({ length: 4 }, () => startStreamedUpload(server.url)),
    );
    uploads.forEach(upload => upload.write(nineMegabytes));
    refusal = await Promise.race(uploads.map(upload => upload.response));
  });

  function abortUploads() {
    uploads.forEach(upload => upload.abort());
  }

  test('get 503 with Retry-After', () => {
    abortUploads();

    expect(refusal.status).toBe(503);
    expect(refusal.headers['retry-after']).toBe('5');
  });

  test('release their memory when they disconnect', async () => {
    abortUploads();

    const bytes = Buffer.concat([await createJpeg(), nineMegabytes]);
    await waitUntil(async () => (await server.postPhoto({ bytes })).ok);
    expect(await database.countRows()).toBe(1);
  });
});

describe('the image queue', () => {
  const invalidFile = Buffer.from('not an image');

  function fillQueue(queue) {
    return Promise.allSettled(
      Array.from({ length: MAX_JOB_COUNT }, () =>
        queue.processJpeg(invalidFile),
      ),
    );
  }

  test('refuses a job with 503 while it is full', async () => {
    const jpeg = await createJpeg();
    const queue = new ImageQueue();
    fillQueue(queue);

    await expect(queue.processJpeg(jpeg)).rejects.toMatchObject({
      statusCode: 503,
    });
  });

  test('accepts jobs again after earlier ones fail', async () => {
    const queue = new ImageQueue();
    await fillQueue(queue);

    expect((await queue.processJpeg(await createJpeg())).width).toBe(400);
  });
});
