import type { Address, DoorPhoto, Settings } from '../src/domain/models';
import { createNewPhoto } from '../src/store/addressReducers';
import { rootReducer } from '../src/store/rootReducer';
import {
  serializeStoredState,
  type StoredState,
} from '../src/store/storedState';

export const TIMESTAMP = '2027-01-10T12:00:00.000Z';
export const MAP_URL = 'https://maps.app.goo.gl/Zq7TestCode4Xw2Ab';

const INITIAL_STATE = rootReducer(undefined, { type: '' });
export const DEFAULT_SETTINGS = INITIAL_STATE.settings;

export function createAddress(overrides: Partial<Address> = {}): Address {
  return {
    id: 'home',
    label: 'Home',
    unitNumber: 'Villa 12',
    streetLine: null,
    area: null,
    driverNote: null,
    mapUrl: null,
    sortIndex: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Labelled "Address 1" to "Address `count`", with every field filled. */
export function createAddresses(count: number): Address[] {
  return Array.from({ length: count }, (_, index) =>
    createAddress({
      id: `address-${index + 1}`,
      label: `Address ${index + 1}`,
      unitNumber: `Villa ${index + 1}`,
      streetLine: 'Palm Street 4',
      area: 'Al Barsha',
      driverNote: 'Blue door, ring twice',
      mapUrl: MAP_URL,
    }),
  );
}

export function createPendingPhoto(
  id: string,
  overrides: Partial<DoorPhoto> = {},
): DoorPhoto {
  return {
    ...createNewPhoto('home', { id, localUri: `${id}.jpg` }),
    position: 0,
    ...overrides,
  };
}

export function createUploadedPhoto(
  id: string,
  overrides: Partial<DoorPhoto> = {},
): DoorPhoto {
  return createPendingPhoto(id, {
    remoteId: `p_${id}`,
    shortUrl: `https://s.example/p/${id}`,
    deleteToken: `d_${id}`,
    idempotencyKey: id.padStart(32, '0'),
    uploadState: 'uploaded',
    uploadedAt: TIMESTAMP,
    ...overrides,
  });
}

export interface Records {
  addresses?: Address[];
  photos?: DoorPhoto[];
  settings?: Partial<Settings>;
  entitlement?: Partial<StoredState['entitlement']>;
}

/** Returns what storage holds for a user who is past onboarding and has `records`. */
export function serializeRecords(records: Records): string {
  const { addresses = [], photos = [], settings, entitlement } = records;

  return serializeStoredState({
    addressBook: {
      addresses: addresses.map((address, sortIndex) => ({
        ...address,
        sortIndex,
      })),
      photos,
      pendingDeletions: [],
    },
    entitlement: { ...INITIAL_STATE.entitlement, ...entitlement },
    settings: { ...DEFAULT_SETTINGS, onboardingDone: true, ...settings },
  });
}
