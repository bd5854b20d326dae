import type { PendingDeletion } from '../domain/models';
import { deletionFailed, deletionSucceeded } from './addressBookSlice';
import type { JobQueue } from './jobQueue';

export const deletionQueue: JobQueue<PendingDeletion> = {
  selectJobs: state => state.addressBook.pendingDeletions,

  runJob: deletion => async (dispatch, _getState, services) => {
    const { idempotencyKey } = deletion;
    const { error } = await services.photoServer.deletePhoto(deletion);
    dispatch(
      error
        ? deletionFailed({ idempotencyKey, error, time: Date.now() })
        : deletionSucceeded({ idempotencyKey }),
    );
  },
};
