import { screen } from '@testing-library/react-native';
import { createAddress, createUploadedPhoto } from '../../test/records';
import {
  answerDialog,
  pressButton,
  renderApp,
  runAndSettle,
  toggleSwitch,
} from '../support/renderApp';

async function renderSettings(billing = {}) {
  const phone = await renderApp({
    addresses: [createAddress()],
    photos: [createUploadedPhoto('door')],
    billing,
  });
  await pressButton('Settings');
  return phone;
}

async function deleteAllData(phone) {
  await pressButton('Delete all data');
  await answerDialog(phone, 'Delete all');
}

test.each([
  ['none', 'Free plan'],
  ['yearly', /^Yearly, active until 1\d Jan 2028$/],
  ['gracePeriod', 'Yearly, active'],
  ['expired', 'Doorkey Pro has expired'],
])('the subscription "%s" is shown', async (subscription, expectedText) => {
  await renderSettings({ subscription });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('subscribing from Settings returns to Settings', async () => {
  await renderSettings();
  await pressButton('Get Doorkey Pro');
  await pressButton('Subscribe');

  expect(screen.getByText(/^Yearly, active until/)).toBeOnTheScreen();
});

test('"Manage subscription" opens the page of the store', async () => {
  const { services } = await renderSettings();
  const openManagement = jest.spyOn(services.billing, 'openManagement');
  await pressButton('Manage subscription');

  expect(openManagement).toHaveBeenCalled();
});

test.each([
  ['Include photos', 'includePhotos', false],
  ['Include note', 'includeNote', false],
  ['Include map link', 'includeMapLink', false],
  ['Photos before map link', 'photosBeforeMapLink', true],
])('the switch "%s" stores %s', async (label, option, isOn) => {
  const phone = await renderSettings();
  await toggleSwitch(label, isOn);

  expect(phone.getStoredState().settings[option]).toBe(isOn);
});

test('a setting that cannot be stored is reported and stays as it was', async () => {
  const phone = await renderSettings();
  phone.isStorageFull = true;
  await toggleSwitch('Include note', false);

  expect(phone.dialog.title).toBe('That wasn’t saved');
  expect(screen.getByRole('switch', { name: 'Include note' })).toBeChecked();
});

test('choosing Arabic translates the open screen', async () => {
  const phone = await renderSettings();
  await pressButton('Language, System');
  await answerDialog(phone, 'العربية');

  expect(screen.getByText('الإعدادات')).toHaveStyle({
    writingDirection: 'rtl',
  });
});

test('"Privacy" opens the policy on the photo server', async () => {
  const phone = await renderSettings();
  await pressButton('Privacy');

  expect(phone.services.system.openUrl).toHaveBeenCalledWith(
    'https://photos.example/privacy',
  );
});

test('the version is shown', async () => {
  await renderSettings();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

test('cancelling "Delete all data" deletes nothing', async () => {
  const phone = await renderSettings();
  await pressButton('Delete all data');
  await answerDialog(phone, 'Cancel');

  expect(phone.getKeys()).toHaveLength(1);
});

test('"Delete all data" ends at the empty list', async () => {
  await deleteAllData(await renderSettings());

  expect(screen.getByText('No addresses yet')).toBeOnTheScreen();
});

test('"Delete all data" says that the subscription is not cancelled', async () => {
  const phone = await renderSettings({ subscription: 'yearly' });
  await deleteAllData(phone);

  expect(phone.dialog.message).toContain('not cancelled');
});

test('a banner counts the waiting photos until the server confirms', async () => {
  const phone = await renderSettings();
  await runAndSettle(() => phone.setOnline(false));
  await deleteAllData(phone);
  expect(
    screen.getByText('1 photo still waiting to be removed'),
  ).toBeOnTheScreen();

  await runAndSettle(() => phone.setOnline(true));
  expect(screen.queryByText(/still waiting/)).toBeNull();
});

test('a switch has the label property that iOS reads', async () => {
  await renderSettings();

  expect(screen.getByRole('switch', { name: 'Include note' })).toHaveProp(
    'accessibilityLabel',
    'Include note',
  );
});
