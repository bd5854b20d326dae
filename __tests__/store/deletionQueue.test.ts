import { allDataDeleted } from '../../src/store/actions';
import { addressDeleted } from '../../src/store/addressBookSlice';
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

const getDeletions = () => phone.getStoredState().addressBook.pendingDeletions;

async function savePhotos(...photoIds) {
  app.save('Home', photoIds);
  await advanceTime();
}

test('removing one photo deletes only its server copy', async () => {
  await savePhotos('first', 'second');
  await savePhotos('second');

  expect(phone.server.getShortUrls()).toEqual([app.getPhotos()[0].shortUrl]);
});

test('an uploaded photo is deleted with its token', async () => {
  await savePhotos('door');
  const { remoteId, deleteToken } = app.getPhotos()[0];
  await savePhotos();

  expect(phone.server.requests.at(-1)).toMatchObject({
    method: 'DELETE',
    path: `/photos/${remoteId}`,
    headers: { authorization: `Bearer ${deleteToken}` },
  });
});

test('a photo that was never sent queues no deletion', async () => {
  phone.setOnline(false);
  await savePhotos('door');
  await savePhotos();

  expect(getDeletions()).toEqual([]);
});

test('a photo removed during its upload does not stay on the server', async () => {
  phone.server.setDelay(10 * SECOND_MS);
  await savePhotos('door');
  phone.server.setDelay(0);

  await savePhotos();
  await advanceTime(MINUTE_MS);

  expect(phone.server.getShortUrls()).toEqual([]);
});

test('a photo whose response was lost is deleted by its key', async () => {
  phone.server.setFailure('lostResponse');
  await savePhotos('door');
  expect(phone.server.getShortUrls()).toHaveLength(1);
  phone.server.setFailure(null);

  await savePhotos();

  expect(phone.server.getShortUrls()).toEqual([]);
});

test.each([403, 404, 500, 'unreachable', 'lostResponse'])(
  'a deletion stays queued while the server gives %s',
  async failure => {
    await savePhotos('door');
    phone.server.setFailure(failure);

    app.dispatch(addressDeleted('Home'));
    await advanceTime(90 * MINUTE_MS);
    expect(getDeletions()).toHaveLength(1);

    phone.server.setFailure(null);
    await advanceTime(30 * MINUTE_MS);
    expect(getDeletions()).toEqual([]);
  },
);

test('deleting all data offline empties the server after a restart and a reconnect', async () => {
  await savePhotos('first', 'second');
  phone.setOnline(false);
  app.dispatch(allDataDeleted());
  app = await app.restart();

  phone.setOnline(true);
  await advanceTime();

  expect(phone.server.getShortUrls()).toEqual([]);
});
