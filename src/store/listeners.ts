import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../services';

import type { AppThunkDispatch } from './createStore';
import { removeUnreferencedFiles } from './photoFileThunks';
import type { RootState } from './rootReducer';
import { snapshotRequested, snapshotWriteFinished } from './runtimeSlice';
import { selectPhotos } from './selectors';
import { hasSnapshotInputChanged, serializeSnapshot } from './snapshot';

/** Keeps the keyboard's snapshot and the photo directory in step with the store. */
export function createFileListeners({ keyboard }: Services) {
  const listeners = createListenerMiddleware<RootState, AppThunkDispatch>();
  let previousWrite = Promise.resolve();

  listeners.startListening({
    predicate: (action, state, previousState) =>
      snapshotRequested.match(action) ||
      hasSnapshotInputChanged(state, previousState),
    effect(_action, { dispatch, getState }) {
      // One write at a time, so that an older snapshot cannot land last.
      previousWrite = previousWrite.then(async () => {
        const isWritten = await keyboard
          .writeSnapshot(serializeSnapshot(getState()))
          .then(
            () => true,
            () => false,
          );
        dispatch(snapshotWriteFinished({ isWritten }));
      });
    },
  });

  listeners.startListening({
    predicate: (_action, state, previousState) =>
      selectPhotos(state) !== selectPhotos(previousState),
    effect(_action, { dispatch, getOriginalState }) {
      const previousPhotos = selectPhotos(getOriginalState());
      dispatch(
        removeUnreferencedFiles(previousPhotos.map(photo => photo.localUri)),
      );
    },
  });

  return listeners.middleware;
}
