import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { cardShadow, radius, spacing } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  filled: 'onButton',
  compact: 'onButton',
  plain: 'primary',
  danger: 'danger',
  media: 'onMedia',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => {
  const large = { minHeight: 52, borderRadius: radius.card };
  return StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
    },
    filled: { ...large, backgroundColor: colors.button },
    compact: { backgroundColor: colors.button },
    plain: { paddingHorizontal: spacing.sm },
    danger: { ...large, ...cardShadow, backgroundColor: colors.card },
    media: { ...large, backgroundColor: colors.mediaControl },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 },
  });
});
