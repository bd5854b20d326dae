import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { cardShadow, radius } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  card: 'primary',
  filled: 'onButton',
  plain: 'primary',
  media: 'onMedia',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    card: { ...cardShadow, backgroundColor: colors.card },
    filled: { backgroundColor: colors.button },
    media: { backgroundColor: colors.mediaControl },
  }),
);
