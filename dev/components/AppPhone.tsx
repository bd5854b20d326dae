import { useMemo, useSyncExternalStore, type ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { Settings } from '../../src/domain/models';
import { createLocale } from '../../src/localization/createLocale';
import type { Services } from '../../src/services';
import { appOutput } from '../previewState';
import { DialogLayer } from './DialogLayer';
import { PhoneFrame, usePhoneSize } from './PhoneFrame';

// react-native-web resolves `start` and `end` from `dir`, not from the `direction` style.
const DirectionView = View as ComponentType<ViewProps & { dir: string }>;
const FILL = { flex: 1 };

export function AppPhone({ services }: { services: Services }) {
  const size = usePhoneSize();
  const frame = useMemo(() => ({ x: 0, y: 0, ...size }), [size]);
  const insets = useMemo(
    () => ({ top: size.topInset, bottom: size.bottomInset, left: 0, right: 0 }),
    [size],
  );
  const setting = useSyncExternalStore(appOutput.subscribe, readLocaleSetting);
  const { direction } = createLocale(
    setting,
    services.system.getLanguageTags(),
  );

  return (
    <PhoneFrame label="Doorkey app">
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>
          <DirectionView dir={direction} style={FILL}>
            <App services={services} />
            <DialogLayer />
          </DirectionView>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </PhoneFrame>
  );
}

/** Matches instead of parsing, because the stored text may be large or damaged. */
function readLocaleSetting(): Settings['locale'] {
  const match = appOutput.get().stateJson?.match(/"locale":\s*"(en|ar)"/);
  return (match?.[1] ?? 'system') as Settings['locale'];
}
