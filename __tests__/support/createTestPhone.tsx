import { useImperativeHandle } from 'react';
import {
  createBillingFake,
  INITIAL_BILLING_STATE,
} from '../../dev/standIns/billingFake';
import { createValueStore } from '../../dev/valueStore';
import { createPhotoServerClient } from '../../src/services/photoServerClient';
import { createPhotoServerFake } from '../../test/photoServerFake';
import { serializeRecords } from '../../test/records';

/** Stand-ins for every service, and the state behind them, which outlives an app restart. */
export function createTestPhone({ billing = {}, ...records } = {}) {
  const network = createValueStore({ isOnline: true });
  const foregroundEvents = createValueStore({});
  let temporaryFileCount = 0;

  const phone = {
    stateJson: serializeRecords(records),
    snapshotJson: null,
    photoFiles: new Set(records.photos?.map(photo => photo.localUri)),
    temporaryFiles: new Set(),
    isStorageFull: false,
    dialog: null,
    server: createPhotoServerFake(),
    billing: createValueStore({ ...INITIAL_BILLING_STATE, ...billing }),
    setOnline: isOnline => network.update({ isOnline }),
    enterForeground: () => foregroundEvents.update({}),
    getStoredState: () => JSON.parse(phone.stateJson).state,
    getKeys: () => JSON.parse(phone.snapshotJson).addresses,
  };

  function createTemporaryFile() {
    const uri = `file:///tmp/IMG_${++temporaryFileCount}.jpg`;
    phone.temporaryFiles.add(uri);
    return uri;
  }

  async function fetchWhileOnline(url, init) {
    if (!network.get().isOnline) {
      throw new TypeError('Network request failed');
    }
    return phone.server.fetch(url, init);
  }

  const capturePhoto = jest.fn(async () => createTemporaryFile());
  function Viewfinder({ ref }) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return null;
  }

  const showDialog = dialog => (phone.dialog = dialog);

  const services = {
    billing: createBillingFake(phone.billing),
    camera: { requestAccess: jest.fn(async () => 'granted'), Viewfinder },
    dialogs: { showAlert: showDialog, showActionSheet: showDialog },
    gallery: {
      pickPhoto: jest.fn(async () => ({
        status: 'picked',
        uri: createTemporaryFile(),
      })),
    },
    keyboard: {
      getStatus: jest.fn(async () => 'enabled'),
      writeSnapshot: jest.fn(async json => {
        phone.snapshotJson = json;
      }),
    },
    network: {
      onStatusChange(listener) {
        listener(network.get().isOnline);
        return network.subscribe(() => listener(network.get().isOnline));
      },
    },
    photoFiles: {
      async moveIntoDirectory(uri, localUri) {
        phone.temporaryFiles.delete(uri);
        phone.photoFiles.add(localUri);
      },
      getDisplayUri: jest.fn(localUri => `file:///photos/${localUri}`),
      getUploadPart: async localUri =>
        phone.photoFiles.has(localUri)
          ? new File(['image bytes'], 'photo.jpg', { type: 'image/jpeg' })
          : null,
      listFiles: async () => [...phone.photoFiles],
      removeFile: async localUri => phone.photoFiles.delete(localUri),
      removeTemporaryFile: async uri => phone.temporaryFiles.delete(uri),
    },
    photoServer: createPhotoServerClient(phone.server.url, fetchWhileOnline),
    resizer: { resizePhoto: jest.fn(async () => createTemporaryFile()) },
    storage: {
      read: () => phone.stateJson,
      write: jest.fn(json => {
        if (phone.isStorageFull) {
          throw new Error('Storage is full');
        }
        phone.stateJson = json;
      }),
    },
    system: {
      appVersion: '1.2.3',
      getLanguageTags: jest.fn(() => ['en-GB']),
      onForeground: foregroundEvents.subscribe,
      openAppSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      playHapticTap: jest.fn(),
    },
  };

  return Object.assign(phone, { services, capturePhoto });
}
