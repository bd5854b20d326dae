import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../localization';
import { spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Button } from '../shared/Button';
import { DoorIllustration } from '../shared/DoorIllustration';
import { StatusView } from '../shared/StatusView';

const ILLUSTRATION_SIZE = 168;

export function EmptyList({ onAdd }: { onAdd(): void }) {
  const styles = useStyles();
  const { list } = useStrings();
  return (
    <StatusView
      illustration={
        <View style={styles.border}>
          <View style={styles.picture}>
            <DoorIllustration height={ILLUSTRATION_SIZE} palette="sky" />
          </View>
        </View>
      }
      title={list.emptyTitle}
      body={list.emptyBody}
    >
      <Button icon="add" label={list.addAddress} onPress={onAdd} />
    </StatusView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    border: {
      padding: spacing.md,
      borderRadius: 48,
      backgroundColor: colors.panel,
    },
    picture: {
      width: ILLUSTRATION_SIZE + spacing.lg,
      borderRadius: 36,
      overflow: 'hidden',
    },
  }),
);
