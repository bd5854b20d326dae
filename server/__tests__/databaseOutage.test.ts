import { startDatabaseProxy } from './support/databaseProxy';
import { generateKey } from './support/client';
import { setUpDatabase } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const database = setUpDatabase();
let proxy;
let server;
let photo;

beforeEach(async () => {
  proxy = await startDatabaseProxy(database.getUrl());
  server = await database.startServer({ DATABASE_URL: proxy.url });
  photo = await server.uploadPhoto();
});

afterEach(() => proxy.close());

test.each([
  ['resets connections', 'reset'],
  ['stops answering', 'discard'],
])('while the database %s, every call is 503', async (_outage, mode) => {
  const cachedImagePath = `${photo.path}/preview.jpg`;
  await server.getStatus(cachedImagePath);

  proxy.setMode(mode);

  const responses = await Promise.all([
    server.request('/health'),
    server.request(photo.path),
    server.request(cachedImagePath),
    server.postPhoto(),
    server.deletePhoto(photo),
    server.deleteUpload(generateKey()),
  ]);
  expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(503));
});

test.each(['reset', 'discard'])(
  'the server recovers from a %s outage without a restart',
  async mode => {
    proxy.setMode(mode);
    expect(await server.getStatus('/health')).toBe(503);

    proxy.setMode('forward');

    await waitUntil(async () => (await server.getStatus('/health')) === 200);
    expect(await server.getStatus(photo.path)).toBe(200);
    expect((await server.postPhoto()).status).toBe(201);
  },
);

test('the driver gets a page that offers to try again', async () => {
  proxy.setMode('reset');

  const response = await server.request(photo.path);

  expect(await response.text()).toContain('<a href="">Try again</a>');
});

test('the app gets a JSON message without connection details', async () => {
  proxy.setMode('reset');

  const response = await server.postPhoto();

  expect(await response.json()).toEqual({
    message: 'The database is unavailable.',
  });
});
