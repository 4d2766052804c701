import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { space } from '../../theme';
import { StarIcon } from '../icons/StarIcon';
import { Row } from '../Layout';
import { STAR_VALUES } from '../Stars';
import { Touchable } from '../Touchable';

interface Props {
  /** 0 when no rating is chosen. */
  value: number;
  onChange(stars: number): void;
}

/** Picks a rating from 1 to 5 stars. */
export function StarInput({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      role="radiogroup"
      aria-label={t('places.reviews.rating')}
      $justify="center"
      $gap={space.x1}
    >
      {STAR_VALUES.map(stars => (
        <Star
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={t('places.reviews.stars', { count: stars })}
          onPress={() => onChange(stars)}
        >
          <StarIcon
            size={34}
            color={stars <= value ? 'action' : 'quiet'}
            isFilled={stars <= value}
          />
        </Star>
      ))}
    </Row>
  );
}

const Star = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;
