import type { RootState } from './rootReducer';
import { selectAddresses, selectMessage, selectPhotos } from './selectors';

const SNAPSHOT_VERSION = 1;

/** The file that the keyboard reads. `ios/Shared` decodes the same shape. */
export interface KeyboardSnapshot {
  version: number;
  addresses: {
    id: string;
    label: string;
    unitNumber: string;
    message: string;
  }[];
  writtenAt: string;
}

export function serializeSnapshot(state: RootState): string {
  const snapshot: KeyboardSnapshot = {
    version: SNAPSHOT_VERSION,
    addresses: selectAddresses(state).map(address => ({
      id: address.id,
      label: address.label,
      unitNumber: address.unitNumber,
      message: selectMessage(state, address),
    })),
    writtenAt: new Date().toISOString(),
  };
  return JSON.stringify(snapshot);
}

export function hasSnapshotInputChanged(
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    selectAddresses(state) !== selectAddresses(previousState) ||
    selectPhotos(state) !== selectPhotos(previousState) ||
    state.settings !== previousState.settings
  );
}
