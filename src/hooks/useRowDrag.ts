import { useRef, useState } from 'react';
import {
  Animated,
  type FlatListInstance,
  type FlatListProps,
  type ViewInstance,
} from 'react-native';
import { getDropIndex } from '../domain/reorder';
import { getAutoScrollStep, useAutoScroll } from './useAutoScroll';
import { useServices } from './useServices';

export interface RowDrag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

export interface RowDragHandlers {
  startDrag(rowId: string, pointerY: number): void;
  updateDrag(pointerY: number): void;
  endDrag(isCancelled: boolean): void;
}

/** Tracks one dragged row of a FlatList. Each `pointerY` is in window coordinates. */
export function useRowDrag(
  rows: readonly { id: string }[],
  onMove: (fromIndex: number, toIndex: number) => void,
) {
  const { system } = useServices();
  const listRef = useRef<FlatListInstance>(null);
  const viewportRef = useRef<ViewInstance>(null);
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [rowHeights] = useState(() => new Map<string, number>());
  // Gesture and scroll events can arrive faster than renders, so these are not state.
  const scroll = useRef({ top: 0, height: 0, contentHeight: 0, offset: 0 });
  const gesture = useRef<
    (RowDrag & { startContentY: number; pointerY: number }) | null
  >(null);

  function updateDrag(pointerY: number): void {
    if (!gesture.current) {
      return;
    }
    const { fromIndex, rowHeight, startContentY } = gesture.current;
    const offset = pointerY + scroll.current.offset - startContentY;
    const heights = rows.map(({ id }) => rowHeights.get(id) ?? rowHeight);
    const toIndex = getDropIndex(heights, fromIndex, offset);
    dragOffset.setValue(offset);
    if (toIndex !== gesture.current.toIndex) {
      system.playHapticTap();
      setDrag({ fromIndex, toIndex, rowHeight });
    }
    Object.assign(gesture.current, { pointerY, toIndex });
  }

  const handlers: RowDragHandlers = {
    startDrag(rowId, pointerY) {
      if (gesture.current) {
        return;
      }
      const fromIndex = rows.findIndex(({ id }) => id === rowId);
      const rowHeight = rowHeights.get(rowId) ?? 0;
      const started = { fromIndex, toIndex: fromIndex, rowHeight };
      const startContentY = pointerY + scroll.current.offset;
      gesture.current = { ...started, startContentY, pointerY };
      viewportRef.current?.measureInWindow((_x, top, _width, height) =>
        Object.assign(scroll.current, { top, height }),
      );
      system.playHapticTap();
      setDrag(started);
    },
    updateDrag,
    endDrag(isCancelled) {
      const ended = gesture.current;
      gesture.current = null;
      dragOffset.setValue(0);
      setDrag(null);
      if (ended && !isCancelled && ended.toIndex !== ended.fromIndex) {
        onMove(ended.fromIndex, ended.toIndex);
      }
    },
  };

  useAutoScroll(drag !== null, () => {
    const { top, height, contentHeight, offset } = scroll.current;
    if (!gesture.current || height === 0) {
      return;
    }
    const { pointerY } = gesture.current;
    const step = getAutoScrollStep(pointerY - top, height);
    const next = Math.max(0, Math.min(contentHeight - height, offset + step));
    if (next !== offset) {
      scroll.current.offset = next;
      listRef.current?.scrollToOffset({ offset: next, animated: false });
      updateDrag(pointerY);
    }
  });

  const listProps: Pick<
    FlatListProps<unknown>,
    'onScroll' | 'onContentSizeChange'
  > = {
    onScroll({ nativeEvent }) {
      // During a drag, these events lag behind the offset that auto-scroll has set.
      if (!gesture.current) {
        scroll.current.offset = nativeEvent.contentOffset.y;
      }
    },
    onContentSizeChange(_width, contentHeight) {
      scroll.current.contentHeight = contentHeight;
    },
  };

  return {
    drag,
    dragOffset,
    rowHeights,
    handlers,
    listRef,
    viewportRef,
    listProps,
  };
}
