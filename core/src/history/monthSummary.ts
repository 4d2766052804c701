import { z } from 'zod';
import type { Session } from '../api/sessions';
import { getDayOfMonth, getSessionDay } from './calendar';
import { computeTotals, getDurationSec } from './totals';

export const monthSummarySchema = z.object({
  sessionCount: z.number(),
  setCount: z.number(),
  totalReps: z.number(),
  totalHoldSec: z.number(),
  loadVolumeKg: z.number(),
  durationSec: z.number(),
  /** Days of the month, from 1. */
  trainedDays: z.array(z.number()),
});
export type MonthSummary = z.output<typeof monthSummarySchema>;

export const EMPTY_MONTH_SUMMARY: MonthSummary = {
  sessionCount: 0,
  setCount: 0,
  totalReps: 0,
  totalHoldSec: 0,
  loadVolumeKg: 0,
  durationSec: 0,
  trainedDays: [],
};

export function addToMonthSummary(summary: MonthSummary, session: Session): MonthSummary {
  const totals = computeTotals(session.sets);
  return {
    sessionCount: summary.sessionCount + 1,
    setCount: summary.setCount + totals.setCount,
    totalReps: summary.totalReps + totals.totalReps,
    totalHoldSec: summary.totalHoldSec + totals.totalHoldSec,
    loadVolumeKg: summary.loadVolumeKg + totals.loadVolumeKg,
    durationSec: summary.durationSec + getDurationSec(session),
    trainedDays: [...new Set([...summary.trainedDays, getDayOfMonth(getSessionDay(session))])],
  };
}
