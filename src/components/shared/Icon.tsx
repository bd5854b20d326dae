import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../localization';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';

export type IconName = IoniconsIconName;

const DIRECTIONAL_ICONS: IconName[] = ['chevron-back', 'chevron-forward'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  const colors = useColors();
  const { direction } = useLocale();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored ? styles.mirrored : undefined}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
