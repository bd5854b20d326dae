import type { Services } from '../services';
import { interruptedUploadsReset, queuesResumed } from './addressBookSlice';
import type { AppStore } from './createStore';
import { deletionQueue } from './deletionQueue';
import { startJobQueue } from './jobQueue';
import { tryPersist } from './persistence';
import { removeOrphanedFiles } from './photoFileThunks';
import { networkStatusChanged, snapshotRequested } from './runtimeSlice';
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

  function handleNetworkStatus(isOnline: boolean): void {
    dispatch(networkStatusChanged({ isOnline }));
    if (isOnline) {
      tryPersist(() => dispatch(queuesResumed()));
    }
  }

  function handleActivation(): void {
    dispatch(snapshotRequested());
    tryPersist(() => dispatch(queuesResumed()));
    dispatch(refreshEntitlement());
    dispatch(refreshKeyboardStatus());
    clearTimeout(keyboardRecheckTimer);
    keyboardRecheckTimer = setTimeout(
      () => dispatch(refreshKeyboardStatus()),
      KEYBOARD_RECHECK_DELAY_MS,
    );
  }

  tryPersist(() => dispatch(interruptedUploadsReset()));
  handleActivation();
  dispatch(removeOrphanedFiles());

  const stopFunctions = [
    system.onForeground(handleActivation),
    billing.onEntitlementChange(() => dispatch(refreshEntitlement())),
    network.onStatusChange(handleNetworkStatus),
    startJobQueue(store, uploadQueue),
    startJobQueue(store, deletionQueue),
    () => clearTimeout(keyboardRecheckTimer),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
