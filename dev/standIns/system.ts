import { version } from '../../package.json';
import type { SystemService } from '../../src/services';
import {
  billingState,
  composerState,
  deviceState,
  dialogState,
} from '../previewState';

export const system: SystemService = {
  appVersion: version,
  getLanguageTags: () => [...navigator.languages],

  // A change in the panel stands for a visit to the system's Settings and back.
  onForeground(listener) {
    const removeDeviceListener = deviceState.subscribe(listener);
    const removeBillingListener = billingState.subscribe(listener);
    return () => {
      removeDeviceListener();
      removeBillingListener();
    };
  },

  async openAppSettings() {
    dialogState.update({
      isSheet: false,
      dialog: {
        title: 'iOS Settings opens here',
        message: 'In this preview, use the panel instead.',
        actions: [{ label: 'OK' }],
      },
    });
  },

  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },

  // The share sheet has one destination: the chat beside the phone.
  shareText: async text => composerState.update({ text }),

  playHapticTap() {},
};
