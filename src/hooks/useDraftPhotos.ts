import { useCallback, useEffect, useRef, useState } from 'react';
import type { DraftPhoto } from '../domain/models';
import { moveItem } from '../domain/reorder';
import { importPhoto, removeUnreferencedFiles } from '../store/photoFileThunks';
import { useExclusiveTask } from './useExclusiveTask';
import { useIsMounted } from './useIsMounted';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

export type DraftPhotos = ReturnType<typeof useDraftPhotos>;

/** The editor's photos until Save. When it closes, the files that were not saved are removed. */
export function useDraftPhotos(savedPhotos: DraftPhoto[]) {
  const { gallery } = useServices();
  const dispatch = useAppDispatch();
  const isMounted = useIsMounted();
  const { isRunning: isImporting, runTask } = useExclusiveTask();
  const [photos, setPhotos] = useState(savedPhotos);
  const [problem, setProblem] = useState<'denied' | 'unreadable' | null>(null);
  const importedUris = useRef<string[]>([]).current;

  useEffect(
    () => () => dispatch(removeUnreferencedFiles(importedUris)),
    [dispatch, importedUris],
  );

  const addPhoto = useCallback(
    async (sourceUri: string) => {
      const photo = await dispatch(importPhoto(sourceUri)).catch(() => null);
      setProblem(photo ? null : 'unreadable');
      if (photo && isMounted()) {
        importedUris.push(photo.localUri);
        setPhotos(current => [...current, photo]);
      } else if (photo) {
        dispatch(removeUnreferencedFiles([photo.localUri]));
      }
    },
    [dispatch, importedUris, isMounted],
  );

  const addCapturedPhoto = useCallback(
    (uri: string) => runTask(() => addPhoto(uri)),
    [addPhoto, runTask],
  );

  function addGalleryPhoto() {
    return runTask(async () => {
      const result = await gallery.pickPhoto();
      if (result.status === 'picked') {
        await addPhoto(result.uri);
      } else if (result.status !== 'cancelled') {
        setProblem(result.status === 'denied' ? 'denied' : 'unreadable');
      }
    });
  }

  return {
    photos,
    problem,
    isImporting,
    isDirty: joinIds(photos) !== joinIds(savedPhotos),
    addCapturedPhoto,
    addGalleryPhoto,
    removePhoto: (photoId: string) =>
      setPhotos(current => current.filter(({ id }) => id !== photoId)),
    movePhotoEarlier: (index: number) =>
      setPhotos(current => moveItem(current, index, index - 1)),
  };
}

function joinIds(photos: DraftPhoto[]): string {
  return photos.map(({ id }) => id).join();
}
