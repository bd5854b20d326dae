import { useSyncExternalStore } from 'react';
import type { Dialog } from '../src/services/dialogs';
import type { CameraAccess } from '../src/services/photoCapture';
import { INITIAL_BILLING_STATE } from './standIns/billingFake';
import { createValueStore, type ValueStore } from './valueStore';

export const STORAGE_KEYS = {
  state: 'doorkey.state',
  snapshot: 'doorkey.snapshot',
  device: 'doorkey.preview.device',
  billing: 'doorkey.preview.billing',
};

export const PHONE_SIZES = {
  '390×844': { width: 390, height: 844, topInset: 54, bottomInset: 34 },
  '320×568': { width: 320, height: 568, topInset: 20, bottomInset: 0 },
};

/** What the panel sets in place of the phone's system settings. */
export const deviceState = createPersistentStore(STORAGE_KEYS.device, {
  isKeyboardEnabled: true,
  hasFullAccess: true,
  isOffline: false,
  isGalleryAllowed: true,
  cameraAccess: 'granted' as CameraAccess,
  phoneSize: '390×844' as keyof typeof PHONE_SIZES,
});

export const billingState = createPersistentStore(
  STORAGE_KEYS.billing,
  INITIAL_BILLING_STATE,
);

/** What the app last wrote, for the frame and the keyboard picture to draw. */
export const appOutput = createValueStore({
  stateJson: localStorage.getItem(STORAGE_KEYS.state),
  snapshotJson: localStorage.getItem(STORAGE_KEYS.snapshot),
});

export const dialogState = createValueStore({
  dialog: null as Dialog | null,
  isSheet: false,
});

export const composerState = createValueStore({ text: '' });

export function useValue<Value extends object>(store: ValueStore<Value>) {
  return useSyncExternalStore(store.subscribe, store.get);
}

function createPersistentStore<Value extends object>(
  key: string,
  defaults: Value,
): ValueStore<Value> {
  const stored: Partial<Value> = JSON.parse(localStorage.getItem(key) ?? '{}');
  const store = createValueStore({ ...defaults, ...stored });
  store.subscribe(() => localStorage.setItem(key, JSON.stringify(store.get())));
  return store;
}
