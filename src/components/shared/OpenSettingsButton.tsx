import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../localization';
import { Button } from './Button';

export function OpenSettingsButton() {
  const { system } = useServices();
  const { common } = useStrings();
  const { showOpenError } = useDialogs();
  return (
    <Button
      label={common.openSettings}
      onPress={() => system.openAppSettings().catch(showOpenError)}
    />
  );
}
