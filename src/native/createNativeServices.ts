import 'react-native-get-random-values';
import type { Services } from '../services';
import { createPhotoServerClient } from '../services/photoServerClient';
import { billing } from './billing';
import { camera } from './camera';
import { dialogs } from './dialogs';
import { gallery } from './gallery';
import { createKeyboardService } from './keyboard';
import { createNetworkService } from './network';
import { photoFiles } from './photoFiles';
import { resizer } from './resizer';
import NativeAppConfiguration from './specs/NativeAppConfiguration';
import { createStorageService } from './storage';
import { createSystemService } from './system';

export function createNativeServices(): Services {
  const { appGroupId, appVersion, photoServerUrl } =
    NativeAppConfiguration.getConfiguration();
  const system = createSystemService(appVersion);
  return {
    billing,
    camera,
    dialogs,
    gallery,
    keyboard: createKeyboardService(appGroupId),
    network: createNetworkService(system),
    photoFiles,
    photoServer: createPhotoServerClient(photoServerUrl, fetch),
    resizer,
    storage: createStorageService(),
    system,
  };
}
