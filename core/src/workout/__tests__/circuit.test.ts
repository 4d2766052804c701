import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildEntry, buildWorkout, START_MS } from '../../../../test/support/liveWorkouts';
import {
  CIRCUIT_LEAD_IN_SEC,
  EMOM_TIMING,
  getCircuitDurationSec,
  startCircuit,
  toggleCircuitPause,
} from '../circuit';
import { countSets } from '../liveWorkout';
import { logSet } from '../sets';
import { advanceTimer, cancelTimer, getTimerEndMs, listTimerCues } from '../timers';

const INTERVALS = { roundCount: 2, workSec: 30, restSec: 15 };

function buildCircuit(timing) {
  return startCircuit(buildWorkout([]), [buildEntry('dip'), buildEntry('squat')], timing, START_MS);
}

/** Converts seconds after the lead-in to a wall-clock time. */
function toClockMs(circuitSec) {
  return START_MS + (CIRCUIT_LEAD_IN_SEC + circuitSec) * 1000;
}

describe('circuit', () => {
  const circuit = buildCircuit(INTERVALS);

  it.each([
    [29, 0],
    [30, 1],
    [74, 1],
    [75, 2],
    [165, 4],
  ])('at %d s has logged %d sets', (circuitSec, expectedCount) => {
    expect(countSets(advanceTimer(circuit, toClockMs(circuitSec)))).toBe(expectedCount);
  });

  it('logs one EMOM set a minute', () => {
    expect(
      countSets(advanceTimer(buildCircuit({ ...EMOM_TIMING, roundCount: 5 }), toClockMs(185))),
    ).toBe(3);
  });

  it('opens the next exercise during the rest', () => {
    expect(advanceTimer(circuit, toClockMs(35)).openEntryId).toBe('squat');
  });

  it('ends after its announced duration', () => {
    expect(getTimerEndMs(circuit.timer)).toBe(toClockMs(getCircuitDurationSec(INTERVALS, 2)));
  });

  it('logs nothing while paused', () => {
    expect(
      countSets(advanceTimer(toggleCircuitPause(circuit, toClockMs(10)), toClockMs(500))),
    ).toBe(0);
  });

  it('has no cues while paused', () => {
    expect(listTimerCues(toggleCircuitPause(circuit, toClockMs(10)).timer)).toEqual([]);
  });

  it('ends later by the length of a pause', () => {
    const resumedCircuit = toggleCircuitPause(
      toggleCircuitPause(circuit, toClockMs(10)),
      toClockMs(70),
    );
    expect(getTimerEndMs(resumedCircuit.timer) - getTimerEndMs(circuit.timer)).toBe(60_000);
  });

  it('does not log an interval again after the athlete logged it', () => {
    const loggedCircuit = logSet(circuit, 'dip', { setId: 'set', nowMs: toClockMs(20) });
    expect(countSets(advanceTimer(loggedCircuit, toClockMs(30)))).toBe(1);
  });

  it('keeps only the ended intervals when stopped', () => {
    expect(countSets(cancelTimer(circuit, toClockMs(60)))).toBe(1);
  });

  it('logs the same sets however often the app is suspended', () => {
    const endMs = toClockMs(200);
    fc.assert(
      fc.property(fc.array(fc.integer({ min: START_MS, max: endMs })), wakeTimes => {
        const result = [...wakeTimes, endMs]
          .sort((a, b) => a - b)
          .reduce((workout, nowMs) => advanceTimer(workout, nowMs), circuit);
        expect(result).toEqual(advanceTimer(circuit, endMs));
      }),
    );
  });
});
