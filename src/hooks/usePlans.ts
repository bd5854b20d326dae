import { useCallback, useEffect, useState } from 'react';
import type { Plan } from '../services/billing';
import { useServices } from './useServices';

/** `plans` is null while loading, and empty if the store failed or offers none. */
export function usePlans() {
  const { billing } = useServices();
  const [plans, setPlans] = useState<Plan[] | null>(null);

  const loadPlans = useCallback(async () => {
    setPlans(null);
    setPlans(await billing.getPlans().catch(() => []));
  }, [billing]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  return { plans, loadPlans };
}
