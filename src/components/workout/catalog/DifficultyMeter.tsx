import { MAX_DIFFICULTY } from '@traction/core/catalog/movement';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { applyAlpha, type ColorName } from '../../../theme';
import { Row } from '../../Layout';

const BAR_HEIGHTS = [6, 9, 12, 15, 18];

interface Props {
  difficulty: number;
  color: ColorName;
}

/** Five rising bars, filled up to the difficulty. */
export function DifficultyMeter({ difficulty, color }: Props): ReactElement {
  const filledCount = Math.ceil((difficulty * BAR_HEIGHTS.length) / MAX_DIFFICULTY);
  return (
    <Row aria-hidden $gap={2} $align="flex-end">
      {BAR_HEIGHTS.map((height, index) => (
        <Bar key={height} $height={height} $color={color} $isFilled={index < filledCount} />
      ))}
    </Row>
  );
}

const Bar = styled.View<{ $height: number; $color: ColorName; $isFilled: boolean }>`
  width: 4px;
  height: ${({ $height }) => $height}px;
  border-radius: 2px;
  background-color: ${({ theme: { colors }, $color, $isFilled }) => ($isFilled ? colors[$color] : applyAlpha(colors.quiet, 0.25))};
`;
