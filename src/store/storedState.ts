import * as v from 'valibot';
import {
  addressSchema,
  doorPhotoSchema,
  entitlementSchema,
  pendingDeletionSchema,
  settingsSchema,
} from '../domain/models';
import type { StorageService } from '../services';

const FORMAT_VERSION = 1;

const addressBookSchema = v.object({
  /** In `sortIndex` order. */
  addresses: v.array(addressSchema),
  /** The photos of each address are in `position` order. */
  photos: v.array(doorPhotoSchema),
  pendingDeletions: v.array(pendingDeletionSchema),
});

const storedStateSchema = v.object({
  addressBook: addressBookSchema,
  entitlement: entitlementSchema,
  settings: settingsSchema,
});

const documentSchema = v.object({
  version: v.pipe(v.number(), v.minValue(1)),
  state: v.optional(v.unknown()),
});

export type AddressBook = v.InferOutput<typeof addressBookSchema>;
export type StoredState = v.InferOutput<typeof storedStateSchema>;
export type LoadError = 'unreadable' | 'newerVersion';
/** `state` is undefined on the first launch. */
type LoadResult = { state?: StoredState } | { error: LoadError };

export function loadStoredState(storage: StorageService): LoadResult {
  try {
    const json = storage.read();
    if (json === null) {
      return {};
    }
    const { version, state } = v.parse(documentSchema, JSON.parse(json));
    return version > FORMAT_VERSION
      ? { error: 'newerVersion' }
      : { state: v.parse(storedStateSchema, state) };
  } catch {
    return { error: 'unreadable' };
  }
}

export function serializeStoredState(state: StoredState): string {
  return JSON.stringify({ version: FORMAT_VERSION, state });
}
