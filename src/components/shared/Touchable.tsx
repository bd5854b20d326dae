import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** The base of every control: a role, the minimum touch size and a pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
