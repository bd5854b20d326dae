// Importing this file replaces each library that needs native code, and nothing in src/.

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const modules = {
    NativeAppConfiguration: {
      getConfiguration: () => ({
        appGroupId: 'group.test.doorkey',
        photoServerUrl: 'https://photos.example',
        appVersion: '1.2.3',
      }),
    },
    NativeBilling: {
      getPlans: jest.fn(),
      purchase: jest.fn(),
      restore: jest.fn(),
      getEntitlement: jest.fn(async () => ({ isPro: false })),
      openManagement: jest.fn(),
      onEntitlementChange: jest.fn(() => ({ remove: jest.fn() })),
    },
    NativeKeyboardStatus: { getStatus: jest.fn(async () => 'enabled') },
  };
  return {
    ...registry,
    getEnforcing: name => modules[name] ?? registry.getEnforcing(name),
  };
});

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    uri: 'file:///caches/resized.jpg',
  })),
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/new container/Documents',
  exists: jest.fn(async () => true),
  mkdir: jest.fn(async () => {}),
  moveFile: jest.fn(async () => {}),
  pathForGroup: jest.fn(async groupId => `/groups/${groupId}`),
  readdir: jest.fn(async () => []),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(async () => {}),
}));

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => jest.fn()),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

jest.mock('react-native-get-random-values', () => ({}));

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-AE' }, { languageTag: 'ar-AE' }],
}));

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => {
    const values = new Map();
    return {
      getString: key => values.get(key),
      set: jest.fn((key, value) => values.set(key, value)),
    };
  }),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-vision-camera', () => {
  const photoOutput = {
    capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/capture.jpg' })),
  };
  return {
    Camera: 'Camera',
    useCameraDevice: jest.fn(() => ({ hasFlash: true })),
    usePhotoOutput: jest.fn(() => photoOutput),
    VisionCamera: {
      cameraPermissionStatus: 'authorized',
      createDeviceFactory: jest.fn(async () => ({
        getDefaultCamera: () => ({}),
      })),
      requestCameraPermission: jest.fn(),
    },
  };
});
