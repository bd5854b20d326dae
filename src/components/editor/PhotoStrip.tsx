import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_PHOTO_COUNT } from '../../domain/photos';
import { useDialogs } from '../../hooks/useDialogs';
import type { DraftPhotos } from '../../hooks/useDraftPhotos';
import { useStrings } from '../../localization';
import type { AppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/metrics';
import { Banner } from '../shared/Banner';
import { OpenSettingsButton } from '../shared/OpenSettingsButton';
import { Section } from '../shared/Section';
import { AddSlot, EmptySlot, FilledSlot } from './PhotoSlots';
import { UploadStatusList } from './UploadStatusList';

interface PhotoStripProps {
  addressId: string;
  draft: DraftPhotos;
}

export function PhotoStrip({ addressId, draft }: PhotoStripProps) {
  const navigation = useNavigation<AppNavigation>();
  const strings = useStrings().photos;
  const { showChoices } = useDialogs();
  const freeSlotCount = MAX_PHOTO_COUNT - draft.photos.length;

  function showPhotoSources() {
    Keyboard.dismiss();
    showChoices(strings.add, [
      { label: strings.take, onPress: () => navigation.navigate('Camera') },
      { label: strings.choose, onPress: draft.addGalleryPhoto },
    ]);
  }

  return (
    <Section
      title={strings.title}
      footer={draft.photos.length === 0 ? strings.hint : undefined}
    >
      <View style={styles.slots}>
        {draft.photos.map(({ id, localUri }, index) => (
          <FilledSlot
            key={id}
            localUri={localUri}
            position={index + 1}
            onView={() =>
              navigation.navigate('PhotoViewer', {
                localUri,
                position: index + 1,
              })
            }
            onRemove={() => draft.removePhoto(id)}
            onMoveEarlier={() => draft.movePhotoEarlier(index)}
          />
        ))}
        {freeSlotCount > 0 && (
          <AddSlot isBusy={draft.isImporting} onPress={showPhotoSources} />
        )}
        {Array.from({ length: freeSlotCount - 1 }, (_, index) => (
          <EmptySlot
            key={index}
            position={draft.photos.length + index + 2}
            isBusy={draft.isImporting}
            onPress={showPhotoSources}
          />
        ))}
      </View>
      {draft.problem === 'unreadable' && (
        <Banner title={strings.unreadableTitle} body={strings.unreadableBody} />
      )}
      {draft.problem === 'denied' && (
        <>
          <Banner title={strings.deniedTitle} body={strings.deniedBody} />
          <OpenSettingsButton />
        </>
      )}
      <UploadStatusList addressId={addressId} draftPhotos={draft.photos} />
    </Section>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: spacing.sm },
});
