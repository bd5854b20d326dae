import { allDataDeleted } from '../../src/store/actions';
import { loadStoredState } from '../../src/store/storedState';
import fixture from '../../test/fixtures/stored-state-v1.json';
import {
  createAddress,
  createUploadedPhoto,
  DEFAULT_SETTINGS,
  TIMESTAMP,
} from '../../test/records';
import { createTestPhone } from '../support/createTestPhone';
import { advanceTime, launchStore, MINUTE_MS } from '../support/launchStore';

const loadJson = json => loadStoredState({ read: () => json });
const createHomePhone = options =>
  createTestPhone({
    addresses: [createAddress()],
    photos: [createUploadedPhoto('door')],
    ...options,
  });

test('format version 1 opens whole', () => {
  expect(loadJson(JSON.stringify(fixture))).toEqual({ state: fixture.state });
});

test('empty storage is a first launch', () => {
  expect(loadJson(null)).toEqual({});
});

test.each([
  '',
  '{"version":1,',
  'null',
  '{}',
  '{"version":1}',
  JSON.stringify(fixture).replace('"Home"', '12'),
])('damaged document %# is unreadable', json => {
  expect(loadJson(json)).toEqual({ error: 'unreadable' });
});

test('a higher version is reported as newer, whatever its shape', () => {
  expect(loadJson('{"version":2,"records":[]}')).toEqual({
    error: 'newerVersion',
  });
});

test('a saved address and its upload survive a restart', async () => {
  const app = await launchStore(createTestPhone());
  app.save('Home', ['door'], { area: 'مردف' });
  await advanceTime();

  const restarted = await app.restart();

  expect(restarted.getState().addressBook).toEqual(app.getState().addressBook);
});

test('a refused write leaves the store unchanged', async () => {
  const phone = createTestPhone();
  const app = await launchStore(phone);
  phone.isStorageFull = true;

  expect(app.save('Home')).toBe('storageFailed');
  expect(app.getState().addressBook.addresses).toEqual([]);
});

test('an edit changes updatedAt and keeps createdAt', async () => {
  const app = await launchStore(createHomePhone());
  await advanceTime(MINUTE_MS);

  app.save('home');

  expect(app.getState().addressBook.addresses).toMatchObject([
    { createdAt: TIMESTAMP, updatedAt: '2027-01-10T12:01:00.000Z' },
  ]);
});

test('a launch removes the files of an abandoned draft, and no others', async () => {
  const phone = createHomePhone();
  phone.photoFiles.add('draft.jpg');

  await launchStore(phone);

  expect([...phone.photoFiles]).toEqual(['door.jpg']);
});

test('deleting all data removes the photo files', async () => {
  const phone = createHomePhone();
  const app = await launchStore(phone);

  app.dispatch(allDataDeleted());

  expect(phone.photoFiles.size).toBe(0);
});

test('deleting all data resets the preferences', async () => {
  const phone = createHomePhone({
    settings: { includeNote: false, locale: 'ar' },
  });
  const app = await launchStore(phone);

  app.dispatch(allDataDeleted());

  expect(phone.getStoredState().settings).toEqual({
    ...DEFAULT_SETTINGS,
    onboardingDone: true,
    keyboardDetectedActive: true,
  });
});
