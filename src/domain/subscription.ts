import type { Entitlement } from './models';

const FREE_ADDRESS_COUNT = 1;

type PlanStatus = 'free' | 'active' | 'expired';

/**
 * Only the store ends a subscription. `expiresAt` is not compared with the clock,
 * because it is in the past during a grace period or after an offline renewal.
 */
export function canAddAddress(
  addressCount: number,
  entitlement: Entitlement,
): boolean {
  return entitlement.isPro || addressCount < FREE_ADDRESS_COUNT;
}

export function getPlanStatus({ isPro, productId }: Entitlement): PlanStatus {
  if (isPro) {
    return 'active';
  }
  return productId ? 'expired' : 'free';
}

/** Rounds down, so that the paywall never overstates the saving. */
export function getYearlySavingPercent(
  monthlyPrice: number,
  yearlyPrice: number,
): number {
  const percent = 100 * (1 - yearlyPrice / (12 * monthlyPrice));
  // toFixed removes the floating-point error that would turn 50 into 49.
  return percent > 0 ? Math.floor(Number(percent.toFixed(6))) : 0;
}
