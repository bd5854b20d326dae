import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../shared/AppText';

const ILLUSTRATION_WIDTH = 288;

interface OnboardingPanelProps {
  title: string;
  body: string;
  /** The illustration. It is scaled down to fit a small phone or large text. */
  children: ReactNode;
}

export function OnboardingPanel({
  title,
  body,
  children,
}: OnboardingPanelProps) {
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: Infinity, height: Infinity });
  const [illustrationHeight, setIllustrationHeight] = useState(1);
  const scale = Math.min(
    1,
    (frame.width - spacing.xxl) / ILLUSTRATION_WIDTH,
    (frame.height - spacing.xxl) / illustrationHeight,
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.panel}
    >
      <View
        aria-hidden
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <View
          style={[styles.illustration, { transform: [{ scale }] }]}
          onLayout={({ nativeEvent }) =>
            setIllustrationHeight(nativeEvent.layout.height)
          }
        >
          {children}
        </View>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {body}
        </AppText>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    panel: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.xl },
    frame: {
      flexGrow: 1,
      minHeight: 180,
      maxHeight: 440,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.panel,
      backgroundColor: colors.panel,
      pointerEvents: 'none',
    },
    illustration: { position: 'absolute', width: ILLUSTRATION_WIDTH },
    text: { gap: spacing.md, minHeight: 120 },
  }),
);
