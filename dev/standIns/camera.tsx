import { useImperativeHandle, useRef } from 'react';
import type {
  CameraService,
  ViewfinderProps,
} from '../../src/services/photoCapture';
import { deviceState } from '../previewState';
import doorUrl from './door.svg';

/** Shows a drawn door, and captures it. */
function Viewfinder({ ref }: ViewfinderProps) {
  const imageRef = useRef<HTMLImageElement>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const image = imageRef.current!;
      await image.decode();
      const canvas = new OffscreenCanvas(
        image.naturalWidth,
        image.naturalHeight,
      );
      canvas.getContext('2d')?.drawImage(image, 0, 0);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
      return URL.createObjectURL(blob);
    },
  }));

  return <img ref={imageRef} className="viewfinder" src={doorUrl} alt="" />;
}

export const camera: CameraService = {
  requestAccess: async () => deviceState.get().cameraAccess,
  Viewfinder,
};
