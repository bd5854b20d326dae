import { fireEvent, screen } from '@testing-library/react-native';
import { createAddress } from '../../test/records';
import {
  getButton,
  pressButton,
  queryButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../support/renderApp';

async function renderPaywall(billing = {}) {
  const phone = await renderApp({ addresses: [createAddress()], billing });
  await pressButton('New address');
  return phone;
}

const selectMonthly = () =>
  fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));

test('Subscribe is disabled while the plans load', async () => {
  await renderPaywall({ behavior: 'hangOnPlans' });

  expect(screen.getByText('Loading plans')).toBeOnTheScreen();
  expect(getButton('Subscribe')).toBeDisabled();
});

test("the plans show the store's prices, with yearly selected", async () => {
  await renderPaywall();

  expect(
    screen.getByRole('radio', { name: 'Yearly $19.99 / year Save 44%' }),
  ).toBeChecked();
  expect(
    screen.getByRole('radio', { name: 'Monthly $2.99 / month' }),
  ).not.toBeChecked();
});

test('the renewal terms follow the selected plan', async () => {
  await renderPaywall();
  await selectMonthly();

  expect(screen.getByText(/Renews at \$2.99 a month/)).toBeOnTheScreen();
});

test('Subscribe buys the selected plan', async () => {
  const phone = await renderPaywall();
  await selectMonthly();
  await pressButton('Subscribe');

  expect(phone.getStoredState().entitlement).toMatchObject({
    isPro: true,
    productId: 'monthly',
  });
});

test('success replaces the paywall with the editor, so closing it leads to the list', async () => {
  await renderPaywall();
  await pressButton('Subscribe');
  await pressButton('Close');

  expect(screen.getByText('Addresses')).toBeOnTheScreen();
});

test('Subscribe is busy during a purchase', async () => {
  await renderPaywall({ behavior: 'hangOnPurchase' });
  await pressButton('Subscribe');

  expect(getButton('Subscribe')).toBeBusy();
});

test.each([
  ['pending', 'Subscribe', 'Waiting for approval'],
  ['fail', 'Subscribe', 'The purchase didn’t go through'],
  ['succeed', 'Restore', 'No active subscription found'],
  ['fail', 'Restore', 'Purchases couldn’t be restored'],
])(
  'with a store behavior of "%s", %s shows "%s"',
  async (behavior, button, expectedText) => {
    await renderPaywall({ behavior });
    await pressButton(button);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each(['Subscribe', 'Restore'])(
  'cancelling %s shows no error',
  async button => {
    await renderPaywall({ behavior: 'cancel' });
    await pressButton(button);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getButton(button)).toBeEnabled();
  },
);

test('a later approval opens the editor', async () => {
  const phone = await renderPaywall({ behavior: 'pending' });
  await pressButton('Subscribe');
  await runAndSettle(() => phone.billing.update({ subscription: 'yearly' }));

  expect(getButton('Save')).toBeOnTheScreen();
});

test('restoring a subscription opens the editor', async () => {
  await renderPaywall({ subscription: 'restorable' });
  await pressButton('Restore');

  expect(getButton('Save')).toBeOnTheScreen();
});

test.each(['noPlans', 'unreachable'])(
  'the store behavior "%s" offers a retry',
  async behavior => {
    const phone = await renderPaywall({ behavior });
    expect(screen.getByText('Plans unavailable, try again')).toBeOnTheScreen();

    phone.billing.update({ behavior: 'succeed' });
    await pressButton('Try again');
    expect(getButton('Subscribe')).toBeEnabled();
  },
);

test('"Not now" returns to the list', async () => {
  await renderPaywall();
  await pressButton('Not now');

  expect(queryButton('Subscribe')).toBeNull();
});

test.each([
  [
    'Terms of Use',
    'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  ],
  ['Privacy Policy', 'https://photos.example/privacy'],
])('"%s" opens its page', async (name, url) => {
  const phone = await renderPaywall();
  await fireEvent.press(screen.getByRole('link', { name }));

  expect(phone.services.system.openUrl).toHaveBeenCalledWith(url);
});

test('"+" notices an expiry that happened while the app was open', async () => {
  const phone = await renderApp({
    addresses: [createAddress()],
    billing: { subscription: 'yearly' },
  });
  phone.billing.update({ subscription: 'expired' });
  await pressButton('New address');

  expect(getButton('Subscribe')).toBeOnTheScreen();
});

test('a lapse during editing leads through the paywall back to the draft', async () => {
  const phone = await renderPaywall({ subscription: 'yearly' });
  await typeText('Label', 'Office');
  await typeText('Villa or apartment number', '904');
  phone.billing.update({ subscription: 'expired' });
  await runAndSettle(phone.enterForeground);

  await pressButton('Save');
  await pressButton('Subscribe');
  await pressButton('Save');

  expect(phone.getKeys().map(key => key.label)).toEqual(['Home', 'Office']);
});

test('a purchase that could not be stored points to Restore', async () => {
  const phone = await renderPaywall();
  phone.isStorageFull = true;
  await pressButton('Subscribe');

  expect(screen.getByText('Purchased, but not active yet')).toBeOnTheScreen();
});

test('"+" does not wait for a store that never answers', async () => {
  const { services } = await renderApp({ addresses: [createAddress()] });
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('New address');

  expect(getButton('Subscribe')).toBeOnTheScreen();
});
