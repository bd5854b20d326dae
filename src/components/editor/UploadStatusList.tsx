import { StyleSheet, View } from 'react-native';
import type { DoorPhoto, DraftPhoto } from '../../domain/models';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useAppSelector } from '../../hooks/useStore';
import { useLocale } from '../../localization';
import type { Locale } from '../../localization/createLocale';
import { uploadRetryRequested } from '../../store/addressBookSlice';
import { selectAddressPhotos, selectIsOnline } from '../../store/selectors';
import { spacing } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { RowCard } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { InfoRow } from '../shared/Row';

interface UploadStatusListProps {
  addressId: string;
  draftPhotos: DraftPhoto[];
}

/** Says why each saved photo has no link yet. */
export function UploadStatusList({
  addressId,
  draftPhotos,
}: UploadStatusListProps) {
  const locale = useLocale();
  const saveChange = useSaveChange();
  const isOnline = useAppSelector(selectIsOnline);
  const savedPhotos = useAppSelector(state =>
    selectAddressPhotos(state, addressId),
  );

  const rows = draftPhotos.flatMap(({ id }, index) => {
    const photo = savedPhotos.find(saved => saved.id === id);
    if (!photo || photo.uploadState === 'uploaded') {
      return [];
    }
    const { text, canRetry } = describeUpload(photo, isOnline, locale);
    const icon = isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline';
    return (
      <View key={id} style={styles.row}>
        <View style={styles.status}>
          <InfoRow
            leading={<IconTile name={icon} color="orange" />}
            title={locale.strings.photos.name(index + 1)}
            body={text}
          />
        </View>
        {canRetry && (
          <Button
            variant="plain"
            label={locale.strings.upload.retry}
            onPress={() => saveChange(uploadRetryRequested({ photoId: id }))}
          />
        )}
      </View>
    );
  });

  return rows.length > 0 && <RowCard>{rows}</RowCard>;
}

function describeUpload(
  { uploadState, uploadError, nextAttemptAt }: DoorPhoto,
  isOnline: boolean,
  { strings: { upload }, formatTime }: Locale,
): { text: string; canRetry: boolean } {
  if (uploadError === 'missingFile') {
    return { text: upload.missingFile, canRetry: false };
  }
  if (uploadState === 'failed' && !nextAttemptAt) {
    const text = uploadError === 'refused' ? upload.refused : upload.failed;
    return { text, canRetry: true };
  }
  if (!isOnline) {
    return { text: upload.offline, canRetry: false };
  }
  if (!nextAttemptAt) {
    const text = uploadState === 'uploading' ? upload.uploading : upload.queued;
    return { text, canRetry: false };
  }
  const text =
    uploadState === 'failed'
      ? upload.retryScheduled(formatTime(nextAttemptAt))
      : upload.unreachable;
  return { text, canRetry: true };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: { flex: 1 },
});
