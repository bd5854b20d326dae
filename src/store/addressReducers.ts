import { original, type PayloadAction } from '@reduxjs/toolkit';
import type { AddressFields, DoorPhoto, DraftPhoto } from '../domain/models';
import { moveItem } from '../domain/reorder';
import type { AddressBook } from './storedState';

export interface AddressDraft {
  id: string;
  fields: AddressFields;
  photos: DraftPhoto[];
}

// These read `original(draftState)`: scanning a draft creates one proxy per address.
export const addressReducers = {
  addressSaved(
    draftState: AddressBook,
    { payload }: PayloadAction<AddressDraft & { savedAt: string }>,
  ): AddressBook {
    const state = original(draftState);
    const { id, fields, savedAt } = payload;
    const previous = state.addresses.find(address => address.id === id);
    const saved = {
      id,
      ...fields,
      sortIndex: previous?.sortIndex ?? state.addresses.length,
      createdAt: previous?.createdAt ?? savedAt,
      updatedAt: savedAt,
    };
    const addresses = previous
      ? state.addresses.map(address => (address === previous ? saved : address))
      : [...state.addresses, saved];
    return replacePhotos({ ...state, addresses }, id, payload.photos);
  },

  addressDeleted(
    draftState: AddressBook,
    { payload: id }: PayloadAction<string>,
  ): AddressBook {
    const state = original(draftState);
    const addresses = state.addresses.filter(address => address.id !== id);
    return replacePhotos(
      { ...state, addresses: assignSortIndexes(addresses) },
      id,
      [],
    );
  },

  addressMoved(
    draftState: AddressBook,
    { payload }: PayloadAction<{ fromIndex: number; toIndex: number }>,
  ): AddressBook {
    const state = original(draftState);
    const { fromIndex, toIndex } = payload;
    const addresses = moveItem(state.addresses, fromIndex, toIndex);
    return { ...state, addresses: assignSortIndexes(addresses) };
  },
};

export function removeAllAddresses(draftState: AddressBook): AddressBook {
  const state = original(draftState);
  return {
    addresses: [],
    photos: [],
    pendingDeletions: queueDeletions(state, state.photos),
  };
}

function assignSortIndexes(addresses: AddressBook['addresses']) {
  return addresses.map((address, sortIndex) =>
    address.sortIndex === sortIndex ? address : { ...address, sortIndex },
  );
}

/** A photo that stays keeps its upload progress, which can be newer than the draft. */
function replacePhotos(
  state: AddressBook,
  addressId: string,
  draftPhotos: DraftPhoto[],
): AddressBook {
  const previousPhotos = state.photos.filter(
    photo => photo.addressId === addressId,
  );
  const savedPhotos = draftPhotos.map((draftPhoto, position) => ({
    ...(previousPhotos.find(({ id }) => id === draftPhoto.id) ??
      createNewPhoto(addressId, draftPhoto)),
    position,
  }));
  const removedPhotos = previousPhotos.filter(
    photo => !draftPhotos.some(({ id }) => id === photo.id),
  );
  return {
    ...state,
    photos: [
      ...state.photos.filter(photo => photo.addressId !== addressId),
      ...savedPhotos,
    ],
    pendingDeletions: queueDeletions(state, removedPhotos),
  };
}

export function createNewPhoto(
  addressId: string,
  { id, localUri }: DraftPhoto,
): Omit<DoorPhoto, 'position'> {
  return {
    id,
    addressId,
    localUri,
    remoteId: null,
    shortUrl: null,
    deleteToken: null,
    idempotencyKey: null,
    uploadState: 'pending',
    uploadError: null,
    retryCount: 0,
    nextAttemptAt: null,
    uploadedAt: null,
  };
}

/** Queues every photo whose upload has started, because the server may hold it. */
function queueDeletions(state: AddressBook, removedPhotos: DoorPhoto[]) {
  const deletions = removedPhotos.flatMap(
    ({ idempotencyKey, remoteId, deleteToken }) =>
      idempotencyKey
        ? {
            idempotencyKey,
            remoteId,
            deleteToken,
            retryCount: 0,
            nextAttemptAt: null,
          }
        : [],
  );
  return [...state.pendingDeletions, ...deletions];
}
