import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { applyAlpha, radius, type ColorName } from '../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
}

/** A horizontal progress indicator. */
export function ProgressBar({
  label,
  fraction,
  color = 'action',
  height = 6,
}: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      $color={color}
    >
      <Fill $color={color} style={{ width: `${percent}%`, height }} />
    </Track>
  );
}

const Track = styled.View<{ $color: ColorName }>`
  overflow: hidden;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $color }) => applyAlpha(theme.colors[$color])};
`;

const Fill = styled.View<{ $color: ColorName }>`
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
