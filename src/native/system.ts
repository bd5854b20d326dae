import { AppState, Linking, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import type { SystemService } from '../services';

export function createSystemService(appVersion: string): SystemService {
  return {
    appVersion,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
    openAppSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    async shareText(message) {
      await Share.share({ message });
    },
    playHapticTap: () => trigger('impactLight'),
  };
}
