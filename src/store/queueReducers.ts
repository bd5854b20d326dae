import { original, type PayloadAction } from '@reduxjs/toolkit';
import type { DoorPhoto, UploadError } from '../domain/models';
import {
  getDeletionRetryDelay,
  getRetryDelay,
  UNREACHABLE_RETRY_DELAY_MS,
} from '../domain/retry';
import type { RemotePhoto, RequestError } from '../services/photoServerClient';
import type { AddressBook } from './storedState';

type PhotoAction<Details = unknown> = PayloadAction<
  { photoId: string } & Details
>;

const PENDING_UPLOAD = {
  uploadState: 'pending',
  uploadError: null,
  nextAttemptAt: null,
} as const;

export const queueReducers = {
  uploadStarted(
    state: AddressBook,
    { payload }: PhotoAction<{ idempotencyKey: string }>,
  ) {
    updatePhoto(state, payload.photoId, () => ({
      uploadState: 'uploading',
      uploadError: null,
      nextAttemptAt: null,
      idempotencyKey: payload.idempotencyKey,
    }));
  },

  uploadSucceeded(
    state: AddressBook,
    { payload }: PhotoAction<{ remotePhoto: RemotePhoto; time: number }>,
  ) {
    const { id, shortUrl, deleteToken } = payload.remotePhoto;
    updatePhoto(state, payload.photoId, () => ({
      uploadState: 'uploaded',
      remoteId: id,
      shortUrl,
      deleteToken,
      uploadedAt: toTimestamp(payload.time),
    }));
  },

  uploadPostponed(
    state: AddressBook,
    { payload }: PhotoAction<{ time: number }>,
  ) {
    updatePhoto(state, payload.photoId, () => ({
      ...PENDING_UPLOAD,
      nextAttemptAt: toTimestamp(payload.time + UNREACHABLE_RETRY_DELAY_MS),
    }));
  },

  uploadFailed(
    state: AddressBook,
    { payload }: PhotoAction<{ error: UploadError; time: number }>,
  ) {
    const { photoId, error, time } = payload;
    const isTransient = error === 'timeout' || error === 'serverError';
    updatePhoto(state, photoId, ({ retryCount }) => {
      const delay = isTransient ? getRetryDelay(retryCount) : null;
      return {
        uploadState: 'failed',
        uploadError: error,
        retryCount: delay === null ? retryCount : retryCount + 1,
        nextAttemptAt: delay === null ? null : toTimestamp(time + delay),
      };
    });
  },

  uploadRetryRequested(state: AddressBook, { payload }: PhotoAction) {
    updatePhoto(state, payload.photoId, ({ uploadState }) =>
      uploadState === 'pending' || uploadState === 'failed'
        ? { ...PENDING_UPLOAD, retryCount: 0 }
        : {},
    );
  },

  deletionSucceeded(
    state: AddressBook,
    { payload }: PayloadAction<{ idempotencyKey: string }>,
  ) {
    state.pendingDeletions = original(state).pendingDeletions.filter(
      deletion => deletion.idempotencyKey !== payload.idempotencyKey,
    );
  },

  deletionFailed(
    state: AddressBook,
    {
      payload: { idempotencyKey, error, time },
    }: PayloadAction<{
      idempotencyKey: string;
      error: RequestError;
      time: number;
    }>,
  ) {
    const deletion = state.pendingDeletions.find(
      candidate => candidate.idempotencyKey === idempotencyKey,
    );
    if (deletion) {
      const delay =
        error === 'unreachable'
          ? UNREACHABLE_RETRY_DELAY_MS
          : getDeletionRetryDelay(deletion.retryCount++);
      deletion.nextAttemptAt = toTimestamp(time + delay);
    }
  },

  /** Makes pending uploads and all deletions due. A failed upload keeps its deadline. */
  queuesResumed(state: AddressBook) {
    resetUploads(state, 'pending');
    for (const deletion of state.pendingDeletions) {
      deletion.nextAttemptAt = null;
    }
  },

  interruptedUploadsReset(state: AddressBook) {
    resetUploads(state, 'uploading');
  },
};

function resetUploads(
  state: AddressBook,
  uploadState: 'pending' | 'uploading',
): void {
  for (const photo of original(state).photos) {
    if (photo.uploadState === uploadState) {
      updatePhoto(state, photo.id, () => PENDING_UPLOAD);
    }
  }
}

/** Does nothing if the photo was removed while its request was in flight. */
function updatePhoto(
  state: AddressBook,
  photoId: string,
  getChanges: (photo: DoorPhoto) => Partial<DoorPhoto>,
): void {
  const { photos } = original(state);
  const photo = state.photos[photos.findIndex(({ id }) => id === photoId)];
  if (photo) {
    Object.assign(photo, getChanges(photo));
  }
}

function toTimestamp(time: number): string {
  return new Date(time).toISOString();
}
