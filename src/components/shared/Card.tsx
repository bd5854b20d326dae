import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { cardShadow, radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card whose children are rows, with a separator between them. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      ...cardShadow,
      backgroundColor: colors.card,
      borderRadius: radius.card,
    },
    rows: { paddingHorizontal: spacing.lg },
    separator: { height: 1, backgroundColor: colors.separator },
  }),
);
