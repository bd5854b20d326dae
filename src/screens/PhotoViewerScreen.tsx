import { ScrollView, StyleSheet } from 'react-native';
import { PhotoImage } from '../components/shared/PhotoImage';
import { Screen } from '../components/shared/Screen';
import { ScreenHeader } from '../components/shared/ScreenHeader';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useStrings } from '../localization';
import type { ScreenProps } from '../navigation/routes';
import { createThemedStyles } from '../styles/theme';

const MAX_ZOOM_SCALE = 4;
// A right-to-left ScrollView is mirrored with a transform, which zooming would replace.
const ZOOMABLE_STYLE = { direction: 'ltr' } as const;

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const title = useStrings().photos.name(route.params.position);
  return (
    <Screen isMedia>
      <ScreenHeader variant="media" title={title} />
      <ScrollView
        style={ZOOMABLE_STYLE}
        maximumZoomScale={MAX_ZOOM_SCALE}
        contentContainerStyle={[styles.content, bottomPadding]}
      >
        <PhotoImage
          accessible
          role="img"
          aria-label={title}
          localUri={route.params.localUri}
          resizeMode="contain"
          style={styles.photo}
        />
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    photo: { flex: 1, backgroundColor: colors.media },
  }),
);
