import { screen } from '@testing-library/react-native';
import {
  createAddress,
  createUploadedPhoto,
  serializeRecords,
} from '../../test/records';
import { createTestPhone } from '../support/createTestPhone';
import {
  getButton,
  pressButton,
  renderOnPhone,
  runAndSettle,
} from '../support/renderApp';

const HOME = {
  addresses: [createAddress()],
  photos: [createUploadedPhoto('door')],
};
const DAMAGED_JSON = '{"version":1,';

const renderStoredJson = stateJson =>
  renderOnPhone(Object.assign(createTestPhone(HOME), { stateJson }));

describe.each([
  [DAMAGED_JSON, 'Your addresses can’t be opened'],
  ['{"version":2}', 'Update Doorkey'],
])('with %s in storage', (stateJson, title) => {
  test(`the screen says "${title}"`, async () => {
    await renderStoredJson(stateJson);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('the data, the snapshot and the files are left untouched', async () => {
    const phone = await renderStoredJson(stateJson);
    await pressButton('Try again');
    await runAndSettle(phone.enterForeground);

    expect(phone).toMatchObject({
      stateJson,
      snapshotJson: null,
      photoFiles: new Set(['door.jpg']),
    });
  });
});

test('"Try again" opens data that has become readable', async () => {
  const phone = await renderStoredJson(DAMAGED_JSON);
  phone.stateJson = serializeRecords(HOME);
  await pressButton('Try again');

  expect(getButton('Home, Villa 12')).toBeOnTheScreen();
});

test('unreadable data can be shared as text', async () => {
  const phone = await renderStoredJson(DAMAGED_JSON);
  await pressButton('Share a copy of the data');

  expect(phone.services.system.shareText).toHaveBeenCalledWith(DAMAGED_JSON);
});

test('a render error shows a screen whose button returns to the list', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const phone = createTestPhone(HOME);
  const { getDisplayUri } = phone.services.photoFiles;
  getDisplayUri.mockImplementation(() => {
    throw new Error('Simulated crash');
  });
  await renderOnPhone(phone);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();

  getDisplayUri.mockImplementation(() => 'file:///photos/door.jpg');
  await pressButton('Try again');
  expect(getButton('Home, Villa 12')).toBeOnTheScreen();
});
