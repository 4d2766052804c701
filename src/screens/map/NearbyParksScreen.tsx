import { NEAREST_RADIUS_METERS } from '@traction/core/api/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearestPlaces } from '../../api/map';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { LocateIcon } from '../../components/icons/LocateIcon';
import { MapIcon } from '../../components/icons/MapIcon';
import { EQUIPMENT_ICONS } from '../../components/icons/placeIcons';
import { Column, Row } from '../../components/Layout';
import { List } from '../../components/List';
import { PlaceRow } from '../../components/map/PlaceRow';
import { useLocateDevice } from '../../components/map/useLocateDevice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Tag } from '../../components/Tag';
import { usePosition } from '../../context/PositionContext';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

/** The nearest parks that have all the equipment of a plan day or a skill. */
export function NearbyParksScreen({ navigation, route }: ScreenProps<'NearbyParks'>): ReactElement {
  const { equipment, title } = route.params;
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { center, position } = usePosition();
  const { locateDevice } = useLocateDevice();
  const query = useNearestPlaces(center, { equipment, type: 'park' });

  const header = (
    <Column $gap={space.x2}>
      {!position && (
        <Banner
          icon={LocateIcon}
          message={t('map.nearbyParks.approximate')}
          action={{ label: t('map.nearbyParks.useLocation'), onPress: locateDevice }}
        />
      )}
      {equipment.length > 0 && (
        <>
          <SectionLabel title={t('map.nearbyParks.needs')} />
          <Row $gap={space.x2} $wrap>
            {equipment.map(item => (
              <Tag key={item} label={t(`common.equipment.${item}`)} icon={EQUIPMENT_ICONS[item]} />
            ))}
          </Row>
        </>
      )}
      <SectionLabel title={t('map.nearbyParks.parks')} count={query.data?.length} />
    </Column>
  );

  const emptyState = (
    <EmptyState
      icon={MapIcon}
      title={t('map.nearbyParks.emptyTitle')}
      message={t('map.nearbyParks.emptyMessage', {
        distance: formatDistance(NEAREST_RADIUS_METERS),
      })}
      action={{ label: t('map.addPlace'), onPress: () => navigation.navigate('AddPlace') }}
    />
  );

  return (
    <Screen eyebrow={t('map.nearbyParks.title')} title={title}>
      <List
        data={query.data}
        gap={space.x2}
        renderItem={({ item }) => (
          <PlaceRow
            place={item}
            onPress={() => navigation.navigate('Place', { placeId: item.id })}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      />
    </Screen>
  );
}
