import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.text}
      >
        {title}
      </AppText>
      {children}
      {footer && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
});
