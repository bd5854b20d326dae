import { createSlice } from '@reduxjs/toolkit';
import {
  allDataDeleted,
  appForegrounded,
  appLaunched,
  networkStatusChanged,
} from './actions';
import { addressReducers, removeAllAddresses } from './addressReducers';
import { queueReducers, resetUploads, resumeQueues } from './queueReducers';
import type { AddressBook } from './storedState';

const initialState: AddressBook = {
  addresses: [],
  photos: [],
  pendingDeletions: [],
};

/** One slice, so that removing a photo and queueing its deletion are one write. */
export const addressBookSlice = createSlice({
  name: 'addressBook',
  initialState,
  reducers: { ...addressReducers, ...queueReducers },
  extraReducers: builder =>
    builder
      .addCase(allDataDeleted, removeAllAddresses)
      .addCase(appLaunched, state => {
        resetUploads(state, 'uploading');
        resumeQueues(state);
      })
      .addCase(appForegrounded, resumeQueues)
      .addCase(networkStatusChanged, (state, { payload }) => {
        if (payload.isOnline) {
          resumeQueues(state);
        }
      }),
});

export const {
  addressDeleted,
  addressMoved,
  addressSaved,
  deletionFailed,
  deletionSucceeded,
  uploadFailed,
  uploadPostponed,
  uploadRetryRequested,
  uploadStarted,
  uploadSucceeded,
} = addressBookSlice.actions;
