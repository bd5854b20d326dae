import type { NetworkService, Services } from '../../src/services';
import { createPhotoServerClient } from '../../src/services/photoServerClient';
import {
  appOutput,
  billingState,
  deviceState,
  dialogState,
  STORAGE_KEYS,
} from '../previewState';
import { createBillingFake } from './billingFake';
import { camera } from './camera';
import { gallery } from './gallery';
import { createPhotoFiles } from './photoFiles';
import { resizer } from './resizer';
import { system } from './system';

const getIsOnline = () => navigator.onLine && !deviceState.get().isOffline;

const network: NetworkService = {
  onStatusChange(listener) {
    const reportStatus = () => listener(getIsOnline());
    const controller = new AbortController();
    window.addEventListener('online', reportStatus, controller);
    window.addEventListener('offline', reportStatus, controller);
    const removeDeviceListener = deviceState.subscribe(reportStatus);
    reportStatus();
    return () => {
      controller.abort();
      removeDeviceListener();
    };
  },
};

async function fetchWhileOnline(url: string, init: RequestInit) {
  if (!getIsOnline()) {
    throw new TypeError('Network request failed');
  }
  return fetch(url, init);
}

export async function createPreviewServices(): Promise<Services> {
  return {
    billing: createBillingFake(billingState),
    camera,
    dialogs: {
      showAlert: dialog => dialogState.update({ dialog, isSheet: false }),
      showActionSheet: dialog => dialogState.update({ dialog, isSheet: true }),
    },
    gallery,
    keyboard: {
      getStatus: async () =>
        deviceState.get().isKeyboardEnabled ? 'enabled' : 'disabled',
      async writeSnapshot(snapshotJson) {
        localStorage.setItem(STORAGE_KEYS.snapshot, snapshotJson);
        appOutput.update({ snapshotJson });
      },
    },
    network,
    photoFiles: await createPhotoFiles(),
    // The preview's server forwards these requests to the photo server.
    photoServer: createPhotoServerClient(location.origin, fetchWhileOnline),
    resizer,
    storage: {
      read: () => localStorage.getItem(STORAGE_KEYS.state),
      write(stateJson) {
        localStorage.setItem(STORAGE_KEYS.state, stateJson);
        appOutput.update({ stateJson });
      },
    },
    system,
  };
}
