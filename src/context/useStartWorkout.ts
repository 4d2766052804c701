import type { Session } from '@traction/core/api/sessions';
import type { Plan, PlanItem } from '@traction/core/api/training';
import type { Equipment } from '@traction/core/equipment';
import {
  createGuidedEntry,
  createTargetEntry,
  createWorkout,
  type PrefillSource,
  type WorkoutDetails,
} from '@traction/core/workout/createWorkout';
import type { WorkoutEntry } from '@traction/core/workout/liveWorkout';
import { toPlanDay } from '@traction/core/workout/planDays';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/format';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { createId } from '../utils/createId';
import { useHistory } from './HistoryContext';
import { useToast } from './ToastContext';
import { useTraining } from './TrainingContext';
import { useWorkoutStore } from './WorkoutContext';

interface FittedDay {
  items: PlanItem[];
  placeId: string;
  equipment: Equipment[];
}

interface StartWorkout {
  startQuickWorkout(): void;
  startPlanDay(plan: Plan, dayIndex: number, fittedDay?: FittedDay): void;
  repeatSession(session: Pick<Session, 'sets' | 'title'>): void;
}

export function usePrefillSource(): PrefillSource {
  const { getSavedLoadKg } = useTraining();
  const { getRecentSets } = useHistory();
  return { getSavedLoadKg, getRecentSets };
}

/**
 * Each function starts a workout and opens it, or opens the one that is already live. With
 * `replacesScreen`, the live workout replaces the calling screen, which must cover the tabs.
 */
export function useStartWorkout({ replacesScreen = false } = {}): StartWorkout {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const navigation = useStackNavigation();
  const store = useWorkoutStore();
  const source = usePrefillSource();
  const { showToast, showError } = useToast();

  function openLiveWorkout(wasStarted: boolean): void {
    if (!wasStarted) showToast({ message: t('workout.alreadyLive'), tone: 'info' });
    if (replacesScreen) navigation.popTo('LiveWorkout');
    else navigation.navigate('LiveWorkout', undefined, { pop: true });
  }

  function startWorkout(entries: WorkoutEntry[], details?: WorkoutDetails): void {
    store
      .startWorkout(createWorkout(createId(), entries, Date.now(), details))
      .then(openLiveWorkout, showError);
  }

  return {
    startQuickWorkout: () => startWorkout([]),
    startPlanDay(plan, dayIndex, fittedDay) {
      const items = fittedDay?.items ?? plan.days[dayIndex] ?? [];
      startWorkout(
        items.map(item => createGuidedEntry(createId(), item, source)),
        {
          title: localizeText(plan.dayNames[dayIndex] ?? plan.name),
          planId: plan.id,
          planDayIndex: dayIndex,
          placeId: fittedDay?.placeId,
          equipment: fittedDay?.equipment,
        },
      );
    },
    repeatSession({ sets, title }) {
      startWorkout(
        toPlanDay(sets).map(item => createTargetEntry(createId(), item, source)),
        { title },
      );
    },
  };
}
