export interface ChartPoint {
  x: number;
  y: number;
}

/** Centers each value in an equal column, with the highest at `top` and the lowest at `bottom`. */
export function plotValues(
  values: number[],
  width: number,
  top: number,
  bottom: number,
): ChartPoint[] {
  const minValue = Math.min(...values);
  const range = Math.max(...values) - minValue;
  return values.map((value, index) => ({
    x: ((index + 0.5) * width) / values.length,
    y: bottom - (range === 0 ? 0.5 : (value - minValue) / range) * (bottom - top),
  }));
}
