import type { AppThunk } from './createStore';
import { entitlementChecked } from './entitlementSlice';
import { tryPersist } from './persistence';
import { settingsChanged } from './settingsSlice';

/** Resolves to false, and keeps the cached entitlement, if the check fails. */
export function refreshEntitlement(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing }) => {
    const entitlement = await billing.getEntitlement().catch(() => null);
    const checkedAt = new Date().toISOString();
    return (
      entitlement !== null &&
      tryPersist(() =>
        dispatch(entitlementChecked({ ...entitlement, checkedAt })),
      )
    );
  };
}

/** An unknown status keeps the last known one. */
export function refreshKeyboardStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyboard }) => {
    const status = await keyboard.getStatus().catch(() => 'unknown');
    if (status !== 'unknown') {
      const keyboardDetectedActive = status === 'enabled';
      tryPersist(() => dispatch(settingsChanged({ keyboardDetectedActive })));
    }
  };
}
