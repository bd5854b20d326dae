import { useState } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';

interface PhotoImageProps extends ViewProps {
  localUri: string;
  resizeMode?: 'cover' | 'contain';
}

/** A photo from the photo directory, or a placeholder if its file is missing. */
export function PhotoImage({
  localUri,
  resizeMode = 'cover',
  style,
  ...viewProps
}: PhotoImageProps) {
  const styles = useStyles();
  const uri = useServices().photoFiles.getDisplayUri(localUri);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View {...viewProps} style={[styles.frame, style]}>
      {failedUri === uri ? (
        <Icon name="image-outline" size={28} color="secondaryText" />
      ) : (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode={resizeMode}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.separator,
    },
  }),
);
