import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {
  Animated,
  StyleSheet,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';
import type { RowDrag } from '../../hooks/useRowDrag';

const SHIFT_DURATION_MS = 160;

export const DragStateContext = createContext({
  drag: null as RowDrag | null,
  dragOffset: new Animated.Value(0),
  rowHeights: new Map<string, number>(),
  reduceMotion: false,
});

interface DraggableCellProps {
  cellKey: string;
  index: number;
  style?: ViewProps['style'];
  onLayout?(event: LayoutChangeEvent): void;
  children: ReactNode;
}

/** Follows the finger if it is the dragged row, and otherwise makes room for that row. */
export function DraggableCell({
  cellKey,
  index,
  style,
  onLayout,
  children,
}: DraggableCellProps) {
  const { drag, dragOffset, rowHeights, reduceMotion } = use(DragStateContext);
  const [shiftOffset] = useState(() => new Animated.Value(0));
  const isDragged = drag?.fromIndex === index;
  const shift = drag ? getShift(drag, index) : null;

  useLayoutEffect(() => {
    if (shift === null || reduceMotion) {
      // After a drop the rows are laid out in their new order, so the reset is instant.
      shiftOffset.setValue(shift ?? 0);
    } else {
      Animated.timing(shiftOffset, {
        toValue: shift,
        duration: SHIFT_DURATION_MS,
        useNativeDriver: false,
      }).start();
    }
  }, [shift, shiftOffset, reduceMotion]);

  function handleLayout(event: LayoutChangeEvent) {
    rowHeights.set(cellKey, event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  const transform = [
    { translateY: isDragged ? dragOffset : shiftOffset },
    { scale: isDragged ? 1.03 : 1 },
  ];
  return (
    <Animated.View
      onLayout={handleLayout}
      style={[style, isDragged && styles.dragged, { transform }]}
    >
      {children}
    </Animated.View>
  );
}

function getShift({ fromIndex, toIndex, rowHeight }: RowDrag, index: number) {
  if (fromIndex < index && index <= toIndex) {
    return -rowHeight;
  }
  return toIndex <= index && index < fromIndex ? rowHeight : 0;
}

const styles = StyleSheet.create({
  dragged: { zIndex: 1 },
});
