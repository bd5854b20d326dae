import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../support/createTestPhone';
import { pressButton, renderOnPhone, runAndSettle } from '../support/renderApp';

function renderWithStatus(status) {
  const phone = createTestPhone();
  phone.services.keyboard.getStatus.mockResolvedValue(status);
  return renderOnPhone(phone);
}

async function renderSetup() {
  const phone = await renderWithStatus('disabled');
  await pressButton(/^Keyboard not set up/);
  return phone;
}

function returnWithStatus(phone, status) {
  phone.services.keyboard.getStatus.mockResolvedValue(status);
  return runAndSettle(phone.enterForeground);
}

test.each([
  ['disabled', 'enabled', false],
  ['enabled', 'disabled', true],
  ['enabled', 'unknown', false],
  ['unknown', 'unknown', true],
])(
  'from %s to %s, the banner is shown: %s',
  async (firstStatus, secondStatus, isShown) => {
    await returnWithStatus(await renderWithStatus(firstStatus), secondStatus);

    expect(screen.queryByText('Keyboard not set up') !== null).toBe(isShown);
  },
);

test('the status becomes "Active" and can go back', async () => {
  const phone = await renderSetup();

  await returnWithStatus(phone, 'enabled');
  expect(screen.getByText('Active')).toBeOnTheScreen();
  await returnWithStatus(phone, 'disabled');
  expect(screen.getByText('Not yet enabled')).toBeOnTheScreen();
});

test('a status that the system reports late is picked up', async () => {
  const phone = await renderSetup();
  phone.services.keyboard.getStatus.mockResolvedValueOnce('disabled');
  await returnWithStatus(phone, 'enabled');

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('"Open Settings" opens the settings of the app', async () => {
  const phone = await renderSetup();
  await pressButton('Open Settings');

  expect(phone.services.system.openAppSettings).toHaveBeenCalled();
});

test.each([/Add New Keyboard/, /never records or sends/, /take a moment/])(
  'the screen explains %s',
  async text => {
    await renderSetup();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('the screen has a field to try the keyboard in', async () => {
  await renderSetup();

  expect(screen.getByLabelText('Try your keyboard here')).toBeEnabled();
});
