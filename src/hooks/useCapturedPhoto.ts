import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ViewfinderHandle } from '../services/photoCapture';
import { removeTemporaryFile } from '../store/photoFileThunks';
import { useExclusiveTask } from './useExclusiveTask';
import { useIsMounted } from './useIsMounted';
import { useAppDispatch } from './useStore';

/** Holds the photo under review, and removes its file unless it is passed to `onAccept`. */
export function useCapturedPhoto(
  viewfinderRef: RefObject<ViewfinderHandle | null>,
  onAccept: (uri: string) => void,
) {
  const dispatch = useAppDispatch();
  const isMounted = useIsMounted();
  const { isRunning: isCapturing, runTask } = useExclusiveTask();
  const [uri, setUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isAccepted = useRef(false);

  useEffect(
    () => () => {
      if (uri && !isAccepted.current) {
        dispatch(removeTemporaryFile(uri));
      }
    },
    [dispatch, uri],
  );

  function capturePhoto(isFlashOn: boolean) {
    return runTask(async () => {
      const capturedUri = await viewfinderRef.current
        ?.capturePhoto({ isFlashOn })
        .catch(() => null);
      setHasFailed(!capturedUri);
      setUri(capturedUri ?? null);
      if (capturedUri && !isMounted()) {
        dispatch(removeTemporaryFile(capturedUri));
      }
    });
  }

  function acceptPhoto() {
    if (uri && !isAccepted.current) {
      isAccepted.current = true;
      onAccept(uri);
    }
  }

  const discardPhoto = () => setUri(null);

  return {
    uri,
    hasFailed,
    isCapturing,
    capturePhoto,
    acceptPhoto,
    discardPhoto,
  };
}
