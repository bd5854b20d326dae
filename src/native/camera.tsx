import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type {
  CameraAccess,
  CameraService,
  ViewfinderProps,
} from '../services/photoCapture';
import { convertPathToUri } from './fileUri';

async function requestAccess(): Promise<CameraAccess> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  const status = VisionCamera.cameraPermissionStatus;
  if (status !== 'authorized') {
    return status === 'restricted' ? 'restricted' : 'denied';
  }
  const deviceFactory = await VisionCamera.createDeviceFactory();
  return deviceFactory.getDefaultCamera('back') ? 'granted' : 'unavailable';
}

function Viewfinder({ ref, isActive, onError }: ViewfinderProps) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashOn }) {
      const flashMode = isFlashOn && device?.hasFlash ? 'on' : 'off';
      const file = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return convertPathToUri(file.filePath);
    },
  }));

  return (
    device && (
      <Camera
        device={device}
        outputs={[photoOutput]}
        isActive={isActive}
        resizeMode="contain"
        enableNativeZoomGesture
        enableNativeTapToFocusGesture
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

export const camera: CameraService = { requestAccess, Viewfinder };
