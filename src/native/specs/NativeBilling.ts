import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export type NativePlan = {
  /** 'monthly' or 'yearly'. */
  productId: string;
  price: number;
  displayPrice: string;
  /** The price per month, in the format of `displayPrice`. */
  displayMonthlyPrice: string;
};

export type NativeEntitlement = {
  /** Stays true offline and during a billing grace period. */
  isPro: boolean;
  /** The plan of the latest subscription. Absent if there never was one. */
  productId?: string | null;
  /** The ISO 8601 end date of that subscription. */
  expiresAt?: string | null;
};

export interface Spec extends TurboModule {
  /** Omits a plan that the App Store does not offer. */
  getPlans(): Promise<Array<NativePlan>>;
  /**
   * Resolves to 'purchased', 'pending' or 'cancelled'. Rejects on a failure or
   * an unverified transaction.
   */
  purchase(productId: string): Promise<string>;
  /** Resolves to 'completed' or 'cancelled'. Rejects on a failure. */
  restore(): Promise<string>;
  getEntitlement(): Promise<NativeEntitlement>;
  openManagement(): Promise<void>;
  /** Fires on an approved Ask to Buy request, a renewal or a refund. */
  readonly onEntitlementChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
