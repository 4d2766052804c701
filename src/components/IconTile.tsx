import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { applyAlpha, type ColorName } from '../theme';
import type { Icon } from './icons/IconFrame';

interface Props {
  icon: Icon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon on a tinted rounded square. */
export function IconTile({ icon: TileIcon, color = 'action', size = 40 }: Props): ReactElement {
  return (
    <Tile $color={color} $size={size}>
      <TileIcon size={Math.round(size * 0.52)} color={color} />
    </Tile>
  );
}

const Tile = styled.View<{ $color: ColorName; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => Math.round($size * 0.3)}px;
  background-color: ${({ theme, $color }) => applyAlpha(theme.colors[$color])};
`;
