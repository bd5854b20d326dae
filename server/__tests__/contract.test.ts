import { createJpeg, createQuadrantImage } from '../../test/images';
import { createPhotoServerFake } from '../../test/photoServerFake';
import { createClient, createForm, generateKey } from './support/client';
import { setUpDatabase } from './support/testServer';

const database = setUpDatabase();

async function startRealServer() {
  const server = await database.startServer();
  return { ...server, countPhotos: () => database.countRows() };
}

async function startFake() {
  const fake = createPhotoServerFake();
  return {
    ...createClient(fake.url, fake.fetch),
    countPhotos: async () => fake.getShortUrls().length,
  };
}

describe.each([
  ['the server', startRealServer],
  ['the fake', startFake],
])('API contract of %s', (_name, startApi) => {
  let api;

  beforeEach(async () => {
    api = await startApi();
  });

  test('an upload returns an id, a short link and a delete token', async () => {
    const response = await api.postPhoto();

    expect(response.status).toBe(201);
    expect(await response.json()).toEqual({
      id: expect.stringMatching(/^p_\w+$/),
      shortUrl: expect.stringMatching(/^https:\/\/[^/]+\/p\/[0-9A-Za-z]{12}$/),
      deleteToken: expect.stringMatching(/^d_\w+$/),
    });
  });

  test('the short link opens a page with a preview image', async () => {
    const photo = await api.uploadPhoto();

    const page = await (await api.request(photo.path)).text();

    expect(page).toContain(
      `<meta property="og:image" content="${photo.shortUrl}/preview.jpg">`,
    );
  });

  test('an unknown code is 404', async () => {
    expect(await api.getStatus('/p/AAAAAAAAAAAA')).toBe(404);
  });

  test('uploads without a key are separate photos', async () => {
    const first = await api.uploadPhoto();
    const second = await api.uploadPhoto();

    expect(second.shortUrl).not.toBe(first.shortUrl);
    expect(second.deleteToken).not.toBe(first.deleteToken);
  });

  test('concurrent and later uploads with one key store one photo', async () => {
    const key = generateKey();

    const photos = await Promise.all(
      Array.from({ length: 8 }, () => api.uploadPhoto({ key })),
    );
    const replay = await api.uploadPhoto({ key });

    expect(photos).toEqual(Array(8).fill(replay));
    expect(await api.countPhotos()).toBe(1);
  });

  test('a deletion makes only that link 404', async () => {
    const deleted = await api.uploadPhoto();
    const kept = await api.uploadPhoto();

    expect((await api.deletePhoto(deleted)).status).toBe(204);

    expect(await api.getStatus(deleted.path)).toBe(404);
    expect(await api.getStatus(kept.path)).toBe(200);
  });

  test('a repeated deletion is 204', async () => {
    const photo = await api.uploadPhoto();
    await api.deletePhoto(photo);

    expect((await api.deletePhoto(photo)).status).toBe(204);
  });

  test.each([`p_${'0'.repeat(32)}`, 'unknown', '%00'])(
    'deleting the unknown id %s is 204',
    async id => {
      const response = await api.deletePhoto({ id, deleteToken: 'd_0' });

      expect(response.status).toBe(204);
    },
  );

  test("another photo's token is 403 and deletes nothing", async () => {
    const { id } = await api.uploadPhoto();
    const { deleteToken } = await api.uploadPhoto();

    expect((await api.deletePhoto({ id, deleteToken })).status).toBe(403);
    expect(await api.countPhotos()).toBe(2);
  });

  test('a deletion without a token is 401', async () => {
    const { id } = await api.uploadPhoto();

    const response = await api.request(`/photos/${id}`, { method: 'DELETE' });

    expect(response.status).toBe(401);
  });

  test('a deletion by key removes the photo', async () => {
    const key = generateKey();
    const photo = await api.uploadPhoto({ key });

    expect((await api.deleteUpload(key)).status).toBe(204);
    expect(await api.getStatus(photo.path)).toBe(404);
  });

  test('an upload that arrives after the deletion of its key stores nothing', async () => {
    const key = generateKey();

    expect((await api.deleteUpload(key)).status).toBe(204);

    expect((await api.postPhoto({ key })).status).toBe(410);
    expect(await api.countPhotos()).toBe(0);
  });

  test('a replay of a deleted photo stores nothing', async () => {
    const key = generateKey();
    await api.deletePhoto(await api.uploadPhoto({ key }));

    expect((await api.postPhoto({ key })).status).toBe(410);
    expect(await api.countPhotos()).toBe(0);
  });

  test('a deletion by key without a key is 400', async () => {
    const response = await api.request('/uploads', { method: 'DELETE' });

    expect(response.status).toBe(400);
  });

  test('a key short enough to guess is 400', async () => {
    expect((await api.postPhoto({ key: '1' })).status).toBe(400);
  });

  test('a refused upload leaves its key usable', async () => {
    const key = generateKey();
    await api.postPhoto({ key, bytes: Buffer.alloc(0) });

    expect((await api.postPhoto({ key })).status).toBe(201);
  });

  test.each([
    ['an empty file', 400, /empty/, async () => createForm(Buffer.alloc(0))],
    ['a form without the field', 400, /"photo"/, async () => new FormData()],
    ['a body that is not a form', 415, /multipart/, async () => '{}'],
    [
      'a PNG',
      415,
      /not a JPEG/,
      async () =>
        createForm(
          await createQuadrantImage(8, 8).png().toBuffer(),
          'image/png',
        ),
    ],
    [
      'an extra text field',
      400,
      /one file/,
      async () => {
        const form = createForm(await createJpeg());
        form.append('address', 'Villa 12');
        return form;
      },
    ],
  ])('%s is refused with %i', async (_input, status, message, createBody) => {
    const response = await api.postBody(await createBody());

    expect(response.status).toBe(status);
    expect((await response.json()).message).toMatch(message);
    expect(await api.countPhotos()).toBe(0);
  });
});
