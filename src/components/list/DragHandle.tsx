import { use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { Icon } from '../shared/Icon';
import { DragHandlersContext } from './ReorderableList';

interface DragHandleProps extends ViewProps {
  rowId: string;
}

export function DragHandle({ rowId, ...viewProps }: DragHandleProps) {
  const handlers = use(DragHandlersContext);
  const gesture = usePanGesture({
    testID: `drag-${rowId}`,
    // Smaller than the list's scroll threshold, so the drag starts first.
    activeOffsetY: [-2, 2],
    onActivate: event => handlers.current?.startDrag(rowId, event.absoluteY),
    onUpdate: event => handlers.current?.updateDrag(event.absoluteY),
    onDeactivate: event => handlers.current?.endDrag(event.canceled),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="button" {...viewProps} style={styles.handle}>
        <Icon name="reorder-three" size={26} color="secondaryText" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
