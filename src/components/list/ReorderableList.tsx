import {
  createContext,
  useLayoutEffect,
  useMemo,
  useRef,
  type RefObject,
} from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useRowDrag, type RowDragHandlers } from '../../hooks/useRowDrag';
import { DraggableCell, DragStateContext } from './DraggableCell';

const WINDOW_SIZE = 5;

/** A ref, so that a drag in progress does not render the handles again. */
export const DragHandlersContext = createContext<
  RefObject<RowDragHandlers | null>
>({ current: null });

interface ReorderableListProps<Row> extends Pick<
  FlatListProps<Row>,
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
> {
  rows: Row[];
  onMove(fromIndex: number, toIndex: number): void;
}

/** A virtualized list whose rows are reordered with a DragHandle. */
export function ReorderableList<Row extends { id: string }>({
  rows,
  onMove,
  ...flatListProps
}: ReorderableListProps<Row>) {
  const {
    drag,
    dragOffset,
    rowHeights,
    handlers,
    listRef,
    viewportRef,
    listProps,
  } = useRowDrag(rows, onMove);
  const reduceMotion = useReduceMotion();
  const dragState = useMemo(
    () => ({ drag, dragOffset, rowHeights, reduceMotion }),
    [drag, dragOffset, rowHeights, reduceMotion],
  );
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  // The window grows with the drag: unmounting the dragged row would end its gesture.
  const dragDistance = drag ? Math.abs(drag.toIndex - drag.fromIndex) : 0;

  return (
    <DragHandlersContext value={handlersRef}>
      <DragStateContext value={dragState}>
        <View ref={viewportRef} style={styles.viewport}>
          <FlatList
            {...flatListProps}
            {...listProps}
            ref={listRef}
            data={rows}
            CellRendererComponent={DraggableCell}
            scrollEnabled={drag === null}
            scrollEventThrottle={16}
            initialNumToRender={8}
            windowSize={WINDOW_SIZE + dragDistance}
          />
        </View>
      </DragStateContext>
    </DragHandlersContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
