import { ActivityIndicator, StyleSheet } from 'react-native';
import { CameraControls } from '../components/camera/CameraControls';
import { Button } from '../components/shared/Button';
import { IconTile } from '../components/shared/IconTile';
import { OpenSettingsButton } from '../components/shared/OpenSettingsButton';
import { Screen } from '../components/shared/Screen';
import { ScreenHeader } from '../components/shared/ScreenHeader';
import { ScrollContent } from '../components/shared/ScrollContent';
import { StatusView } from '../components/shared/StatusView';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useStrings } from '../localization';
import type { ScreenProps } from '../navigation/routes';
import { useColors } from '../styles/theme';

export function CameraScreen({ navigation }: ScreenProps<'Camera'>) {
  const colors = useColors();
  const { camera } = useStrings();
  const { access, markUnavailable } = useCameraAccess();

  if (access === 'granted') {
    return (
      <CameraControls
        onCameraError={markUnavailable}
        onUsePhoto={capturedUri =>
          navigation.popTo('AddressEditor', { capturedUri }, { merge: true })
        }
      />
    );
  }

  if (access === null) {
    return (
      <Screen isMedia>
        <ScreenHeader variant="media" title={camera.title} />
        <ActivityIndicator
          accessible
          accessibilityLabel={camera.starting}
          color={colors.onMedia}
          style={styles.spinner}
        />
      </Screen>
    );
  }

  const canOpenSettings = access !== 'unavailable';
  return (
    <Screen>
      <ScreenHeader variant="close" title={camera.title} />
      <ScrollContent>
        <StatusView
          illustration={<IconTile name="camera" size={96} />}
          {...camera.problems[access]}
        >
          {canOpenSettings && <OpenSettingsButton />}
          <Button
            variant={canOpenSettings ? 'plain' : 'filled'}
            label={camera.continueWithout}
            onPress={() => navigation.goBack()}
          />
        </StatusView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
