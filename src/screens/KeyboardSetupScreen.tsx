import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/shared/AppText';
import { Card, RowCard } from '../components/shared/Card';
import { IconTile } from '../components/shared/IconTile';
import { OpenSettingsButton } from '../components/shared/OpenSettingsButton';
import { InfoRow } from '../components/shared/Row';
import { Screen } from '../components/shared/Screen';
import { ScreenHeader } from '../components/shared/ScreenHeader';
import { ScrollContent } from '../components/shared/ScrollContent';
import { TextField } from '../components/shared/TextField';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useStrings } from '../localization';
import { selectIsKeyboardActive } from '../store/selectors';
import { refreshKeyboardStatus } from '../store/statusThunks';
import { radius, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';

const STATUS_ICONS = {
  active: { name: 'checkmark-circle', color: 'success' },
  inactive: { name: 'time-outline', color: 'orange' },
} as const;

export function KeyboardSetupScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const strings = useStrings().keyboardSetup;
  const status = useAppSelector(selectIsKeyboardActive) ? 'active' : 'inactive';
  useAnnouncement(strings[status]);

  return (
    <Screen>
      <ScreenHeader title={strings.title} />
      <ScrollContent footer={<OpenSettingsButton />}>
        <RowCard>
          <InfoRow
            leading={<IconTile {...STATUS_ICONS[status]} size={44} />}
            title={strings[status]}
            body={strings[`${status}Body`]}
          />
        </RowCard>
        <RowCard>
          {Object.values(strings.steps).map((step, index) => (
            <InfoRow
              key={step.title}
              {...step}
              leading={
                <View style={styles.stepNumber}>
                  <AppText variant="label" color="onButton">
                    {index + 1}
                  </AppText>
                </View>
              }
            />
          ))}
        </RowCard>
        <Card style={styles.tryCard}>
          <TextField
            multiline
            scrollEnabled={false}
            label={strings.tryLabel}
            placeholder={strings.tryPlaceholder}
            onChangeText={() => dispatch(refreshKeyboardStatus())}
          />
        </Card>
        <RowCard>
          <InfoRow
            leading={<IconTile name="shield-checkmark" color="success" />}
            title={strings.fullAccessTitle}
            body={strings.fullAccessBody}
          />
          <InfoRow
            leading={<IconTile name="compass-outline" color="violet" />}
            title={strings.manualTitle}
            body={strings.manualBody}
          />
          <InfoRow
            leading={<IconTile name="image-outline" color="cyan" />}
            title={strings.previewTitle}
            body={strings.previewBody}
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    stepNumber: {
      minWidth: 28,
      minHeight: 28,
      paddingHorizontal: spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.button,
    },
    tryCard: { padding: spacing.lg },
  }),
);
