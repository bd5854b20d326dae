import { StyleSheet, View } from 'react-native';
import { radius } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../shared/Icon';
import { PhotoImage } from '../shared/PhotoImage';

/** The first door photo, or a placeholder. It shrinks on a narrow phone. */
export function Thumbnail({ localUri }: { localUri: string | undefined }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {localUri ? (
        <PhotoImage localUri={localUri} style={styles.square} />
      ) : (
        <View style={[styles.square, styles.placeholder]}>
          <Icon name="home" size={30} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: { width: '29%', maxWidth: 72 },
    square: { aspectRatio: 1, borderRadius: radius.control },
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.panel,
    },
  }),
);
