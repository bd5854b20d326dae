import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Address } from '../../domain/models';
import { useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../localization';
import { selectAddressPhotos } from '../../store/selectors';
import { spacing } from '../../styles/metrics';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';
import { IconButton } from '../shared/IconButton';

import { Touchable } from '../shared/Touchable';
import { DragHandle } from './DragHandle';
import { Thumbnail } from './Thumbnail';

interface AddressCardProps {
  address: Address;
  isFirst: boolean;
  isLast: boolean;
  onOpen(address: Address): void;
  onShare(address: Address): void;
  onMove(fromIndex: number, toIndex: number): void;
}

export const AddressCard = memo(function AddressCardContent({
  address,
  isFirst,
  isLast,
  onOpen,
  onShare,
  onMove,
}: AddressCardProps) {
  const { common, list } = useStrings();
  const { id, label, unitNumber, streetLine, area, sortIndex } = address;
  const photos = useAppSelector(
    state => selectAddressPhotos(state, id),
    shallowEqual,
  );
  const hasUnsharedPhoto = photos.some(photo => !photo.shortUrl);
  const location = [streetLine, area]
    .filter(Boolean)
    .join(common.listSeparator);
  const summary = [
    label,
    unitNumber,
    location,
    hasUnsharedPhoto && list.photoNotShared,
  ];

  const moveActions: ViewProps = {
    accessibilityActions: [
      ...(isFirst ? [] : [{ name: 'moveUp', label: list.moveUp }]),
      ...(isLast ? [] : [{ name: 'moveDown', label: list.moveDown }]),
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onMove(sortIndex, sortIndex + (actionName === 'moveUp' ? -1 : 1)),
  };

  return (
    <Card style={styles.card}>
      <Touchable
        {...moveActions}
        aria-label={summary.filter(Boolean).join(common.listSeparator)}
        onPress={() => onOpen(address)}
        style={styles.content}
      >
        <Thumbnail localUri={photos[0]?.localUri} />
        <View style={styles.text}>
          <AppText hasOwnDirection variant="cardTitle">
            {label}
          </AppText>
          <AppText hasOwnDirection>{unitNumber}</AppText>
          {location !== '' && (
            <AppText
              hasOwnDirection
              variant="secondary"
              color="secondaryText"
              numberOfLines={2}
            >
              {location}
            </AppText>
          )}
          {hasUnsharedPhoto && (
            <View style={styles.badge}>
              <Badge
                tone="warning"
                icon="cloud-upload-outline"
                label={list.photoNotShared}
              />
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="share-outline"
        label={list.share(label)}
        onPress={() => onShare(address)}
      />
      {!(isFirst && isLast) && (
        <DragHandle
          {...moveActions}
          rowId={id}
          aria-label={list.reorder(label)}
          accessibilityHint={list.reorderHint}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },

  text: { flex: 1 },
  badge: { paddingTop: spacing.xs },
});
