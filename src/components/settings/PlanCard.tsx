import { useNavigation } from '@react-navigation/native';
import type { Entitlement } from '../../domain/models';
import { getPlanStatus } from '../../domain/subscription';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocale } from '../../localization';
import type { Locale } from '../../localization/createLocale';
import type { AppNavigation } from '../../navigation/routes';
import { selectEntitlement } from '../../store/selectors';
import { refreshEntitlement } from '../../store/statusThunks';
import { RowCard } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ActionRow, InfoRow } from '../shared/Row';

const STATUS_ICONS = {
  free: { name: 'key', color: 'primary' },
  active: { name: 'star', color: 'primary' },
  expired: { name: 'time-outline', color: 'orange' },
} as const;

export function PlanCard() {
  const navigation = useNavigation<AppNavigation>();
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { showOpenError } = useDialogs();
  const entitlement = useAppSelector(selectEntitlement);
  const status = getPlanStatus(entitlement);
  const { settings } = locale.strings;

  async function manageSubscription() {
    await billing.openManagement().catch(showOpenError);
    await dispatch(refreshEntitlement());
  }

  return (
    <RowCard>
      <InfoRow
        leading={<IconTile {...STATUS_ICONS[status]} size={44} />}
        {...describePlan(entitlement, locale)}
      />
      {status !== 'active' && (
        <ActionRow
          icon="star-outline"
          label={settings.upgrade}
          onPress={() =>
            navigation.navigate('Paywall', { onSuccess: 'goBack' })
          }
        />
      )}
      <ActionRow
        icon="card-outline"
        iconColor="violet"
        label={settings.manageSubscription}
        onPress={manageSubscription}
      />
    </RowCard>
  );
}

function describePlan(
  entitlement: Entitlement,
  { strings: { plans, settings }, formatDate }: Locale,
): { title: string; body: string } {
  const { productId, expiresAt, checkedAt } = entitlement;
  switch (getPlanStatus(entitlement)) {
    case 'free':
      return { title: settings.freePlan, body: settings.freePlanBody };
    case 'expired':
      return { title: settings.expired, body: settings.expiredBody };
    case 'active': {
      const plan = productId ? plans.names[productId] : plans.proName;
      // In a grace period the date has already passed, so it is left out.
      const body =
        expiresAt && Date.parse(expiresAt) > Date.parse(checkedAt)
          ? settings.activeUntil(plan, formatDate(expiresAt))
          : settings.active(plan);
      return { title: plans.proName, body };
    }
  }
}
