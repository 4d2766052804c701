import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { applyAlpha, type ColorName } from '../../../theme';

const SIZE = 208;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface Props {
  fraction: number;
  color: ColorName;
  children: ReactNode;
}

/** A ring that fills clockwise around its children. */
export function CircularProgress({ fraction, color, children }: Props): ReactElement {
  const stroke = useTheme().colors[color];
  return (
    <Container>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={applyAlpha(stroke)} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={stroke}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * Math.min(1, fraction), CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      {children}
    </Container>
  );
}

const Container = styled.View`
  width: ${SIZE}px;
  height: ${SIZE}px;
  align-self: center;
  align-items: center;
  justify-content: center;
`;
