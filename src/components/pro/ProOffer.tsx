import { PRO_PLAN_IDS, type ProPlanId } from '@traction/core/api/billing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProPlans } from '../../api/billing';
import { useUser } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ClockIcon } from '../icons/ClockIcon';
import { ShieldIcon } from '../icons/ShieldIcon';
import { WarningIcon } from '../icons/WarningIcon';
import { ScrollScreen } from '../Screen';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { BenefitsCard } from './BenefitsCard';
import { PaywallLegalLinks } from './PaywallLegalLinks';
import { formatPlanPrice, PlanChoices } from './PlanChoices';
import { useCheckout } from './useCheckout';

/** The Paywall as an athlete without Pro sees it. */
export function ProOffer(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { billing } = useServices();
  const { proExpiresAt } = useUser();
  const navigation = useStackNavigation();
  const plansQuery = useProPlans();
  const { state, purchasePlan, restorePurchases, retryVerification } = useCheckout();
  const [preferredPlanId, setPreferredPlanId] = useState<ProPlanId>(PRO_PLAN_IDS.yearly);
  const plans = plansQuery.data;
  const selectedPlan = plans?.find(plan => plan.id === preferredPlanId) ?? plans?.[0];

  if (state === 'pending' || state === 'unverified') {
    return (
      <ScrollScreen
        title={t('pro.title')}
        footer={
          state === 'pending' ? (
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          ) : (
            <Button label={t('common.retry')} onPress={retryVerification} />
          )
        }
      >
        <EmptyState
          icon={state === 'pending' ? ClockIcon : ShieldIcon}
          title={t(`pro.${state}.title`)}
          message={t(`pro.${state}.message`)}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title={t('pro.title')}
      footer={
        <Button
          label={
            selectedPlan
              ? t('pro.subscribeFor', { price: formatPlanPrice(selectedPlan, t) })
              : t('pro.subscribe')
          }
          isLoading={state === 'purchasing'}
          disabled={!selectedPlan || state !== 'idle'}
          onPress={() => selectedPlan && purchasePlan(selectedPlan.id)}
        />
      }
    >
      {proExpiresAt ? (
        <Banner color="data" message={t('pro.lapsed', { date: formatDate(proExpiresAt) })} />
      ) : null}
      <BenefitsCard headline={t('pro.headline')} />
      {plans && (
        <PlanChoices
          plans={plans}
          selectedPlanId={selectedPlan?.id}
          onSelect={setPreferredPlanId}
        />
      )}
      {plansQuery.isPending && <Skeleton heights={[70, 70]} />}
      {plansQuery.isLoadingError && (
        <Banner
          icon={WarningIcon}
          title={t('pro.plansUnavailable.title')}
          message={t('pro.plansUnavailable.message')}
          action={{ label: t('common.retry'), onPress: () => void plansQuery.refetch() }}
        />
      )}
      <Button
        label={t('pro.restore')}
        variant="plain"
        isCompact
        isLoading={state === 'restoring'}
        disabled={state !== 'idle'}
        onPress={restorePurchases}
      />
      <Text variant="caption" color="quiet" align="center">
        {t('pro.renewalTerms', { store: t(`pro.stores.${billing.store}`) })}
      </Text>
      <PaywallLegalLinks />
    </ScrollScreen>
  );
}
