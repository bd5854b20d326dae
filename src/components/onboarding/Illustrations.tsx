import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../localization';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../shared/AppText';
import { Card, RowCard } from '../shared/Card';
import { DoorIllustration } from '../shared/DoorIllustration';
import { IconTile } from '../shared/IconTile';

export function AddressIllustration() {
  const styles = useStyles();
  const { onboarding } = useStrings();
  return (
    <Card style={[styles.card, styles.addressCard]}>
      <View style={styles.picture}>
        <DoorIllustration height={176} />
      </View>
      <Caption
        title={onboarding.sampleHome}
        detail={`${onboarding.sampleVilla} · ${onboarding.sampleNote}`}
      />
    </Card>
  );
}

export function PermissionIllustration() {
  const styles = useStyles();
  const { common, onboarding } = useStrings();
  const rows = [
    { label: common.appName, icon: 'key', color: 'primary' },
    {
      label: onboarding.allowFullAccess,
      icon: 'keypad',
      color: 'secondaryText',
    },
  ] as const;
  return (
    <RowCard>
      {rows.map(({ label, icon, color }) => (
        <View key={icon} style={styles.permission}>
          <IconTile name={icon} color={color} />
          <AppText allowFontScaling={false} style={styles.fill}>
            {label}
          </AppText>
          <View style={styles.switchTrack}>
            <View style={styles.switchThumb} />
          </View>
        </View>
      ))}
    </RowCard>
  );
}

export function ChatIllustration() {
  const styles = useStyles();
  const { sampleHome, sampleVilla, sampleOffice, sampleSuite } =
    useStrings().onboarding;
  const keys = [
    { title: sampleHome, detail: sampleVilla },
    { title: sampleOffice, detail: sampleSuite },
  ];
  return (
    <View style={styles.chat}>
      <Card style={[styles.card, styles.bubble]}>
        <View style={styles.picture}>
          <DoorIllustration height={110} />
        </View>
        <AppText allowFontScaling={false} variant="secondary">
          {sampleHome}: {sampleVilla}
        </AppText>
      </Card>
      <View style={styles.keyboard}>
        {keys.map(key => (
          <Card key={key.title} style={[styles.card, styles.fill]}>
            <IconTile name="location" />
            <Caption {...key} />
          </Card>
        ))}
      </View>
    </View>
  );
}

function Caption({ title, detail }: { title: string; detail: string }) {
  return (
    <View>
      <AppText allowFontScaling={false} variant="cardTitle">
        {title}
      </AppText>
      <AppText
        allowFontScaling={false}
        variant="secondary"
        color="secondaryText"
      >
        {detail}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md },
    addressCard: { marginHorizontal: spacing.lg },
    picture: { overflow: 'hidden', borderRadius: radius.control },
    fill: { flex: 1 },
    permission: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    switchTrack: {
      width: 50,
      padding: 2,
      alignItems: 'flex-end',
      borderRadius: radius.full,
      backgroundColor: colors.switchOn,
    },
    switchThumb: {
      width: 26,
      height: 26,
      borderRadius: radius.full,
      backgroundColor: colors.onButton,
    },
    chat: { gap: spacing.md },
    bubble: { alignSelf: 'flex-end', width: 190 },
    keyboard: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: spacing.sm,
      borderRadius: radius.card + spacing.xs,
      backgroundColor: colors.keyboard,
    },
  }),
);
