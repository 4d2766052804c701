import type { Place } from '@traction/core/api/places';
import { computeDistanceMeters } from '@traction/core/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../context/PositionContext';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { CheckIcon } from '../icons/CheckIcon';
import { Column, Row } from '../Layout';
import { Stars } from '../Stars';
import { Tag } from '../Tag';
import { Text } from '../Text';

/** A place's name, rating, distance and address. */
export function PlaceHeading({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber, formatPlaceName } = useFormatters();
  const { position } = usePosition();
  const distance = position && formatDistance(computeDistanceMeters(position, place));
  const location = [distance, place.address].filter(Boolean).join(' · ');
  const isRated = place.ratingCount > 0;

  return (
    <Column $gap={space.x1}>
      <Text role="heading" variant="headline">
        {formatPlaceName(place)}
      </Text>
      <Row $wrap $gap={space.x2}>
        {isRated && (
          <Text aria-hidden variant="bodyStrong" tabular>
            {formatNumber(place.ratingAvg, 1)}
          </Text>
        )}
        {isRated && <Stars rating={place.ratingAvg} />}
        <Text variant="caption" color="quiet">
          {isRated
            ? t('places.reviews.count', { count: place.ratingCount })
            : t('places.reviews.none')}
        </Text>
        {place.isVerified && <Tag icon={CheckIcon} color="action" label={t('places.verified')} />}
      </Row>
      {location !== '' && (
        <Text variant="caption" color="quiet" selectable>
          {location}
        </Text>
      )}
    </Column>
  );
}
