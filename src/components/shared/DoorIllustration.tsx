import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { doorColors } from '../../styles/colors';

interface Shape {
  color: keyof typeof doorColors.blue;
  /** Left, top, width and height, in percent of the illustration's height. */
  frame: [number, number, number, number];
  /** Top and bottom corner radii, in the same unit. */
  radii: [number, number];
  rotation?: `${number}deg`;
}

const SHAPES: Shape[] = [
  { color: 'floor', frame: [-100, 87, 300, 13], radii: [0, 0] },
  { color: 'frame', frame: [28, 13, 44, 75], radii: [22, 0] },
  { color: 'door', frame: [32, 17, 36, 71], radii: [18, 0] },
  { color: 'panel', frame: [37, 24, 26, 29], radii: [13, 1] },
  { color: 'panel', frame: [37, 62, 26, 20], radii: [1, 1] },
  { color: 'knob', frame: [61, 55.5, 4.4, 4.4], radii: [2.2, 2.2] },
  { color: 'frame', frame: [24, 87, 52, 4], radii: [1, 1] },
  { color: 'leaf', frame: [5, 60, 6, 18], radii: [3, 3], rotation: '-24deg' },
  { color: 'leaf', frame: [15, 60, 6, 18], radii: [3, 3], rotation: '24deg' },
  { color: 'darkLeaf', frame: [9.5, 54, 7, 23], radii: [3.5, 3.5] },
  { color: 'pot', frame: [7, 78, 12, 12], radii: [0, 3.5] },
  { color: 'pot', frame: [5.5, 76, 15, 3.5], radii: [1, 1] },
];
const NUMBER_PLATE: Shape = {
  color: 'frame',
  frame: [76, 39, 15, 11],
  radii: [2, 2],
};

interface DoorIllustrationProps {
  /** The width fills the parent. */
  height: number;
  palette?: keyof typeof doorColors;
  doorNumber?: string;
}

export function DoorIllustration({
  height,
  palette = 'blue',
  doorNumber = '12',
}: DoorIllustrationProps) {
  const colors = doorColors[palette];
  const unit = height / 100;

  function getShapeStyle({ color, frame, radii, rotation }: Shape): ViewStyle {
    return {
      position: 'absolute',
      left: frame[0] * unit,
      top: frame[1] * unit,
      width: frame[2] * unit,
      height: frame[3] * unit,
      borderTopLeftRadius: radii[0] * unit,
      borderTopRightRadius: radii[0] * unit,
      borderBottomLeftRadius: radii[1] * unit,
      borderBottomRightRadius: radii[1] * unit,
      backgroundColor: colors[color],
      transform: [{ rotate: rotation ?? '0deg' }],
    };
  }

  return (
    <View aria-hidden style={[styles.wall, { backgroundColor: colors.wall }]}>
      <View style={{ width: height, height }}>
        {SHAPES.map((shape, index) => (
          <View key={index} style={getShapeStyle(shape)} />
        ))}
        <View style={[getShapeStyle(NUMBER_PLATE), styles.plate]}>
          <Text
            allowFontScaling={false}
            style={[styles.number, { fontSize: 6 * unit, color: colors.plate }]}
          >
            {doorNumber}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { alignItems: 'center', overflow: 'hidden' },
  plate: { alignItems: 'center', justifyContent: 'center' },
  number: { fontWeight: '700' },
});
