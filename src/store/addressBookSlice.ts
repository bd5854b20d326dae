import { createSlice } from '@reduxjs/toolkit';
import { allDataDeleted } from './actions';
import { addressReducers, removeAllAddresses } from './addressReducers';
import { queueReducers } from './queueReducers';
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
  extraReducers: builder => builder.addCase(allDataDeleted, removeAllAddresses),
});

export const {
  addressDeleted,
  addressMoved,
  addressSaved,
  deletionFailed,
  deletionSucceeded,
  interruptedUploadsReset,
  queuesResumed,
  uploadFailed,
  uploadPostponed,
  uploadRetryRequested,
  uploadStarted,
  uploadSucceeded,
} = addressBookSlice.actions;
