import NetInfo from '@react-native-community/netinfo';
import type { NetworkService, SystemService } from '../services';

export function createNetworkService(system: SystemService): NetworkService {
  // By default, NetInfo sends a request to a Google host every 60 seconds.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onStatusChange(listener) {
      const removeStatusListener = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
      // iOS sends no network events to an app in the background.
      const removeForegroundListener = system.onForeground(() =>
        NetInfo.refresh(),
      );
      return () => {
        removeStatusListener();
        removeForegroundListener();
      };
    },
  };
}
