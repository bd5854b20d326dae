import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone: 'warning' | 'success';
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const backgroundColor = useColors()[`${tone}Background`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.small,
  },
  label: { flexShrink: 1 },
});
