import { LanguageRow } from '../components/settings/LanguageRow';
import { MessageOptionRow } from '../components/settings/MessageOptionRow';
import { PlanCard } from '../components/settings/PlanCard';
import { AppText } from '../components/shared/AppText';
import { RowCard } from '../components/shared/Card';
import { ActionRow } from '../components/shared/Row';
import { Screen } from '../components/shared/Screen';
import { ScreenHeader } from '../components/shared/ScreenHeader';
import { ScrollContent } from '../components/shared/ScrollContent';
import { Section } from '../components/shared/Section';
import { SyncBanners } from '../components/shared/SyncBanners';
import { useDialogs } from '../hooks/useDialogs';
import { useSaveChange } from '../hooks/useSaveChange';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { useStrings } from '../localization';
import type { ScreenProps } from '../navigation/routes';
import { allDataDeleted } from '../store/actions';
import { selectIsKeyboardActive } from '../store/selectors';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { photoServer, system } = useServices();
  const saveChange = useSaveChange();
  const { keyboardSetup, settings } = useStrings();
  const { confirmDestructiveAction, showMessage, showOpenError } = useDialogs();
  const isKeyboardActive = useAppSelector(selectIsKeyboardActive);

  function confirmDeletion() {
    confirmDestructiveAction({
      title: settings.deleteAllTitle,
      message: settings.deleteAllBody,
      confirmLabel: settings.deleteAllConfirm,
      onConfirm() {
        if (saveChange(allDataDeleted())) {
          // The list's banner says whether photos are still waiting to be removed.
          navigation.popToTop();
          showMessage(settings.deletedTitle, settings.deletedBody);
        }
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader title={settings.title} />
      <ScrollContent>
        <SyncBanners />
        <PlanCard />
        <Section
          title={settings.messageSection}
          footer={settings.messageFooter}
        >
          <RowCard>
            <MessageOptionRow option="includePhotos" />
            <MessageOptionRow option="includeNote" />
            <MessageOptionRow option="includeMapLink" />
            <MessageOptionRow option="photosBeforeMapLink" />
          </RowCard>
        </Section>
        <Section title={settings.appSection}>
          <RowCard>
            <ActionRow
              icon="keypad"
              label={keyboardSetup.title}
              value={keyboardSetup[isKeyboardActive ? 'active' : 'inactive']}
              valueColor={isKeyboardActive ? 'success' : 'orange'}
              onPress={() => navigation.navigate('KeyboardSetup')}
            />
            <LanguageRow />
            <ActionRow
              icon="shield-checkmark-outline"
              iconColor="secondaryText"
              label={settings.privacy}
              onPress={() =>
                system
                  .openUrl(photoServer.privacyPolicyUrl)
                  .catch(showOpenError)
              }
            />
          </RowCard>
        </Section>
        <RowCard>
          <ActionRow
            isDestructive
            icon="trash-outline"
            label={settings.deleteAll}
            onPress={confirmDeletion}
          />
        </RowCard>
        <AppText variant="caption" color="secondaryText" isCentered>
          {settings.version(system.appVersion)}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
