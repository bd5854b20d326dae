import type { Settings } from '../../domain/models';
import { useDialogs } from '../../hooks/useDialogs';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../localization';
import { LANGUAGES } from '../../localization/createLocale';
import { settingsChanged } from '../../store/settingsSlice';
import { ActionRow } from '../shared/Row';

const LOCALE_SETTINGS: Settings['locale'][] = ['system', 'en', 'ar'];

export function LanguageRow() {
  const { settings } = useStrings();
  const { showChoices } = useDialogs();
  const saveChange = useSaveChange();
  const currentLocale = useAppSelector(state => state.settings.locale);

  function getName(locale: Settings['locale']): string {
    return locale === 'system'
      ? settings.systemLanguage
      : LANGUAGES[locale].name;
  }

  function showLanguages() {
    showChoices(
      settings.language,
      LOCALE_SETTINGS.map(locale => ({
        label: getName(locale),
        onPress: () => saveChange(settingsChanged({ locale })),
      })),
    );
  }

  return (
    <ActionRow
      icon="language"
      iconColor="success"
      label={settings.language}
      value={getName(currentLocale)}
      onPress={showLanguages}
    />
  );
}
