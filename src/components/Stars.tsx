import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/format';
import { StarIcon } from './icons/StarIcon';
import { Row } from './Layout';

export const STAR_VALUES = [1, 2, 3, 4, 5];

interface Props {
  rating: number;
  size?: number;
}

/** A read-only rating. It uses the action color because gold is reserved for records. */
export function Stars({ rating, size = 14 }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('common.rating', { rating: formatNumber(rating, 1) })}
      $gap={2}
    >
      {STAR_VALUES.map(value => {
        const isFilled = value <= Math.round(rating);
        return (
          <StarIcon
            key={value}
            size={size}
            color={isFilled ? 'action' : 'quiet'}
            isFilled={isFilled}
          />
        );
      })}
    </Row>
  );
}
