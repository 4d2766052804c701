import { Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { ChartPoint } from './scale';

interface Props {
  points: ChartPoint[];
  color: string;
}

/** A round-jointed line through `points`, for a Skia canvas. */
export function Polyline({ points, color }: Props): ReactElement | null {
  if (points.length < 2) return null;
  const path = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return (
    <Path
      path={path}
      color={color}
      style="stroke"
      strokeWidth={2.5}
      strokeCap="round"
      strokeJoin="round"
    />
  );
}
