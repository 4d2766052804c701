import type { ComponentType, ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme';

export interface IconProps {
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export type Icon = ComponentType<IconProps>;

const FIXED_SIZE_STYLE = { flexShrink: 0 };

/** The 24-point grid and round-capped stroke that every icon shares. */
export function IconFrame({
  size = 22,
  color = 'text',
  isFilled = false,
  children,
}: IconProps & { children: ReactNode }): ReactElement {
  const stroke = useTheme().colors[color];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill={isFilled ? stroke : 'none'}
      stroke={stroke}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={FIXED_SIZE_STYLE}
    >
      {children}
    </Svg>
  );
}
