import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useLocale } from '../../localization';

const SWIPE_DISTANCE = 60;
const FLING_PROJECTION_SECONDS = 0.1;
const SLIDE_DURATION_MS = 240;

interface PagerProps {
  pages: ReactNode[];
  pageIndex: number;
  onPageChange(pageIndex: number): void;
}

/** Not a paging ScrollView, whose offsets follow I18nManager and not the `direction` style. */
export function Pager({ pages, pageIndex, onPageChange }: PagerProps) {
  const reduceMotion = useReduceMotion();
  const forwardSign = useLocale().direction === 'rtl' ? 1 : -1;
  const [width, setWidth] = useState(0);
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const restingOffset = forwardSign * pageIndex * width;

  useEffect(() => {
    if (!isSwiping) {
      Animated.timing(translateX, {
        toValue: restingOffset,
        duration: reduceMotion ? 0 : SLIDE_DURATION_MS,
        useNativeDriver: false,
      }).start();
    }
  }, [isSwiping, reduceMotion, restingOffset, translateX]);

  const gesture = usePanGesture({
    testID: 'pager',
    activeOffsetX: [-8, 8],
    failOffsetY: [-16, 16],
    onActivate: () => setIsSwiping(true),
    onUpdate: event => translateX.setValue(restingOffset + event.translationX),
    onDeactivate({ translationX, velocityX }) {
      const distance =
        forwardSign * (translationX + velocityX * FLING_PROJECTION_SECONDS);
      const nextIndex = pageIndex + Math.sign(distance);
      if (Math.abs(distance) > SWIPE_DISTANCE && pages[nextIndex]) {
        onPageChange(nextIndex);
      }
      setIsSwiping(false);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Animated.View style={[styles.track, { transform: [{ translateX }] }]}>
          {pages.map((page, index) => (
            <View
              key={index}
              aria-hidden={index !== pageIndex}
              style={styles.page}
            >
              {page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
  page: { width: '100%' },
});
