import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface InfoRowProps {
  leading: ReactNode;
  title: string;
  body: string;
}

export function InfoRow({ leading, title, body }: InfoRowProps) {
  return (
    <View accessible style={[styles.row, styles.infoRow]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {body}
        </AppText>
      </View>
    </View>
  );
}

interface LabelledRowProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
}

interface ActionRowProps extends LabelledRowProps {
  value?: string;
  valueColor?: ColorName;
  isDestructive?: boolean;
  onPress(): void;
}

export function ActionRow({
  icon,
  iconColor,
  label,
  value,
  valueColor = 'secondaryText',
  isDestructive = false,
  onPress,
}: ActionRowProps) {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile name={icon} color={isDestructive ? 'danger' : iconColor} />
      <View style={[styles.text, styles.labelAndValue]}>
        <AppText color={isDestructive ? 'danger' : 'text'} style={styles.label}>
          {label}
        </AppText>
        {value && <AppText color={valueColor}>{value}</AppText>}
      </View>
      {!isDestructive && (
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends LabelledRowProps {
  isOn: boolean;
  onChange?(isOn: boolean): void;
}

export function SwitchRow({
  icon,
  iconColor,
  label,
  isOn,
  onChange,
}: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <IconTile name={icon} color={iconColor} />
      <AppText aria-hidden style={styles.text}>
        {label}
      </AppText>
      <View>
        <Switch
          // Unlike View, Switch does not translate aria-label for VoiceOver.
          accessibilityLabel={label}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.onButton}
          trackColor={{ true: colors.switchOn, false: colors.inactive }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.sm,
  },
  infoRow: { alignItems: 'flex-start', paddingVertical: spacing.md },
  text: { flex: 1, alignSelf: 'center', gap: 2 },
  label: { flexShrink: 1 },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
