import type { Place } from '@traction/core/api/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Stars } from '../Stars';
import { Text } from '../Text';

/** The average rating beside the share of each number of stars. The place must have a review. */
export function RatingSummary({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const rows = place.starCounts
    .map((reviewCount, index) => ({ stars: index + 1, reviewCount }))
    .reverse();

  return (
    <Card>
      <Row $gap={space.x6} $justify="center">
        <Column $align="center" $gap={space.x1}>
          <Text aria-hidden variant="display" tabular>
            {formatNumber(place.ratingAvg, 1)}
          </Text>
          <Stars rating={place.ratingAvg} />
          <Text variant="micro" color="quiet">
            {t('places.reviews.count', { count: place.ratingCount })}
          </Text>
        </Column>
        {rows.length > 0 && (
          <Column $fill $gap={space.x1}>
            {rows.map(({ stars, reviewCount }) => (
              <Row key={stars} $gap={space.x2}>
                <Text aria-hidden variant="micro" color="quiet" tabular>
                  {stars}
                </Text>
                <Column $fill>
                  <ProgressBar
                    label={t('places.reviews.stars', { count: stars })}
                    fraction={reviewCount / place.ratingCount}
                  />
                </Column>
              </Row>
            ))}
          </Column>
        )}
      </Row>
    </Card>
  );
}
