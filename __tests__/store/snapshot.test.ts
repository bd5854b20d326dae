import { allDataDeleted } from '../../src/store/actions';
import { addressDeleted, addressMoved } from '../../src/store/addressBookSlice';
import { settingsChanged } from '../../src/store/settingsSlice';
import expectedSnapshot from '../../test/fixtures/keyboard-snapshot.json';
import storedState from '../../test/fixtures/stored-state-v1.json';
import { createAddresses } from '../../test/records';
import { createTestPhone } from '../support/createTestPhone';
import { advanceTime, launchStore } from '../support/launchStore';

const getLabels = phone => phone.getKeys().map(key => key.label);

test('at launch the app writes the snapshot that the Swift tests read', async () => {
  const phone = createTestPhone();
  phone.stateJson = JSON.stringify(storedState);

  await launchStore(phone);

  expect(JSON.parse(phone.snapshotJson)).toEqual(expectedSnapshot);
});

test.each([
  [addressDeleted('address-1'), ['Address 2']],
  [addressMoved({ fromIndex: 0, toIndex: 1 }), ['Address 2', 'Address 1']],
  [allDataDeleted(), []],
])('%j rewrites the snapshot', async (action, expectedLabels) => {
  const phone = createTestPhone({ addresses: createAddresses(2) });
  const app = await launchStore(phone);

  app.dispatch(action);
  await advanceTime();

  expect(getLabels(phone)).toEqual(expectedLabels);
});

test('a settings change rewrites the snapshot', async () => {
  const phone = createTestPhone({ addresses: createAddresses(1) });
  const app = await launchStore(phone);

  app.dispatch(settingsChanged({ includeNote: false }));
  await advanceTime();

  expect(phone.getKeys()[0].message).not.toContain('Note:');
});

test('a slow write cannot replace a newer snapshot', async () => {
  const phone = createTestPhone({ addresses: createAddresses(2) });
  const app = await launchStore(phone);
  phone.services.keyboard.writeSnapshot.mockImplementationOnce(async json => {
    await new Promise(resolve => setTimeout(resolve, 500));
    phone.snapshotJson = json;
  });

  app.dispatch(addressDeleted('address-1'));
  await advanceTime(100);
  app.dispatch(addressDeleted('address-2'));
  await advanceTime(500);

  expect(getLabels(phone)).toEqual([]);
});
