import '../support/mockNativeLibraries';
import { billing } from '../../src/native/billing';
import { createKeyboardService } from '../../src/native/keyboard';
import NativeBilling from '../../src/native/specs/NativeBilling';
import NativeKeyboardStatus from '../../src/native/specs/NativeKeyboardStatus';

test("plans keep the store's prices", async () => {
  const plan = {
    productId: 'yearly',
    price: 79.99,
    displayPrice: 'AED 79.99',
    displayMonthlyPrice: 'AED 6.67',
  };
  NativeBilling.getPlans.mockResolvedValue([plan]);

  expect(await billing.getPlans()).toEqual([plan]);
});

test('a purchase passes the plan and returns the result', async () => {
  NativeBilling.purchase.mockResolvedValue('pending');

  expect(await billing.purchase('monthly')).toBe('pending');
  expect(NativeBilling.purchase).toHaveBeenCalledWith('monthly');
});

test('a dismissed restore prompt is a cancellation', async () => {
  NativeBilling.restore.mockResolvedValue('cancelled');

  expect(await billing.restore()).toBe('cancelled');
});

test.each([
  [{ isPro: false }, { isPro: false, productId: null, expiresAt: null }],
  [
    { isPro: true, productId: 'yearly', expiresAt: '2028-01-10T12:00:00Z' },
    { isPro: true, productId: 'yearly', expiresAt: '2028-01-10T12:00:00.000Z' },
  ],
])(
  'the native entitlement %j takes the stored form',
  async (nativeValue, expected) => {
    NativeBilling.getEntitlement.mockResolvedValue(nativeValue);

    expect(await billing.getEntitlement()).toEqual(expected);
  },
);

test('unsubscribing from entitlement changes removes the native listener', () => {
  billing.onEntitlementChange(() => {})();

  expect(
    NativeBilling.onEntitlementChange.mock.results[0].value.remove,
  ).toHaveBeenCalled();
});

test.each(['enabled', 'disabled', 'unknown'])(
  'the keyboard status %s is passed on',
  async status => {
    NativeKeyboardStatus.getStatus.mockResolvedValue(status);

    expect(await createKeyboardService('group').getStatus()).toBe(status);
  },
);
