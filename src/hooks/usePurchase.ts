import { useEffect, useState } from 'react';
import type { ProductId } from '../domain/models';
import { selectIsPro } from '../store/selectors';
import { refreshEntitlement } from '../store/statusThunks';
import { useExclusiveTask } from './useExclusiveTask';
import { useServices } from './useServices';
import { useAppDispatch, useAppStore } from './useStore';

type PurchaseNotice =
  | 'pending'
  | 'notActivated'
  | 'purchaseFailed'
  | 'nothingToRestore'
  | 'restoreFailed';

/** Success has no result here: it shows as `isPro` in the store. */
export function usePurchase() {
  const { billing } = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const purchaseTask = useExclusiveTask();
  const restoreTask = useExclusiveTask();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  useEffect(() => {
    dispatch(refreshEntitlement());
  }, [dispatch]);

  const getIsPro = () => selectIsPro(store.getState());

  function purchasePlan(productId: ProductId) {
    return purchaseTask.runTask(async () => {
      setNotice(null);
      const result = await billing.purchase(productId).catch(() => null);
      if (result === null) {
        setNotice('purchaseFailed');
      } else if (result !== 'cancelled') {
        await dispatch(refreshEntitlement());
        if (!getIsPro()) {
          setNotice(result === 'pending' ? 'pending' : 'notActivated');
        }
      }
    });
  }

  function restorePurchases() {
    return restoreTask.runTask(async () => {
      setNotice(null);
      const result = await billing.restore().catch(() => null);
      if (result === 'cancelled') {
        return;
      }
      const isChecked = result && (await dispatch(refreshEntitlement()));
      if (!getIsPro()) {
        setNotice(isChecked ? 'nothingToRestore' : 'restoreFailed');
      }
    });
  }

  return {
    notice,
    isPurchasing: purchaseTask.isRunning,
    isRestoring: restoreTask.isRunning,
    purchasePlan,
    restorePurchases,
  };
}
