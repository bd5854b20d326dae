import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  body: string;
  icon?: IconName;
  /** Makes the whole banner a button. */
  onPress?(): void;
}

export function Banner({
  title,
  body,
  icon = 'alert-circle',
  onPress,
}: BannerProps) {
  const styles = useStyles();
  useAnnouncement(title);
  const content = (
    <>
      <Icon name={icon} size={24} color="warning" />
      <View style={styles.text}>
        <AppText variant="label" color="warning">
          {title}
        </AppText>
        <AppText variant="caption" color="warning">
          {body}
        </AppText>
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={`${title}. ${body}`}
      onPress={onPress}
      style={styles.banner}
    >
      {content}
      <Icon name="chevron-forward" size={16} color="warning" />
    </Touchable>
  ) : (
    <View accessible role="alert" style={styles.banner}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.warningBackground,
    },
    text: { flex: 1, gap: 2 },
  }),
);
