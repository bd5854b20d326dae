import type { Entitlement, ProductId } from '../domain/models';

export interface Plan {
  productId: ProductId;
  price: number;
  /** Formatted by the store, and shown unchanged. */
  displayPrice: string;
  displayMonthlyPrice: string;
}

/** Each asynchronous method rejects when the store fails. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(
    productId: ProductId,
  ): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** Synchronizes with the store. `getEntitlement` then has the result. */
  restore(): Promise<'completed' | 'cancelled'>;
  getEntitlement(): Promise<Omit<Entitlement, 'checkedAt'>>;
  openManagement(): Promise<void>;
  /** Reports an approved purchase, a renewal or a refund. Expiry has no event. */
  onEntitlementChange(listener: () => void): () => void;
}
