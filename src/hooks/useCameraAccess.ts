import { useEffect, useState } from 'react';
import type { CameraAccess } from '../services/photoCapture';
import { useServices } from './useServices';

/** `access` is null until the first answer. It is checked again on each return to the app. */
export function useCameraAccess() {
  const { camera, system } = useServices();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    function checkAccess() {
      camera.requestAccess().then(setAccess, () => setAccess('unavailable'));
    }
    checkAccess();
    return system.onForeground(checkAccess);
  }, [camera, system]);

  return { access, markUnavailable: () => setAccess('unavailable') };
}
