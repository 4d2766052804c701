import type { Plan, PlanItem } from '@traction/core/api/training';
import { estimateDaySec, getNextDayIndex } from '@traction/core/workout/planDays';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../context/HistoryContext';
import { useFormatters } from '../../../i18n/format';

interface PlanDays {
  nextDayIndex: number;
  /** `summary` gives the exercise count and the estimated duration. */
  getDay(dayIndex: number): { name: string; summary: string; items: PlanItem[] };
}

export function usePlanDays(plan: Plan): PlanDays {
  const { t } = useTranslation();
  const { localizeText, formatDuration } = useFormatters();
  const { getLastPlanSession } = useHistory();
  return {
    nextDayIndex: getNextDayIndex(plan, getLastPlanSession(plan.id)?.planDayIndex),
    getDay(dayIndex) {
      const items = plan.days[dayIndex] ?? [];
      const estimate = t('training.plans.estimate', {
        duration: formatDuration(estimateDaySec(items)),
      });
      return {
        items,
        name: localizeText(plan.dayNames[dayIndex] ?? plan.name),
        summary: `${t('training.exerciseCount', { count: items.length })} · ${estimate}`,
      };
    },
  };
}
