import * as v from 'valibot';
import { productIdSchema } from '../domain/models';
import type { BillingService } from '../services/billing';
import NativeBilling from './specs/NativeBilling';

const purchaseResultSchema = v.picklist(['purchased', 'pending', 'cancelled']);
const restoreResultSchema = v.picklist(['completed', 'cancelled']);

/** Narrows the native module's strings to the service's types. */
export const billing: BillingService = {
  async getPlans() {
    const plans = await NativeBilling.getPlans();
    return plans.map(plan => ({
      ...plan,
      productId: v.parse(productIdSchema, plan.productId),
    }));
  },

  purchase: async productId =>
    v.parse(purchaseResultSchema, await NativeBilling.purchase(productId)),

  restore: async () =>
    v.parse(restoreResultSchema, await NativeBilling.restore()),

  async getEntitlement() {
    const { isPro, productId, expiresAt } =
      await NativeBilling.getEntitlement();
    return {
      isPro,
      productId: productId ? v.parse(productIdSchema, productId) : null,
      // The stored format takes one timestamp layout, and rejects the others on load.
      expiresAt: expiresAt ? new Date(expiresAt).toISOString() : null,
    };
  },

  openManagement: () => NativeBilling.openManagement(),

  onEntitlementChange(listener) {
    const subscription = NativeBilling.onEntitlementChange(listener);
    return () => subscription.remove();
  },
};
