import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { normalizeAddress, type AddressForm } from '../../domain/addressForm';
import { findPreviewedLink } from '../../domain/linkPreview';
import { composeMessage } from '../../domain/message';
import type { DraftPhoto } from '../../domain/models';
import { useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../localization';
import { selectAddressPhotos, selectSettings } from '../../store/selectors';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { MessageOptionRow } from '../settings/MessageOptionRow';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { RowCard } from '../shared/Card';
import { Section } from '../shared/Section';
import { MessageBubble } from './MessageBubble';

interface MessagePreviewProps {
  addressId: string;
  draftPhotos: DraftPhoto[];
}

export function MessagePreview({
  addressId,
  draftPhotos,
}: MessagePreviewProps) {
  const styles = useStyles();
  const { preview } = useStrings();
  const settings = useAppSelector(selectSettings);
  const savedPhotos = useAppSelector(state =>
    selectAddressPhotos(state, addressId),
  );
  const { control } = useFormContext<AddressForm>();
  const fields = normalizeAddress(useWatch({ control }) as AddressForm);

  const photos = (settings.includePhotos ? draftPhotos : []).map(photo => ({
    ...photo,
    shortUrl: savedPhotos.find(({ id }) => id === photo.id)?.shortUrl ?? null,
  }));
  const message = composeMessage(fields, photos, settings);
  const link = findPreviewedLink(message);
  const previewedPhoto = photos.find(photo => link && photo.shortUrl === link);
  const unsharedCount = photos.filter(photo => !photo.shortUrl).length;

  const textMessage = composeMessage({ ...fields, mapUrl: null }, [], settings);
  const isTextLinkFirst =
    photos.length > 0 && findPreviewedLink(textMessage) !== null;
  const isOrderRelevant =
    photos.length > 0 &&
    !isTextLinkFirst &&
    settings.includeMapLink &&
    fields.mapUrl !== null;
  const isMapLinkFirst = isOrderRelevant && !settings.photosBeforeMapLink;

  return (
    <Section title={preview.title}>
      <View style={styles.panel}>
        <MessageBubble message={message} photoUri={previewedPhoto?.localUri} />
        {unsharedCount > 0 && (
          <Badge
            tone="warning"
            icon="cloud-upload-outline"
            label={preview.unsharedPhotos(unsharedCount)}
          />
        )}
        {(isTextLinkFirst || isMapLinkFirst) && (
          <AppText variant="caption" style={styles.explanation}>
            {isTextLinkFirst ? preview.textLinkFirst : preview.mapLinkFirst}
          </AppText>
        )}
        {isOrderRelevant && (
          <>
            <RowCard>
              <MessageOptionRow option="photosBeforeMapLink" />
            </RowCard>
            <AppText variant="caption" style={styles.explanation}>
              {preview.appliesToAll}
            </AppText>
          </>
        )}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    panel: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.panel,
    },
    explanation: { paddingHorizontal: spacing.xs },
  }),
);
