import '../support/mockNativeLibraries';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { PHOTO_FORMAT } from '../../src/domain/photos';
import { camera } from '../../src/native/camera';
import { gallery } from '../../src/native/gallery';
import { resizer } from '../../src/native/resizer';

async function renderViewfinder() {
  const ref = createRef();
  await render(<camera.Viewfinder ref={ref} isActive onError={() => {}} />);
  return ref.current;
}

test('the resizer scales down to 1600 px at quality 80, without metadata', async () => {
  await resizer.resizePhoto('file:///tmp/a.heic', PHOTO_FORMAT);

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/a.heic',
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    {
      mode: 'contain',
      onlyScaleDown: true,
    },
  );
});

test('the picker is asked for one photo, without library access', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await gallery.pickPhoto();

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
    assetRepresentationMode: 'current',
  });
});

test.each([
  [
    { assets: [{ uri: 'file:///tmp/a.jpg', fileSize: 9 }] },
    { status: 'picked', uri: 'file:///tmp/a.jpg' },
  ],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
  [{ errorCode: 'others' }, { status: 'failed' }],
  [{ assets: [{ uri: 'file:///tmp/a.jpg' }] }, { status: 'failed' }],
])('the picker response %j gives %j', async (response, expected) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await gallery.pickPhoto()).toEqual(expected);
});

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'restricted'],
])(
  'the camera permission %s gives %s without a prompt',
  async (status, expected) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await camera.requestAccess()).toBe(expected);
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  },
);

test('an undetermined permission is requested', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockImplementation(async () => {
    VisionCamera.cameraPermissionStatus = 'authorized';
  });

  expect(await camera.requestAccess()).toBe('granted');
});

test('a phone without a back camera is unavailable', async () => {
  VisionCamera.cameraPermissionStatus = 'authorized';
  VisionCamera.createDeviceFactory.mockResolvedValueOnce({
    getDefaultCamera: () => undefined,
  });

  expect(await camera.requestAccess()).toBe('unavailable');
});

test('a capture gives the file URI of a JPEG', async () => {
  const viewfinder = await renderViewfinder();

  expect(await viewfinder.capturePhoto({ isFlashOn: false })).toBe(
    'file:///tmp/capture.jpg',
  );
  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
});

test.each([
  [true, true, 'on'],
  [true, false, 'off'],
  [false, true, 'off'],
])(
  'isFlashOn %s with hasFlash %s captures with flash %s',
  async (isFlashOn, hasFlash, flashMode) => {
    useCameraDevice.mockReturnValue({ hasFlash });
    await (await renderViewfinder()).capturePhoto({ isFlashOn });

    expect(usePhotoOutput().capturePhotoToFile).toHaveBeenCalledWith(
      { flashMode },
      {},
    );
  },
);
