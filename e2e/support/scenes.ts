import {
  createAddresses,
  createPendingPhoto,
  MAP_URL,
} from '../../test/records';
import { SIMULATED_CRASH } from './fixtures';
import type { Preview, Seed } from './Preview';
import { LONGEST_ADDRESS, type createSampleData } from './sampleData';

/** One screen in one state. The screenshots and the accessibility test cover the same list. */
export interface Scene {
  /** Also captured on a small phone and with large text. */
  isMain?: boolean;
  /** Merged over the sample data. */
  getSeed?(sample: ReturnType<typeof createSampleData>): Seed;
  navigate?(preview: Preview): Promise<unknown>;
}

const NO_DATA = { addresses: [], photos: [] };
const KEYBOARD_OFF = { device: { isKeyboardEnabled: false } };

const openHome = (preview: Preview) =>
  preview.app.getByRole('button', { name: /[,،] / }).first().click();
const openNewAddress = (preview: Preview) =>
  preview.pressButton(preview.strings.list.newAddress);
const openSettings = (preview: Preview) =>
  preview.pressButton(preview.strings.settings.title);
const scrollToEnd = async (preview: Preview) => {
  await preview.app.hover();
  await preview.page.mouse.wheel(0, 5000);
};
const openKeyboardSetup = async (preview: Preview) => {
  await openSettings(preview);
  await preview.pressButton(
    new RegExp(`^${preview.strings.keyboardSetup.title}`),
  );
};
const openCamera = async (preview: Preview) => {
  await openHome(preview);
  await preview.pressButton(preview.strings.photos.add);
  await preview.answerDialog(preview.strings.photos.take);
};
const openPreview = async (preview: Preview) => {
  await openHome(preview);
  await preview.getField('label').waitFor();
  await scrollToEnd(preview);
};
const failWrites = (preview: Preview, failingKey: string) =>
  preview.page.evaluate(key => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (name, value) {
      if (name === key) {
        throw new Error('Storage is full');
      }
      setItem.call(this, name, value);
    };
  }, failingKey);

function createOnboardingScene(pageIndex: number): Scene {
  return {
    isMain: true,
    getSeed: () => ({ ...NO_DATA, settings: { onboardingDone: false } }),
    async navigate(preview) {
      for (let index = 0; index < pageIndex; index++) {
        await preview.pressButton(preview.strings.onboarding.next);
      }
    },
  };
}

function createCameraScene(cameraAccess: string): Scene {
  return {
    getSeed: () => ({ device: { cameraAccess } }),
    navigate: openCamera,
  };
}

function createPaywallScene(
  behavior: string,
  button?: 'subscribe' | 'restore',
): Scene {
  return {
    getSeed: () => ({ billing: { behavior } }),
    async navigate(preview) {
      await openNewAddress(preview);
      if (button) {
        await preview.pressButton(preview.strings.paywall[button]);
      }
    },
  };
}

function createSettingsScene(subscription: string): Scene {
  return {
    getSeed: () => ({ billing: { subscription } }),
    navigate: openSettings,
  };
}

