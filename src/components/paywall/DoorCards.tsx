import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLocale } from '../../localization';
import { cardShadow, radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { DoorIllustration } from '../shared/DoorIllustration';

const MIN_SCREEN_HEIGHT = 640;

/** Left out on a short screen or with large text, where the plans need the room. */
export function DoorCards() {
  const styles = useStyles();
  const { direction } = useLocale();
  const { height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_SCREEN_HEIGHT) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.row, styles[direction]]}>
      <View style={[styles.card, styles.left]}>
        <DoorIllustration height={96} palette="slate" doorNumber="904" />
      </View>
      <View style={[styles.card, styles.center]}>
        <DoorIllustration height={116} />
      </View>
      <View style={[styles.card, styles.right]}>
        <DoorIllustration height={96} palette="green" doorNumber="7" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.sm,
    },
    // Rotations do not mirror, so the cards keep their physical order.
    ltr: { flexDirection: 'row' },
    rtl: { flexDirection: 'row-reverse' },
    card: {
      ...cardShadow,
      overflow: 'hidden',
      borderRadius: radius.card,
      borderWidth: 3,
      borderColor: colors.card,
    },
    left: { transform: [{ rotate: '-9deg' }, { translateY: 8 }] },
    center: { zIndex: 1, marginHorizontal: -spacing.xl },
    right: { transform: [{ rotate: '9deg' }, { translateY: 8 }] },
  }),
);
