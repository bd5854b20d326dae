import { StyleSheet, View } from 'react-native';
import type { ProductId } from '../../domain/models';
import { getYearlySavingPercent } from '../../domain/subscription';
import { useStrings } from '../../localization';
import type { Plan } from '../../services/billing';
import { cardShadow, radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

interface PlanPickerProps {
  plans: Plan[];
  selectedId: ProductId;
  isDisabled: boolean;
  onSelect(productId: ProductId): void;
}

export function PlanPicker({
  plans,
  selectedId,
  isDisabled,
  onSelect,
}: PlanPickerProps) {
  const styles = useStyles();
  const { paywall, plans: planStrings } = useStrings();
  const yearly = plans.find(plan => plan.productId === 'yearly');
  const monthly = plans.find(plan => plan.productId === 'monthly');
  const savingPercent =
    yearly && monthly ? getYearlySavingPercent(monthly.price, yearly.price) : 0;

  function renderPlan({ productId, displayPrice, displayMonthlyPrice }: Plan) {
    const isSelected = productId === selectedId;
    const isYearly = productId === 'yearly';
    const name = planStrings.names[productId];
    const period = paywall.periods[productId];
    const saving =
      isYearly && savingPercent > 0 && paywall.saving(savingPercent);
    return (
      <Touchable
        role="radio"
        aria-label={[name, displayPrice, period, saving]
          .filter(Boolean)
          .join(' ')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(productId)}
        style={[styles.plan, isSelected && styles.selected]}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'secondaryText'}
          size={26}
        />
        <View style={styles.details}>
          <View style={styles.description}>
            <View style={styles.line}>
              <AppText variant="cardTitle">{name}</AppText>
              {saving && (
                <View>
                  <Badge tone="success" label={saving} />
                </View>
              )}
            </View>
            {isYearly && (
              <AppText variant="secondary" color="secondaryText">
                {paywall.monthlyPrice(displayMonthlyPrice)}
              </AppText>
            )}
          </View>
          <View style={styles.line}>
            <AppText hasOwnDirection variant="cardTitle">
              {displayPrice}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {period}
            </AppText>
          </View>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={paywall.planGroup} style={styles.group}>
      {yearly && renderPlan(yearly)}
      {monthly && renderPlan(monthly)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => {
  const wrappingRow = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  } as const;
  return StyleSheet.create({
    group: { gap: spacing.md },
    plan: {
      ...cardShadow,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 72,
      padding: spacing.md,
      borderRadius: radius.card,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.primary },
    details: { ...wrappingRow, flex: 1, justifyContent: 'space-between' },
    description: { flexShrink: 1, gap: 2 },
    line: { ...wrappingRow, flexShrink: 1 },
  });
});
