import { Button } from '../components/shared/Button';
import { IconTile } from '../components/shared/IconTile';
import { Screen } from '../components/shared/Screen';
import { ScrollContent } from '../components/shared/ScrollContent';
import { StatusView } from '../components/shared/StatusView';
import { useDialogs } from '../hooks/useDialogs';
import { useServices } from '../hooks/useServices';
import { useStrings } from '../localization';
import type { LoadError } from '../store/storedState';

const ERROR_ICONS = {
  unreadable: { name: 'lock-closed', color: 'orange' },
  newerVersion: { name: 'arrow-up-circle', color: 'primary' },
  crashed: { name: 'construct', color: 'orange' },
} as const;

interface ErrorScreenProps {
  error: LoadError | 'crashed';
  onRetry(): void;
}

export function ErrorScreen({ error, onRetry }: ErrorScreenProps) {
  const { storage, system } = useServices();
  const { common, errors } = useStrings();
  const { showOpenError } = useDialogs();

  async function shareStoredData() {
    await system.shareText(storage.read() ?? '');
  }

  return (
    <Screen>
      <ScrollContent>
        <StatusView
          illustration={<IconTile {...ERROR_ICONS[error]} size={96} />}
          {...errors.fatal[error]}
        >
          <Button label={common.tryAgain} onPress={onRetry} />
          {error === 'unreadable' && (
            <Button
              variant="plain"
              label={errors.shareData}
              onPress={() => shareStoredData().catch(showOpenError)}
            />
          )}
        </StatusView>
      </ScrollContent>
    </Screen>
  );
}
