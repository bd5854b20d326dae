import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStrings } from '../../localization';
import { spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';

/** Takes the place of the plans while they load, or when there are none. */
export function PlanPlaceholder({ isLoading }: { isLoading: boolean }) {
  const colors = useColors();
  const { loading, notices } = useStrings().paywall;
  const { title, body } = notices.plansUnavailable;
  useAnnouncement(isLoading ? undefined : title);

  return isLoading ? (
    <Card accessible style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText color="secondaryText">{loading}</AppText>
    </Card>
  ) : (
    <Card accessible role="alert" style={styles.card}>
      <IconTile name="cloud-offline-outline" color="orange" size={44} />
      <AppText variant="bodyStrong" isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText" isCentered>
        {body}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 156,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
