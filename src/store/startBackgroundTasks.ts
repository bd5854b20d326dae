import type { UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services';
import { appForegrounded, appLaunched, networkStatusChanged } from './actions';
import type { AppStore } from './createStore';
import { deletionQueue } from './deletionQueue';
import { startJobQueue } from './jobQueue';
import { tryPersist } from './persistence';
import { removeOrphanedFiles } from './photoFileThunks';
import { refreshEntitlement, refreshKeyboardStatus } from './statusThunks';
import { uploadQueue } from './uploadQueue';

// The system updates its list of keyboards shortly after the app becomes active.
const KEYBOARD_RECHECK_DELAY_MS = 1000;

/** Connects the store to system events and starts the queues. Returns a function that stops both. */
export function startBackgroundTasks(
  store: AppStore,
  { billing, network, system }: Services,
): () => void {
  const { dispatch } = store;
  let keyboardRecheckTimer: ReturnType<typeof setTimeout> | undefined;

  function handleActivation(event: UnknownAction): void {
    tryPersist(() => dispatch(event));
    dispatch(refreshEntitlement());
    dispatch(refreshKeyboardStatus());
    clearTimeout(keyboardRecheckTimer);
    keyboardRecheckTimer = setTimeout(
      () => dispatch(refreshKeyboardStatus()),
      KEYBOARD_RECHECK_DELAY_MS,
    );
  }

  handleActivation(appLaunched());
  dispatch(removeOrphanedFiles());

  const stopFunctions = [
    system.onForeground(() => handleActivation(appForegrounded())),
    billing.onEntitlementChange(() => dispatch(refreshEntitlement())),
    network.onStatusChange(isOnline =>
      tryPersist(() => dispatch(networkStatusChanged({ isOnline }))),
    ),
    startJobQueue(store, uploadQueue),
    startJobQueue(store, deletionQueue),
    () => clearTimeout(keyboardRecheckTimer),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
