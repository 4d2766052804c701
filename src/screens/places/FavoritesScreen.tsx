import { favoriteRoutes } from '@traction/core/api/favorites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { EmptyState } from '../../components/EmptyState';
import { HeartIcon } from '../../components/icons/HeartIcon';
import { PagedList } from '../../components/List';
import { PlaceRow } from '../../components/map/PlaceRow';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

/** The athlete's favorite places. */
export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiList(favoriteRoutes.listFavorites, { query: {} }, { persistence: 'pinned' });
  const openMap = () =>
    navigation.popTo('Tabs', { screen: 'MapTab', params: { screen: 'Map', pop: true } });

  return (
    <Screen title={t('places.favorites.title')}>
      <PagedList
        query={query}
        gap={space.x2}
        getKey={place => place.id}
        renderItem={place => (
          <PlaceRow place={place} onPress={() => navigation.push('Place', { placeId: place.id })} />
        )}
        empty={
          <EmptyState
            icon={HeartIcon}
            title={t('places.favorites.emptyTitle')}
            message={t('places.favorites.emptyMessage')}
            action={{ label: t('places.openMap'), onPress: openMap }}
          />
        }
      />
    </Screen>
  );
}
