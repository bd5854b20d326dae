import { fireEvent, screen } from '@testing-library/react-native';
import { createAddress } from '../../test/records';
import {
  answerDialog,
  getButton,
  pressButton,
  queryButton,
  renderHomeEditor,
  runAndSettle,
  typeText,
} from '../support/renderApp';

async function renderCamera(access = 'granted') {
  const phone = await renderHomeEditor({ addresses: [createAddress()] });
  phone.services.camera.requestAccess.mockResolvedValue(access);
  await typeText('Note', 'Ring twice');
  await pressButton('Add photo');
  await answerDialog(phone, 'Take photo');
  return phone;
}

test('"Use photo" adds the photo to the draft that was being edited', async () => {
  const phone = await renderCamera();
  await pressButton('Take photo');
  await pressButton('Use photo');
  await pressButton('Save');

  expect(phone.getKeys()).toMatchObject([
    { id: 'home', message: expect.stringMatching(/Note: Ring twice\nDoor: /) },
  ]);
});

test('the flash switch applies to the capture', async () => {
  const phone = await renderCamera();
  await fireEvent.press(screen.getByRole('switch', { name: 'Flash' }));
  await pressButton('Take photo');

  expect(phone.capturePhoto).toHaveBeenCalledWith({ isFlashOn: true });
});

test.each(['Retake', 'Close'])(
  '"%s" removes the captured file',
  async button => {
    const phone = await renderCamera();
    await pressButton('Take photo');
    expect(phone.temporaryFiles.size).toBe(1);

    await pressButton(button);
    expect(phone.temporaryFiles.size).toBe(0);
  },
);

test('a failed capture says so', async () => {
  const phone = await renderCamera();
  phone.capturePhoto.mockRejectedValue(new Error('Session interrupted'));
  await pressButton('Take photo');

  expect(
    screen.getByText('The photo wasn’t taken. Try again.'),
  ).toBeOnTheScreen();
});

test.each([
  ['denied', 'Camera access is off', true],
  ['restricted', 'The camera is restricted', true],
  ['unavailable', 'No camera available', false],
])('access "%s" is explained', async (access, title, hasSettingsButton) => {
  await renderCamera(access);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(queryButton('Open Settings') !== null).toBe(hasSettingsButton);
});

test('after a denial, the address can still be saved', async () => {
  const phone = await renderCamera('denied');
  await pressButton('Back to the address');
  await pressButton('Save');

  expect(phone.getKeys()[0].message).toContain('Note: Ring twice');
});

test('permission granted in Settings starts the camera on return', async () => {
  const phone = await renderCamera('denied');
  phone.services.camera.requestAccess.mockResolvedValue('granted');
  await runAndSettle(phone.enterForeground);

  expect(getButton('Take photo')).toBeOnTheScreen();
});
