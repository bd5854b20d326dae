import type { MessageOptions } from '../../domain/models';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../localization';
import { settingsChanged } from '../../store/settingsSlice';
import { SwitchRow } from '../shared/Row';

const OPTION_ICONS = {
  includePhotos: { icon: 'image-outline', iconColor: 'violet' },
  includeNote: { icon: 'chatbubble-outline', iconColor: 'cyan' },
  includeMapLink: { icon: 'map-outline', iconColor: 'success' },
  photosBeforeMapLink: { icon: 'swap-vertical', iconColor: 'orange' },
} as const;

export function MessageOptionRow({ option }: { option: keyof MessageOptions }) {
  const { settings } = useStrings();
  const saveChange = useSaveChange();
  const isOn = useAppSelector(state => state.settings[option]);
  return (
    <SwitchRow
      {...OPTION_ICONS[option]}
      label={settings.options[option]}
      isOn={isOn}
      onChange={value => saveChange(settingsChanged({ [option]: value }))}
    />
  );
}
