import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';

interface StatusViewProps {
  illustration: ReactNode;
  title: string;
  body: string;
  /** The buttons. */
  children: ReactNode;
}

/** An empty or error state that fills its screen. */
export function StatusView({
  illustration,
  title,
  body,
  children,
}: StatusViewProps) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant="header" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {body}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  illustration: { alignItems: 'center', paddingVertical: spacing.md },
  buttons: { gap: spacing.sm, paddingTop: spacing.lg },
});
