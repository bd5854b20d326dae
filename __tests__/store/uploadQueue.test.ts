import { uploadRetryRequested } from '../../src/store/addressBookSlice';
import { createAddress, createPendingPhoto } from '../../test/records';
import { createTestPhone } from '../support/createTestPhone';
import {
  advanceTime,
  launchStore,
  MINUTE_MS,
  SECOND_MS,
} from '../support/launchStore';

let phone;
let app;

beforeEach(async () => {
  phone = createTestPhone();
  app = await launchStore(phone);
});

const getPhoto = () => app.getPhotos()[0];
const countRequests = () => phone.server.requests.length;

async function savePhoto() {
  app.save('Home', ['door'], { driverNote: 'Ring twice' });
  await advanceTime();
}

test('an uploaded photo adds its link to the key', async () => {
  await savePhoto();

  expect(phone.getKeys()[0].message).toContain(
    `Door: ${phone.server.getShortUrls()[0]}`,
  );
});

test('a request carries only the image and a 128-bit key', async () => {
  await savePhoto();

  const [{ headers, body }] = phone.server.requests;
  expect(headers).toEqual({
    'idempotency-key': expect.stringMatching(/^[0-9a-f]{32}$/),
  });
  expect([...body].map(([field, file]) => [field, file.name])).toEqual([
    ['photo', 'photo.jpg'],
  ]);
});

test('a slow upload fails after exactly 20 seconds', async () => {
  phone.server.setDelay(MINUTE_MS);
  await savePhoto();

  await advanceTime(20 * SECOND_MS - 1);
  expect(getPhoto().uploadState).toBe('uploading');
  await advanceTime(1);
  expect(getPhoto()).toMatchObject({
    uploadState: 'failed',
    uploadError: 'timeout',
  });
});

test('a 5xx is retried after 1, 5 and 30 minutes, and then no more', async () => {
  phone.server.setFailure(503);
  await savePhoto();

  for (const [index, minutes] of [1, 5, 30].entries()) {
    await advanceTime(minutes * MINUTE_MS - 1);
    expect(countRequests()).toBe(index + 1);
    await advanceTime(1);
    expect(countRequests()).toBe(index + 2);
  }
  await advanceTime(600 * MINUTE_MS);
  expect(countRequests()).toBe(4);
});

test('a 4xx is not retried, even on foreground or launch', async () => {
  phone.server.setFailure(413);
  await savePhoto();

  phone.enterForeground();
  app = await app.restart();
  await advanceTime(600 * MINUTE_MS);

  expect(countRequests()).toBe(1);
});

test('a manual retry uploads a refused photo', async () => {
  phone.server.setFailure(429);
  await savePhoto();
  phone.server.setFailure(null);

  app.dispatch(uploadRetryRequested({ photoId: 'door' }));
  await advanceTime();

  expect(getPhoto().uploadState).toBe('uploaded');
});

test("a Wi-Fi login page in place of the server's answer is retried", async () => {
  phone.server.setFailure(200);
  await savePhoto();

  expect(getPhoto()).toMatchObject({ uploadState: 'failed', retryCount: 1 });
});

test('a photo stays pending while offline', async () => {
  phone.setOnline(false);
  await savePhoto();
  await advanceTime(600 * MINUTE_MS);

  expect(getPhoto()).toMatchObject({ uploadState: 'pending', retryCount: 0 });
});

test('a reconnect uploads at once', async () => {
  phone.setOnline(false);
  await savePhoto();

  phone.setOnline(true);
  await advanceTime();

  expect(getPhoto().uploadState).toBe('uploaded');
});

test('going offline during an upload uses no retry', async () => {
  phone.server.setDelay(MINUTE_MS);
  await savePhoto();

  phone.setOnline(false);
  await advanceTime(20 * SECOND_MS);

  expect(getPhoto()).toMatchObject({ uploadState: 'pending', retryCount: 0 });
});

test('an unreachable server is tried every 30 seconds without using a retry', async () => {
  phone.server.setFailure('unreachable');
  await savePhoto();
  await advanceTime(5 * MINUTE_MS);

  expect(countRequests()).toBe(11);
  expect(getPhoto()).toMatchObject({ uploadState: 'pending', retryCount: 0 });
});

test('returning to the app resumes a pending upload at once', async () => {
  phone.server.setFailure('unreachable');
  await savePhoto();
  phone.server.setFailure(null);

  phone.enterForeground();
  await advanceTime();

  expect(getPhoto().uploadState).toBe('uploaded');
});

test('a retry deadline survives a restart', async () => {
  phone.server.setFailure(500);
  await savePhoto();
  await advanceTime(40 * SECOND_MS);

  app = await app.restart();

  await advanceTime(20 * SECOND_MS - 1);
  expect(countRequests()).toBe(1);
  await advanceTime(1);
  expect(countRequests()).toBe(2);
});

test('an interrupted upload is pending after an offline launch', async () => {
  phone.server.setDelay(5 * SECOND_MS);
  await savePhoto();
  phone.setOnline(false);

  app = await app.restart();

  expect(getPhoto().uploadState).toBe('pending');
});

test('a lost response does not store the photo twice', async () => {
  phone.server.setFailure('lostResponse');
  await savePhoto();
  phone.server.setFailure(null);

  await advanceTime(MINUTE_MS);

  expect(phone.server.getShortUrls()).toEqual([getPhoto().shortUrl]);
});

test('a missing file fails without a request', async () => {
  phone = createTestPhone({
    addresses: [createAddress()],
    photos: [createPendingPhoto('door')],
  });
  phone.photoFiles.clear();

  app = await launchStore(phone);

  expect(getPhoto()).toMatchObject({
    uploadState: 'failed',
    uploadError: 'missingFile',
  });
  expect(countRequests()).toBe(0);
});

test('no request is sent while its key cannot be stored', async () => {
  phone.setOnline(false);
  await savePhoto();
  phone.isStorageFull = true;

  phone.setOnline(true);
  await advanceTime(5 * MINUTE_MS);

  expect(countRequests()).toBe(0);
});

test('an upload whose result could not be stored completes once storage works', async () => {
  phone.server.setDelay(SECOND_MS);
  await savePhoto();
  phone.isStorageFull = true;
  await advanceTime(2 * SECOND_MS);

  phone.isStorageFull = false;
  await advanceTime(MINUTE_MS);

  expect(phone.server.getShortUrls()).toEqual([getPhoto().shortUrl]);
});

test('a network change is noticed while storage is full', async () => {
  phone.server.setFailure('unreachable');
  await savePhoto();
  phone.setOnline(false);
  phone.isStorageFull = true;
  phone.setOnline(true);

  phone.isStorageFull = false;
  phone.server.setFailure(null);
  await advanceTime(MINUTE_MS);

  expect(getPhoto().uploadState).toBe('uploaded');
});