export const SCENES: Record<string, Scene> = {
  'onboarding-1': createOnboardingScene(0),
  'onboarding-2': createOnboardingScene(1),
  'onboarding-3': createOnboardingScene(2),

  list: { isMain: true },
  'list-empty': {
    isMain: true,
    getSeed: () => ({ ...NO_DATA, ...KEYBOARD_OFF }),
  },
  'list-longest-text': {
    isMain: true,
    getSeed: () => ({
      addresses: [LONGEST_ADDRESS],
      photos: [],
      ...KEYBOARD_OFF,
    }),
  },
  'list-50-addresses': {
    getSeed: () => ({ addresses: createAddresses(50), photos: [] }),
  },
  'list-keyboard-not-updated': {
    async navigate(preview) {
      await failWrites(preview, 'doorkey.snapshot');
      await preview.panel.getByLabel('Offline').check();
    },
  },
  'list-deletions-waiting': {
    getSeed: () => ({ device: { isOffline: true } }),
    async navigate(preview) {
      await openSettings(preview);
      await preview.pressButton(preview.strings.settings.deleteAll);
      await preview.answerDialog(preview.strings.settings.deleteAllConfirm);
    },
  },

  editor: { isMain: true, navigate: openHome },
  'editor-preview': { isMain: true, navigate: openPreview },
  'editor-new': { getSeed: () => NO_DATA, navigate: openNewAddress },
  'editor-errors': {
    getSeed: () => NO_DATA,
    async navigate(preview) {
      await openNewAddress(preview);
      await preview.fillFields({ area: 'Al Barsha '.repeat(7) });
      await preview.pressButton(preview.strings.editor.save);
    },
  },
  'editor-invalid-link': {
    async navigate(preview) {
      await openHome(preview);
      await preview.fillFields({ mapUrl: 'https://share.google/Zq7Test' });
      await preview.pressButton(preview.strings.editor.save);
    },
  },
  'editor-map-link-first': {
    getSeed: ({ addresses }) => ({
      addresses: addresses.map(address => ({ ...address, mapUrl: MAP_URL })),
    }),
    navigate: openPreview,
  },
  'editor-longest-text': {
    getSeed: () => ({ addresses: [LONGEST_ADDRESS] }),
    navigate: openPreview,
  },
  'editor-offline': {
    getSeed: () => ({
      photos: [createPendingPhoto('blue')],
      device: { isOffline: true },
    }),
    navigate: openHome,
  },
  'editor-uploads-failed': {
    isMain: true,
    getSeed: () => ({
      photos: [
        createPendingPhoto('blue', {
          uploadState: 'failed',
          uploadError: 'timeout',
          nextAttemptAt: new Date(Date.now() + 300_000).toISOString(),
        }),
        createPendingPhoto('brown', {
          uploadState: 'failed',
          uploadError: 'refused',
        }),
        createPendingPhoto('missing'),
      ],
    }),
    navigate: openHome,
  },
  'editor-gallery-denied': {
    getSeed: () => ({ device: { isGalleryAllowed: false } }),
    async navigate(preview) {
      await openHome(preview);
      await preview.pressButton(preview.strings.photos.add);
      await preview.answerDialog(preview.strings.photos.choose);
    },
  },
  'editor-unreadable-photo': {
    async navigate(preview) {
      await openHome(preview);
      await preview.chooseFile(Buffer.from('not an image'));
    },
  },
  'editor-save-failed': {
    async navigate(preview) {
      await openHome(preview);
      await failWrites(preview, 'doorkey.state');
      await preview.pressButton(preview.strings.editor.save);
    },
  },
  'editor-discard': {
    async navigate(preview) {
      await openHome(preview);
      await preview.fillFields({ unitNumber: '14' });
      await preview.pressButton(preview.strings.common.close);
    },
  },
  'photo-viewer': {
    async navigate(preview) {
      await openHome(preview);
      await preview.pressButton(preview.strings.photos.view(1));
    },
  },

  camera: { ...createCameraScene('granted'), isMain: true },
  'camera-review': {
    async navigate(preview) {
      await openCamera(preview);
      await preview.pressButton(preview.strings.camera.shutter);
      await preview.getButton(preview.strings.camera.use).waitFor();
    },
  },
  'camera-denied': createCameraScene('denied'),
  'camera-restricted': createCameraScene('restricted'),
  'camera-unavailable': createCameraScene('unavailable'),

  'keyboard-setup': {
    isMain: true,
    getSeed: () => KEYBOARD_OFF,
    navigate: openKeyboardSetup,
  },
  'keyboard-setup-active': { navigate: openKeyboardSetup },
  'keyboard-setup-help': {
    async navigate(preview) {
      await openKeyboardSetup(preview);
      await scrollToEnd(preview);
    },
  },

  paywall: { ...createPaywallScene('succeed'), isMain: true },
  'paywall-loading': createPaywallScene('hangOnPlans'),
  'paywall-unavailable': createPaywallScene('noPlans'),
  'paywall-purchasing': createPaywallScene('hangOnPurchase', 'subscribe'),
  'paywall-pending': createPaywallScene('pending', 'subscribe'),
  'paywall-failed': createPaywallScene('fail', 'subscribe'),
  'paywall-restore-failed': createPaywallScene('fail', 'restore'),
  'paywall-nothing-to-restore': createPaywallScene('succeed', 'restore'),

  settings: { ...createSettingsScene('yearly'), isMain: true },
  'settings-free': createSettingsScene('none'),
  'settings-expired': createSettingsScene('expired'),

  'error-unreadable': { getSeed: () => ({ stateJson: '{"version":1,' }) },
  'error-newer-version': { getSeed: () => ({ stateJson: '{"version":99}' }) },
  'error-crashed': {
    getSeed: () => ({ billing: { subscription: 'yearly' } }),
    async navigate(preview) {
      await preview.page.evaluate(message => {
        Object.assign(Date.prototype, {
          toLocaleDateString() {
            throw new Error(message);
          },
        });
      }, SIMULATED_CRASH);
      await openSettings(preview);
    },
  },
};
