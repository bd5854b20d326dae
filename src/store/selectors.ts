import { createSelector } from '@reduxjs/toolkit';
import { composeMessage } from '../domain/message';
import type { Address, DoorPhoto } from '../domain/models';
import { canAddAddress } from '../domain/subscription';
import type { RootState } from './rootReducer';

const NO_PHOTOS: DoorPhoto[] = [];

export const selectAddresses = (state: RootState) =>
  state.addressBook.addresses;
export const selectPhotos = (state: RootState) => state.addressBook.photos;
export const selectSettings = (state: RootState) => state.settings;
export const selectEntitlement = (state: RootState) => state.entitlement;
export const selectIsPro = (state: RootState) => state.entitlement.isPro;
export const selectIsKeyboardActive = (state: RootState) =>
  state.settings.keyboardDetectedActive;
export const selectIsOnline = (state: RootState) => state.runtime.isOnline;

export const selectCanAddAddress = (state: RootState) =>
  canAddAddress(selectAddresses(state).length, state.entitlement);

export const selectAddressById = (state: RootState, id: string) =>
  selectAddresses(state).find(address => address.id === id);

const selectPhotosByAddressId = createSelector([selectPhotos], photos => {
  const groups = new Map<string, DoorPhoto[]>();
  for (const photo of photos) {
    const group = groups.get(photo.addressId) ?? [];
    group.push(photo);
    groups.set(photo.addressId, group);
  }
  return groups;
});

export const selectAddressPhotos = (state: RootState, addressId: string) =>
  selectPhotosByAddressId(state).get(addressId) ?? NO_PHOTOS;

export const selectMessage = (state: RootState, address: Address) =>
  composeMessage(
    address,
    selectAddressPhotos(state, address.id),
    state.settings,
  );

/** Zero while the first attempts are under way, so that a normal deletion shows no banner. */
export function selectDelayedDeletionCount(state: RootState): number {
  const { pendingDeletions } = state.addressBook;
  const isDelayed =
    !selectIsOnline(state) ||
    pendingDeletions.some(deletion => deletion.nextAttemptAt !== null);
  return isDelayed ? pendingDeletions.length : 0;
}
