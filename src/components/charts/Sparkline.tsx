import { Circle } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme';
import { ChartCanvas } from './ChartCanvas';
import { Polyline } from './Polyline';
import { plotValues } from './scale';

const HEIGHT = 36;
const DOT_RADIUS = 4;

interface Props {
  /** Oldest first. */
  values: number[];
  color: ColorName;
}

/** A small line with a dot on its last value. */
export function Sparkline({ values, color }: Props): ReactElement {
  const lineColor = useTheme().colors[color];

  function drawLine(width: number): ReactElement {
    const points = plotValues(values, width, DOT_RADIUS, HEIGHT - DOT_RADIUS);
    return (
      <>
        <Polyline points={points} color={lineColor} />
        <Circle c={points.at(-1)} r={DOT_RADIUS} color={lineColor} />
      </>
    );
  }

  return <ChartCanvas height={HEIGHT}>{drawLine}</ChartCanvas>;
}
