import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AddressIllustration,
  ChatIllustration,
  PermissionIllustration,
} from '../components/onboarding/Illustrations';
import { OnboardingPanel } from '../components/onboarding/OnboardingPanel';
import { Pager } from '../components/onboarding/Pager';
import { Button } from '../components/shared/Button';
import { Screen } from '../components/shared/Screen';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useSaveChange } from '../hooks/useSaveChange';
import { useStrings } from '../localization';
import { settingsChanged } from '../store/settingsSlice';
import { radius, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';

const PANELS = [
  { name: 'add', Illustration: AddressIllustration },
  { name: 'keyboard', Illustration: PermissionIllustration },
  { name: 'send', Illustration: ChatIllustration },
] as const;

export function OnboardingScreen() {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const { onboarding } = useStrings();
  const saveChange = useSaveChange();
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PANELS.length - 1;
  const panel = PANELS[pageIndex];
  useAnnouncement(panel && onboarding[`${panel.name}Title`]);

  function finishOnboarding() {
    saveChange(settingsChanged({ onboardingDone: true }));
  }

  return (
    <Screen>
      <View style={styles.header}>
        {!isLastPage && (
          <Button
            variant="plain"
            label={onboarding.skip}
            onPress={finishOnboarding}
          />
        )}
      </View>
      <Pager
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        pages={PANELS.map(({ name, Illustration }) => (
          <OnboardingPanel
            key={name}
            title={onboarding[`${name}Title`]}
            body={onboarding[`${name}Body`]}
          >
            <Illustration />
          </OnboardingPanel>
        ))}
      />
      <View style={[styles.footer, bottomPadding]}>
        <View
          accessible
          role="img"
          aria-label={onboarding.progress(pageIndex + 1, PANELS.length)}
          style={styles.dots}
        >
          {PANELS.map(({ name }, index) => (
            <View
              key={name}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
        <Button
          label={isLastPage ? onboarding.start : onboarding.next}
          onPress={
            isLastPage ? finishOnboarding : () => setPageIndex(pageIndex + 1)
          }
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: {
      minHeight: 52,
      alignItems: 'flex-end',
      paddingHorizontal: spacing.lg,
    },
    footer: {
      gap: spacing.xl,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.sm,
    },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
    dot: {
      width: 8,
      height: 8,
      borderRadius: radius.full,
      backgroundColor: colors.inactive,
    },
    currentDot: { width: 24, backgroundColor: colors.primary },
  }),
);
