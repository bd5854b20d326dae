import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoorCards } from '../components/paywall/DoorCards';
import { LegalFooter } from '../components/paywall/LegalFooter';
import { PlanPicker } from '../components/paywall/PlanPicker';
import { PlanPlaceholder } from '../components/paywall/PlanPlaceholder';
import { AppText } from '../components/shared/AppText';
import { Banner } from '../components/shared/Banner';
import { Button } from '../components/shared/Button';
import { Screen } from '../components/shared/Screen';
import { ScrollContent } from '../components/shared/ScrollContent';
import type { ProductId } from '../domain/models';
import { announceText } from '../hooks/useAnnouncement';
import { usePlans } from '../hooks/usePlans';
import { usePurchase } from '../hooks/usePurchase';
import { useAppSelector } from '../hooks/useStore';
import { useStrings } from '../localization';
import type { ScreenProps } from '../navigation/routes';
import { selectIsPro } from '../store/selectors';
import { spacing } from '../styles/metrics';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { common, paywall } = useStrings();
  const { plans, loadPlans } = usePlans();
  const { notice, isPurchasing, isRestoring, purchasePlan, restorePurchases } =
    usePurchase();
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');
  const plan =
    plans?.find(({ productId }) => productId === selectedId) ?? plans?.[0];

  // A purchase, a restore and a later approval all end here.
  const isPro = useAppSelector(selectIsPro);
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

  const footer = (
    <>
      {notice && (
        <Banner
          icon={notice === 'pending' ? 'time' : 'alert-circle'}
          {...paywall.notices[notice]}
        />
      )}
      {plans?.length === 0 ? (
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
    </>
  );

  return (
    <Screen>
      <ScrollContent footer={footer}>
        <DoorCards />
        <View style={styles.heading}>
          <AppText role="heading" variant="title" isCentered>
            {paywall.title}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {paywall.body}
          </AppText>
        </View>
        {plans && plan ? (
          <PlanPicker
            plans={plans}
            selectedId={plan.productId}
            isDisabled={isPurchasing}
            onSelect={setSelectedId}
          />
        ) : (
          <PlanPlaceholder isLoading={plans === null} />
        )}
        {plan && !notice && (
          <AppText variant="secondary" color="secondaryText" isCentered>
            {paywall.reassurance}
          </AppText>
        )}
        <LegalFooter plan={plan} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
