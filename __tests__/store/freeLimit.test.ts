import { createAddresses } from '../../test/records';
import { createTestPhone } from '../support/createTestPhone';
import { advanceTime, launchStore } from '../support/launchStore';

const CACHED_PRO = {
  isPro: true,
  productId: 'monthly',
  expiresAt: '2027-01-01T00:00:00.000Z',
};

const launchWithAddresses = options =>
  launchStore(createTestPhone({ addresses: createAddresses(2), ...options }));

test.each([
  ['none', 'limitReached'],
  ['expired', 'limitReached'],
  ['monthly', 'saved'],
  ['gracePeriod', 'saved'],
])(
  'with the subscription "%s", a further address gives %s',
  async (subscription, expected) => {
    const app = await launchWithAddresses({ billing: { subscription } });

    expect(app.save('New')).toBe(expected);
  },
);

test('a subscriber keeps Pro past the cached date while the store is unreachable', async () => {
  const app = await launchWithAddresses({
    entitlement: CACHED_PRO,
    billing: { behavior: 'unreachable' },
  });

  expect(app.save('New')).toBe('saved');
});

test('after a lapse, an existing address can be edited', async () => {
  const app = await launchWithAddresses({
    billing: { subscription: 'expired' },
  });

  expect(app.save('address-2')).toBe('saved');
});

test('a lapse is noticed on return to the app', async () => {
  const phone = createTestPhone({ billing: { subscription: 'yearly' } });
  const app = await launchStore(phone);
  phone.billing.update({ subscription: 'expired' });

  phone.enterForeground();
  await advanceTime();

  expect(app.getState().entitlement.isPro).toBe(false);
});
