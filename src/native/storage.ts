import { createMMKV } from 'react-native-mmkv';
import type { StorageService } from '../services';

const STATE_KEY = 'state';

export function createStorageService(): StorageService {
  // The default strategy discards the whole store on a checksum error.
  const mmkv = createMMKV({
    id: 'doorkey',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    read: () => mmkv.getString(STATE_KEY) ?? null,
    write: json => mmkv.set(STATE_KEY, json),
  };
}
