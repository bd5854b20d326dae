import {
  ActivityIndicator,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useStrings } from '../../localization';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import { AppText } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';
import { PhotoImage } from '../shared/PhotoImage';
import { Touchable } from '../shared/Touchable';

interface FilledSlotProps {
  localUri: string;
  /** Starts at 1. */
  position: number;
  onView(): void;
  onRemove(): void;
  onMoveEarlier(): void;
}

export function FilledSlot({
  localUri,
  position,
  onView,
  onRemove,
  onMoveEarlier,
}: FilledSlotProps) {
  const styles = useStyles();
  const { photos } = useStrings();
  return (
    <View style={styles.slot}>
      <Touchable aria-label={photos.view(position)} onPress={onView}>
        <PhotoImage localUri={localUri} style={styles.photo} />
      </Touchable>
      <CornerButton
        icon="close"
        label={photos.remove(position)}
        onPress={onRemove}
        style={styles.topEnd}
      />
      {position > 1 && (
        <CornerButton
          icon="chevron-back"
          label={photos.moveEarlier(position)}
          onPress={onMoveEarlier}
          style={styles.bottomStart}
        />
      )}
    </View>
  );
}

interface AddSlotProps {
  isBusy: boolean;
  onPress(): void;
}

export function AddSlot({ isBusy, onPress }: AddSlotProps) {
  const styles = useStyles();
  const colors = useColors();
  const { photos } = useStrings();
  const label = isBusy ? photos.preparing : photos.add;
  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={onPress}
        style={[styles.outline, styles.add]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="camera-outline" size={26} />
        )}
        <AppText variant="label" color="primary" isCentered>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

export function EmptySlot({
  position,
  isBusy,
  onPress,
}: AddSlotProps & { position: number }) {
  const { photos } = useStrings();
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={photos.emptySlot(position)}
        accessibilityHint={photos.add}
        disabled={isBusy}
        onPress={onPress}
        style={styles.outline}
      >
        <Icon name="image-outline" size={26} color="inactive" />
      </Touchable>
    </View>
  );
}

interface CornerButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  style: ViewProps['style'];
}

function CornerButton({ icon, label, onPress, style }: CornerButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.corner, style]}
    >
      <View style={styles.cornerCircle}>
        <Icon name={icon} size={16} color="onMedia" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  return StyleSheet.create({
    slot: { flex: 1 },
    photo: { aspectRatio: 1, borderRadius: radius.card },
    outline: {
      ...centered,
      flexGrow: 1,
      minHeight: 88,
      gap: spacing.xs,
      padding: spacing.xs,
      borderRadius: radius.card,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.inactive,
    },
    add: { borderColor: colors.primary },
    corner: { ...centered, position: 'absolute' },
    topEnd: { top: 0, end: 0 },
    bottomStart: { bottom: 0, start: 0 },
    cornerCircle: {
      ...centered,
      width: 26,
      height: 26,
      borderRadius: radius.full,
      backgroundColor: colors.scrim,
    },
  });
});
