import { DAYS_PER_WEEK, getDayOfMonth, getMonthOfDay, listWeekDays, shiftDay } from './calendar';
import type { HistoryDigest } from './digest';

/** The weekly target of an athlete who follows no plan. */
export const DEFAULT_TARGET_DAY_COUNT = 1;

export interface WeeklyStreak {
  weekCount: number;
  /** Days trained in the current week. */
  dayCount: number;
}

function countTrainedDays(months: HistoryDigest['months'], dayInWeek: string): number {
  return listWeekDays(dayInWeek).filter(day =>
    months[getMonthOfDay(day)]?.trainedDays.includes(getDayOfMonth(day)),
  ).length;
}

/**
 * Counts the consecutive weeks, Monday to Sunday, with at least `targetDayCount` (1 or more)
 * trained days. The current week counts once it is complete, and never breaks the streak.
 */
export function computeWeeklyStreak(
  months: HistoryDigest['months'],
  targetDayCount: number,
  today: string,
): WeeklyStreak {
  const dayCount = countTrainedDays(months, today);
  let weekCount = dayCount >= targetDayCount ? 1 : 0;
  let day = shiftDay(today, -DAYS_PER_WEEK);
  while (countTrainedDays(months, day) >= targetDayCount) {
    weekCount++;
    day = shiftDay(day, -DAYS_PER_WEEK);
  }
  return { weekCount, dayCount };
}
