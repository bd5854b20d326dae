import type { BillingService, Plan } from '../../src/services/billing';
import type { ValueStore } from '../valueStore';

const DAY_MS = 86_400_000;

export const STORE_BEHAVIORS = {
  succeed: 'Succeeds',
  cancel: 'User cancels',
  pending: 'Stays pending',
  fail: 'Fails',
  noPlans: 'Has no plans',
  unreachable: 'Is unreachable',
  hangOnPlans: 'Never loads plans',
  hangOnPurchase: 'Never finishes a purchase',
};

export const SUBSCRIPTIONS = {
  none: 'None',
  monthly: 'Monthly',
  yearly: 'Yearly',
  gracePeriod: 'In a grace period',
  expired: 'Expired',
  restorable: 'Bought on another phone',
};

export interface BillingFakeState {
  behavior: keyof typeof STORE_BEHAVIORS;
  subscription: keyof typeof SUBSCRIPTIONS;
}

export const INITIAL_BILLING_STATE: BillingFakeState = {
  behavior: 'succeed',
  subscription: 'none',
};

const PLANS: Plan[] = [
  {
    productId: 'monthly',
    price: 2.99,
    displayPrice: '$2.99',
    displayMonthlyPrice: '$2.99',
  },
  {
    productId: 'yearly',
    price: 19.99,
    displayPrice: '$19.99',
    displayMonthlyPrice: '$1.67',
  },
];

const ENTITLEMENTS = {
  none: null,
  restorable: null,
  monthly: { isPro: true, productId: 'monthly', remainingDays: 30 },
  yearly: { isPro: true, productId: 'yearly', remainingDays: 365 },
  gracePeriod: { isPro: true, productId: 'yearly', remainingDays: -3 },
  expired: { isPro: false, productId: 'yearly', remainingDays: -30 },
} as const;

/** Sells fixed plans. `state` selects how it responds, and holds the subscription. */
export function createBillingFake(
  state: ValueStore<BillingFakeState>,
): BillingService {
  const hasBehavior = (behavior: BillingFakeState['behavior']) =>
    state.get().behavior === behavior;

  function failOn(...behaviors: BillingFakeState['behavior'][]): void {
    if (behaviors.some(hasBehavior)) {
      throw new Error(`The billing behavior is "${state.get().behavior}"`);
    }
  }

  return {
    async getPlans() {
      failOn('unreachable');
      if (hasBehavior('hangOnPlans')) {
        return new Promise(() => {});
      }
      return hasBehavior('noPlans') ? [] : PLANS;
    },

    async purchase(productId) {
      failOn('unreachable', 'fail');
      switch (state.get().behavior) {
        case 'hangOnPurchase':
          return new Promise(() => {});
        case 'cancel':
          return 'cancelled';
        case 'pending':
          return 'pending';
        default:
          state.update({ subscription: productId });
          return 'purchased';
      }
    },

    async restore() {
      failOn('unreachable', 'fail');
      if (hasBehavior('cancel')) {
        return 'cancelled';
      }
      if (state.get().subscription === 'restorable') {
        state.update({ subscription: 'yearly' });
      }
      return 'completed';
    },

    async getEntitlement() {
      failOn('unreachable');
      const entitlement = ENTITLEMENTS[state.get().subscription];
      if (!entitlement) {
        return { isPro: false, productId: null, expiresAt: null };
      }
      const { isPro, productId, remainingDays } = entitlement;
      const expiryDate = new Date(Date.now() + remainingDays * DAY_MS);
      return { isPro, productId, expiresAt: expiryDate.toISOString() };
    },

    openManagement: async () => failOn('unreachable'),

    // Like StoreKit, it reports a new transaction but not an expiry.
    onEntitlementChange: listener =>
      state.subscribe(() => {
        if (ENTITLEMENTS[state.get().subscription]?.isPro) {
          listener();
        }
      }),
  };
}
