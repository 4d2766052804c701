import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubscriptionStore } from '../../api/billing';
import { useUser } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../i18n/format';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ScrollScreen } from '../Screen';
import { BenefitsCard } from './BenefitsCard';
import { PaywallLegalLinks } from './PaywallLegalLinks';

/** The Paywall as a subscriber sees it. */
export function ActiveSubscription(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { billing } = useServices();
  const { proExpiresAt } = useUser();
  const { showToast } = useToast();
  const store = useSubscriptionStore() ?? billing.store;
  const isBilledOnThisPhone = store === billing.store;

  function openSubscriptionSettings(): void {
    billing
      .openSubscriptionSettings()
      .catch(() => showToast({ message: t('pro.storeError'), tone: 'error' }));
  }

  return (
    <ScrollScreen
      title={t('pro.title')}
      footer={
        isBilledOnThisPhone && (
          <Button label={t('pro.manage')} variant="secondary" onPress={openSubscriptionSettings} />
        )
      }
    >
      <BenefitsCard
        headline={t('pro.activeHeadline')}
        status={proExpiresAt ? t('pro.activeUntil', { date: formatDate(proExpiresAt) }) : undefined}
      />
      {!isBilledOnThisPhone && (
        <Banner
          color="data"
          message={t('pro.managedElsewhere', { store: t(`pro.stores.${store}`) })}
        />
      )}
      <PaywallLegalLinks />
    </ScrollScreen>
  );
}
