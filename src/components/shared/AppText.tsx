import { StyleSheet, Text, type TextProps } from 'react-native';
import { useLocale } from '../../localization';
import type { ColorName } from '../../styles/colors';
import { typography } from '../../styles/metrics';
import { useColors } from '../../styles/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** For text in any language: its own first letter decides its direction. */
  hasOwnDirection?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  hasOwnDirection = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const { direction } = useLocale();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        hasOwnDirection ? styles.ownDirection : { writingDirection: direction },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ownDirection: { alignSelf: 'flex-start', maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
