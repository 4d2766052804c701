import { SECOND_MS } from '@traction/core/duration';
import { useEffect, useReducer } from 'react';

/**
 * Returns the current time, and re-renders on each whole second before or after `anchorMs`. Use it
 * in the smallest component that shows the time.
 */
export function useClock(anchorMs: number): number {
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const offsetMs = Date.now() - anchorMs;
    const nextTickOffsetMs = (Math.floor(offsetMs / SECOND_MS) + 1) * SECOND_MS;
    const timeout = setTimeout(countTick, nextTickOffsetMs - offsetMs);
    return () => clearTimeout(timeout);
  }, [anchorMs, tickCount]);
  return Date.now();
}
