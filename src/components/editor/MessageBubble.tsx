import { StyleSheet, Text, View } from 'react-native';
import { splitAtLinks } from '../../domain/linkPreview';
import { useStrings } from '../../localization';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { PhotoImage } from '../shared/PhotoImage';

interface MessageBubbleProps {
  message: string;
  /** The `localUri` of the photo that the chat previews, if it previews one. */
  photoUri?: string;
}

/** Draws `message` as a chat does: each line takes its direction from its first letter. */
export function MessageBubble({ message, photoUri }: MessageBubbleProps) {
  const styles = useStyles();
  const { preview } = useStrings();
  return (
    <Card style={styles.bubble}>
      {photoUri && (
        <PhotoImage
          accessible
          role="img"
          aria-label={preview.photoLabel}
          localUri={photoUri}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      {message === '' ? (
        <AppText variant="secondary" color="secondaryText">
          {preview.empty}
        </AppText>
      ) : (
        <View accessible style={styles.lines}>
          {message.split('\n').map((line, lineIndex) => (
            <AppText key={lineIndex} hasOwnDirection variant="secondary">
              {splitAtLinks(line).map(({ text, isLink }, index) =>
                isLink ? (
                  <Text key={index} style={styles.link}>
                    {text}
                  </Text>
                ) : (
                  text
                ),
              )}
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bubble: { gap: spacing.sm, padding: spacing.md },
    // The server's preview image has this shape, and pads the photo in the same way.
    photo: {
      aspectRatio: 1200 / 630,
      borderRadius: radius.control,
      backgroundColor: colors.previewPadding,
    },
    lines: { gap: 3 },
    link: { color: colors.primary },
  }),
);
