import uuid from 'react-native-uuid';
import type { DraftPhoto } from '../domain/models';
import { PHOTO_FORMAT } from '../domain/photos';
import type { AppThunk } from './createStore';
import { selectPhotos } from './selectors';

/** Resizes a picked or captured photo into the photo directory. Rejects if it is unreadable. */
export function importPhoto(sourceUri: string): AppThunk<Promise<DraftPhoto>> {
  return async (dispatch, _getState, { photoFiles, resizer }) => {
    try {
      const resizedUri = await resizer.resizePhoto(sourceUri, PHOTO_FORMAT);
      const id = uuid.v4();
      const localUri = `${id}.jpg`;
      await photoFiles.moveIntoDirectory(resizedUri, localUri);
      return { id, localUri };
    } finally {
      // The source still has its location metadata.
      dispatch(removeTemporaryFile(sourceUri));
    }
  };
}

export function removeTemporaryFile(uri: string): AppThunk {
  return (_dispatch, _getState, { photoFiles }) => {
    // On failure, the system clears its temporary directory later.
    photoFiles.removeTemporaryFile(uri).catch(() => {});
  };
}

/** Removes each of `localUris` that no saved photo uses. */
export function removeUnreferencedFiles(localUris: string[]): AppThunk {
  return (_dispatch, getState, { photoFiles }) => {
    const usedUris = new Set(
      selectPhotos(getState()).map(photo => photo.localUri),
    );
    for (const localUri of localUris.filter(uri => !usedUris.has(uri))) {
      // On failure, removeOrphanedFiles tries again at the next launch.
      photoFiles.removeFile(localUri).catch(() => {});
    }
  };
}

/** Removes the files of a draft that was open when the app was terminated. Launch only. */
export function removeOrphanedFiles(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { photoFiles }) => {
    const localUris = await photoFiles.listFiles().catch(() => []);
    dispatch(removeUnreferencedFiles(localUris));
  };
}
