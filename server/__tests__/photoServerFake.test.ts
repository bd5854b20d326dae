import { createPhotoServerFake } from '../../test/photoServerFake';
import { createForm } from './support/client';

let fake;

beforeEach(() => {
  jest.useFakeTimers();
  fake = createPhotoServerFake();
});

afterEach(() => jest.useRealTimers());

function postPhoto(init = {}) {
  const body = createForm('JPEG bytes');
  return fake.fetch(`${fake.url}/photos`, { method: 'POST', body, ...init });
}

test('a delayed request is processed when the delay ends', async () => {
  fake.setDelay(1_000);
  const response = postPhoto();

  await jest.advanceTimersByTimeAsync(999);
  expect(fake.getShortUrls()).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(fake.getShortUrls()).toEqual([
    (await (await response).json()).shortUrl,
  ]);
});

test('an aborted request rejects, but is still processed', async () => {
  const controller = new AbortController();
  fake.setDelay(1_000);
  const response = postPhoto({ signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
  await jest.advanceTimersByTimeAsync(1_000);
  expect(fake.getShortUrls()).toHaveLength(1);
});

test.each([
  ['unreachable', 0],
  ['lostResponse', 1],
])('%s rejects and stores %i photos', async (failure, photoCount) => {
  fake.setFailure(failure);

  await expect(postPhoto()).rejects.toThrow(TypeError);
  expect(fake.getShortUrls()).toHaveLength(photoCount);
});

test('a status failure stores nothing', async () => {
  fake.setFailure(503);

  expect((await postPhoto()).status).toBe(503);
  expect(fake.getShortUrls()).toEqual([]);
});

test('requests are recorded with lowercase header names', async () => {
  await postPhoto({ headers: { Accept: 'application/json' } });

  expect(fake.requests).toEqual([
    {
      method: 'POST',
      path: '/photos',
      headers: { accept: 'application/json' },
      body: expect.any(FormData),
    },
  ]);
});
