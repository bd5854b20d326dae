import type { DoorPhoto } from '../domain/models';
import {
  uploadFailed,
  uploadPostponed,
  uploadStarted,
  uploadSucceeded,
} from './addressBookSlice';
import type { JobQueue } from './jobQueue';
import { selectIsOnline, selectPhotos } from './selectors';

// On the phone, react-native-get-random-values defines this global.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const IDEMPOTENCY_KEY_BYTE_COUNT = 16;

export const uploadQueue: JobQueue<DoorPhoto> = {
  selectJobs: state => selectPhotos(state).filter(isAwaitingUpload),

  runJob: photo => async (dispatch, getState, services) => {
    const photoId = photo.id;
    // The key is stored before the request, so the photo can always be deleted.
    const idempotencyKey = photo.idempotencyKey ?? createIdempotencyKey();
    dispatch(uploadStarted({ photoId, idempotencyKey }));

    const part = await services.photoFiles.getUploadPart(photo.localUri);
    const result = part
      ? await services.photoServer.uploadPhoto(part, idempotencyKey)
      : { error: 'missingFile' as const };

    const time = Date.now();
    if ('remotePhoto' in result) {
      dispatch(uploadSucceeded({ photoId, ...result, time }));
    } else if (result.error === 'unreachable' || !selectIsOnline(getState())) {
      dispatch(uploadPostponed({ photoId, time }));
    } else {
      dispatch(uploadFailed({ photoId, error: result.error, time }));
    }
  },
};

/** Includes 'uploading', which an idle queue sees only if a result could not be stored. */
function isAwaitingUpload({ uploadState, nextAttemptAt }: DoorPhoto): boolean {
  return uploadState === 'failed'
    ? nextAttemptAt !== null
    : uploadState !== 'uploaded';
}

function createIdempotencyKey(): string {
  const bytes = crypto.getRandomValues(
    new Uint8Array(IDEMPOTENCY_KEY_BYTE_COUNT),
  );
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}
