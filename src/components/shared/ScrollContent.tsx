import { createContext, useCallback, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../styles/metrics';

const FIELD_MARGIN = spacing.xxl;

/** A text field passes its container while it has focus, to be kept in view. */
export const FocusedFieldContext = createContext<
  (field: ViewInstance | null) => void
>(() => {});

interface ScrollContentProps {
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollContent({ footer, children }: ScrollContentProps) {
  const bottomPadding = useBottomPadding();
  const viewportRef = useRef<ViewInstance>(null);
  const scrollRef = useRef<ScrollViewInstance>(null);
  const scrollOffset = useRef(0);
  const focusedField = useRef<ViewInstance | null>(null);

  // iOS reveals only the caret. This also reveals the field's label and error.
  const revealField = useCallback((field: ViewInstance | null) => {
    focusedField.current = field;
    field?.measureInWindow((_x, top, _width, height) =>
      viewportRef.current?.measureInWindow(
        (_viewportX, viewportTop, _viewportWidth, viewportHeight) => {
          const hiddenAbove = viewportTop - (top - FIELD_MARGIN);
          const hiddenBelow =
            top + height + FIELD_MARGIN - (viewportTop + viewportHeight);
          const distance =
            hiddenBelow > 0 ? hiddenBelow : Math.min(0, -hiddenAbove);
          if (distance !== 0) {
            scrollRef.current?.scrollTo({ y: scrollOffset.current + distance });
          }
        },
      ),
    );
  }, []);

  return (
    <FocusedFieldContext value={revealField}>
      <View
        ref={viewportRef}
        style={styles.viewport}
        onLayout={() => revealField(focusedField.current)}
      >
        <ScrollView
          ref={scrollRef}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            scrollOffset.current = nativeEvent.contentOffset.y;
          }}
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      </View>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </FocusedFieldContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
