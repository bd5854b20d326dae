import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useCapturedPhoto } from '../../hooks/useCapturedPhoto';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../localization';
import type { ViewfinderHandle } from '../../services/photoCapture';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Icon } from '../shared/Icon';
import { Screen } from '../shared/Screen';
import { ScreenHeader } from '../shared/ScreenHeader';
import { Touchable } from '../shared/Touchable';

interface CameraControlsProps {
  onUsePhoto(uri: string): void;
  onCameraError(): void;
}

export function CameraControls({
  onUsePhoto,
  onCameraError,
}: CameraControlsProps) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const { Viewfinder } = useServices().camera;
  const { camera } = useStrings();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const photo = useCapturedPhoto(viewfinderRef, onUsePhoto);
  const [isFlashOn, setIsFlashOn] = useState(false);
  useAnnouncement(photo.hasFailed ? camera.captureFailed : undefined);

  return (
    <Screen isMedia>
      <ScreenHeader variant="media" title={camera.title}>
        {!photo.uri && (
          <Touchable
            role="switch"
            aria-label={camera.flash}
            aria-checked={isFlashOn}
            onPress={() => setIsFlashOn(!isFlashOn)}
            style={[styles.flash, isFlashOn && styles.flashOn]}
          >
            <Icon name={isFlashOn ? 'flash' : 'flash-off'} color="onMedia" />
          </Touchable>
        )}
      </ScreenHeader>
      <View style={styles.viewfinder}>
        <Viewfinder
          ref={viewfinderRef}
          isActive={!photo.uri}
          onError={onCameraError}
        />
        {photo.uri && (
          <Image
            accessible
            aria-label={camera.title}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.review]}
          />
        )}
      </View>
      <View style={[styles.controls, bottomPadding]}>
        {photo.uri ? (
          <>
            <Button label={camera.use} onPress={photo.acceptPhoto} />
            <Button
              variant="media"
              label={camera.retake}
              onPress={photo.discardPhoto}
            />
          </>
        ) : (
          <>
            <AppText variant="secondary" color="onMedia" isCentered>
              {photo.hasFailed ? camera.captureFailed : camera.hint}
            </AppText>
            <Touchable
              aria-label={camera.shutter}
              disabled={photo.isCapturing}
              onPress={() => photo.capturePhoto(isFlashOn)}
              style={styles.shutterRing}
            >
              <View style={styles.shutter} />
            </Touchable>
          </>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    flash: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.mediaControl,
    },
    flashOn: { backgroundColor: colors.button },
    viewfinder: { flex: 1, overflow: 'hidden' },
    review: { backgroundColor: colors.media },
    controls: {
      justifyContent: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
    shutterRing: {
      alignSelf: 'center',
      padding: spacing.xs,
      borderRadius: radius.full,
      borderWidth: 4,
      borderColor: colors.onMedia,
    },
    shutter: {
      width: 64,
      height: 64,
      borderRadius: radius.full,
      backgroundColor: colors.onMedia,
    },
  }),
);
