import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActiveSubscription } from '../../components/pro/ActiveSubscription';
import { ProOffer } from '../../components/pro/ProOffer';
import { useUser } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { ScreenProps } from '../../navigation/types';

/** Sells Pro, and returns to the previous screen once it is active. Subscribers manage it here. */
export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { isPro } = useUser();
  const isFocused = useIsFocused();
  const [wasProOnOpen] = useState(isPro);
  const hasSubscribed = isPro && !wasProOnOpen;

  useEffect(() => {
    if (!hasSubscribed || !isFocused) return;
    haptics.trigger('success');
    showToast({ message: t('pro.welcome'), tone: 'success' });
    navigation.goBack();
  }, [hasSubscribed, isFocused, haptics, navigation, showToast, t]);

  return isPro && wasProOnOpen ? <ActiveSubscription /> : <ProOffer />;
}
