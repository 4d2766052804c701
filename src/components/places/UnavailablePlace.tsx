import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { EmptyState } from '../EmptyState';
import { MapIcon } from '../icons/MapIcon';

/** Replaces a place that the server refuses to show, which a retry cannot change. */
export function UnavailablePlace(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openMap(): void {
    navigation.navigate(
      'Tabs',
      { screen: 'MapTab', params: { screen: 'Map', pop: true } },
      { pop: true },
    );
  }

  return (
    <EmptyState
      icon={MapIcon}
      title={t('places.unavailable.title')}
      message={t('places.unavailable.message')}
      action={{ label: t('places.openMap'), onPress: openMap }}
    />
  );
}
