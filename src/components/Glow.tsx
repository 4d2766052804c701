import { useId, type ReactElement } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme';

interface Props {
  color?: ColorName;
  size?: number;
  opacity?: number;
}

/** A radial glow in the top left corner of its parent. */
export function Glow({ color = 'action', size = 300, opacity = 0.13 }: Props): ReactElement {
  const stopColor = useTheme().colors[color];
  const gradientId = useId();
  return (
    <Corner aria-hidden>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId} cx={0} cy={0} r={size} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={stopColor} stopOpacity={opacity} />
            <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={size} height={size} fill={`url(#${gradientId})`} />
      </Svg>
    </Corner>
  );
}

const Corner = styled.View`
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
`;
