import { pathForGroup, writeFile } from '@dr.pogodin/react-native-fs';
import type { KeyboardService } from '../services';
import NativeKeyboardStatus from './specs/NativeKeyboardStatus';

const SNAPSHOT_FILE_NAME = 'keyboard-snapshot.json';

export function createKeyboardService(appGroupId: string): KeyboardService {
  return {
    async getStatus() {
      const status = await NativeKeyboardStatus.getStatus();
      return status === 'enabled' || status === 'disabled' ? status : 'unknown';
    },

    async writeSnapshot(json) {
      const directory = await pathForGroup(appGroupId);
      await writeFile(`${directory}/${SNAPSHOT_FILE_NAME}`, json, 'utf8');
    },
  };
}
