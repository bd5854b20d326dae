import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DoorCards } from '../components/paywall/DoorCards';
import { LegalFooter } from '../components/paywall/LegalFooter';
import { PlanPicker } from '../components/paywall/PlanPicker';
import { AppText } from '../components/shared/AppText';
import { Banner } from '../components/shared/Banner';
import { Button } from '../components/shared/Button';
import { Card } from '../components/shared/Card';
import { Screen } from '../components/shared/Screen';
import { ScrollContent } from '../components/shared/ScrollContent';
import type { ProductId } from '../domain/models';
import { announceText } from '../hooks/useAnnouncement';
import { usePlans } from '../hooks/usePlans';
import { usePurchase } from '../hooks/usePurchase';
import { useAppSelector } from '../hooks/useStore';
import { useStrings } from '../localization';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../styles/metrics';
import { useColors } from '../styles/theme';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const colors = useColors();
  const { common, paywall } = useStrings();
  const { plans, loadPlans } = usePlans();
  const { notice, isPurchasing, isRestoring, purchasePlan, restorePurchases } =
    usePurchase();
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');
  const plan =
    plans?.find(({ productId }) => productId === selectedId) ?? plans?.[0];

  // A purchase, a restore and a later approval all end here.
  const isPro = useAppSelector(state => state.entitlement.isPro);
  const isFocused = useIsFocused();
  const handleActivation = useEffectEvent(() => {
    announceText(paywall.activated);
    if (route.params.onSuccess === 'openEditor') {
      navigation.replace('AddressEditor', {});
    } else {
      navigation.goBack();
    }
  });
  useEffect(() => {
    if (isPro && isFocused) {
      handleActivation();
    }
  }, [isFocused, isPro]);

  const isUnavailable = plans?.length === 0;
  return (
    <Screen>
      <ScrollContent>
        <DoorCards />
        <View style={styles.heading}>
          <AppText role="heading" variant="title" isCentered>
            {paywall.title}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {paywall.body}
          </AppText>
        </View>
        {plans === null && (
          <Card style={styles.loading}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <AppText color="secondaryText">{paywall.loading}</AppText>
          </Card>
        )}
        {isUnavailable && <Banner {...paywall.notices.plansUnavailable} />}
        {plans && plan && (
          <PlanPicker
            plans={plans}
            selectedId={plan.productId}
            isDisabled={isPurchasing}
            onSelect={setSelectedId}
          />
        )}
        {notice ? (
          <Banner
            icon={notice === 'pending' ? 'time' : 'alert-circle'}
            {...paywall.notices[notice]}
          />
        ) : (
          <AppText variant="secondary" color="secondaryText" isCentered>
            {paywall.reassurance}
          </AppText>
        )}
        <View style={styles.actions}>
          {isUnavailable ? (
            <Button label={common.tryAgain} onPress={loadPlans} />
          ) : (
            <Button
              label={paywall.subscribe}
              isBusy={isPurchasing}
              isDisabled={!plan || isRestoring}
              onPress={() => plan && purchasePlan(plan.productId)}
            />
          )}
          <View style={styles.secondaryActions}>
            <Button
              variant="plain"
              label={paywall.restore}
              isBusy={isRestoring}
              isDisabled={isPurchasing}
              onPress={restorePurchases}
            />
            <Button
              variant="plain"
              label={paywall.notNow}
              onPress={() => navigation.goBack()}
            />
          </View>
          <LegalFooter plan={plan} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  loading: {
    minHeight: 156,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
