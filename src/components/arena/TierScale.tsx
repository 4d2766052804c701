import type { Tier } from '@traction/core/tiers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { space } from '../../theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { TierEmblem } from './TierEmblem';

interface TierCell {
  tier: Tier;
  value: string;
  isDimmed?: boolean;
}

interface Props {
  cells: TierCell[];
}

// Five columns have to fit the narrowest phone at every text size.
const MAX_FONT_SCALE = 1.15;

/** The five tiers side by side, each above a figure. */
export function TierScale({ cells }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row $align="flex-start" $justify="space-between">
      {cells.map(({ tier, value, isDimmed = false }) => (
        <Column key={tier} accessible $fill $align="center">
          <EmblemFrame $isDimmed={isDimmed}>
            <TierEmblem tier={tier} size={36} />
          </EmblemFrame>
          <Text
            variant="bodyStrong"
            color={isDimmed ? 'quiet' : 'text'}
            tabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {value}
          </Text>
          <Text
            variant="micro"
            color="quiet"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`common.tiers.${tier}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const EmblemFrame = styled.View<{ $isDimmed: boolean }>`
  margin-bottom: ${space.x1}px;
  opacity: ${({ $isDimmed }) => ($isDimmed ? 0.3 : 1)};
`;
