import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

const TINT_ALPHA_HEX = '1F';

interface IconTileProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({
  name,
  color = 'primary',
  size = 32,
}: IconTileProps) {
  const colors = useColors();
  const tile = {
    width: size,
    height: size,
    borderRadius: Math.round(Math.sqrt(size) * 1.6),
    backgroundColor: colors[color] + TINT_ALPHA_HEX,
  };
  return (
    <View style={[styles.tile, tile]}>
      <Icon name={name} color={color} size={Math.round(size * 0.4 + 5)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
