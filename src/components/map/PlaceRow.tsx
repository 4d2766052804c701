import type { PlaceSummary } from '@traction/core/api/map';
import { computeDistanceMeters } from '@traction/core/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { usePosition } from '../../context/PositionContext';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Card } from '../Card';
import { EQUIPMENT_ICONS, PLACE_TYPE_ICONS } from '../icons/placeIcons';
import { StarIcon } from '../icons/StarIcon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { PLACE_TYPE_COLORS } from './PlacePin';

interface Props {
  place: PlaceSummary;
  onPress(): void;
}

/** A place in a list: its name, distance from the device, rating and equipment. */
export function PlaceRow({ place, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber, formatPlaceName } = useFormatters();
  const { position } = usePosition();

  const name = formatPlaceName(place);
  const distance = position && formatDistance(computeDistanceMeters(position, place));
  // The name of an unnamed place already holds its town.
  const location = [distance, place.name && place.town].filter(Boolean).join(' · ');
  const rating = place.ratingCount > 0 ? formatNumber(place.ratingAvg, 1) : null;
  const isPending = place.status === 'pending';
  const equipmentLabel = place.equipment.map(item => t(`common.equipment.${item}`)).join(', ');

  return (
    <Card padding={space.x3} onPress={onPress}>
      <Row $gap={space.x3}>
        <IconTile
          icon={PLACE_TYPE_ICONS[place.type]}
          color={PLACE_TYPE_COLORS[place.type]}
          size={44}
        />
        <Column $fill $gap={space.x1}>
          <Row $gap={space.x2} $align="flex-start">
            <Text variant="bodyStrong" numberOfLines={3} fill>
              {name}
            </Text>
            {rating !== null && (
              <Row role="img" aria-label={t('common.rating', { rating })} $gap={space.x1}>
                <StarIcon size={13} color="action" isFilled />
                <Text variant="bodyStrong" tabular>
                  {rating}
                </Text>
              </Row>
            )}
          </Row>
          <Details $wrap $justify="space-between">
            {location !== '' && (
              <Text variant="caption" color="quiet" tabular>
                {location}
              </Text>
            )}
            {isPending && <Tag label={t('map.pending')} color="notice" />}
            {place.equipment.length > 0 && (
              <Row role="img" aria-label={equipmentLabel} $gap={space.x2}>
                {place.equipment.map(item => {
                  const EquipmentIcon = EQUIPMENT_ICONS[item];
                  return <EquipmentIcon key={item} size={16} color="quiet" />;
                })}
              </Row>
            )}
          </Details>
        </Column>
      </Row>
    </Card>
  );
}

const Details = styled(Row)`
  row-gap: ${space.x1}px;
  column-gap: ${space.x2}px;
`;
