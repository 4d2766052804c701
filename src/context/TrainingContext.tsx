import {
  trainingRoutes,
  type Exercise,
  type ExerciseInput,
  type Plan,
  type PlanInput,
} from '@traction/core/api/training';
import { toExercise, toPlan } from '@traction/core/catalog/custom';
import { CATALOG_EXERCISES } from '@traction/core/catalog/exercises';
import { CATALOG_PLANS, selectStarterPlan } from '@traction/core/catalog/plans';
import type { Goal, Level } from '@traction/core/profile';
import {
  useCallback,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useApiQuery } from '../api/hooks';
import { StorageGate } from '../components/StorageGate';
import { openTrainingStore, type TrainingStore } from '../storage/trainingStore';
import { createRequiredContext } from '../utils/requiredContext';
import { useAccount } from './AccountContext';
import { useAuth } from './AuthContext';
import { useToast } from './ToastContext';

export interface Training extends Pick<
  TrainingStore,
  'getSavedLoadKg' | 'saveLoad' | 'deletePlan' | 'selectPlan'
> {
  /** The catalog and the athlete's own exercises, without the archived ones. */
  exercises: Exercise[];
  archivedExercises: Exercise[];
  /** Also finds archived exercises. Undefined for an own exercise that has not synced yet. */
  getExercise(id: string): Exercise | undefined;
  /** Creates an own exercise, or replaces the one with `input.id`. */
  saveExercise(input: ExerciseInput & { id?: string }): Promise<Exercise>;
  plans: Plan[];
  /** Until the athlete chooses, the starter plan for their profile. */
  activePlan: Plan | null;
  savePlan(input: PlanInput & { id?: string }): Promise<Plan>;
  chooseStarterPlan(level: Level, goals: readonly Goal[]): Promise<void>;
}

interface Props {
  children: ReactNode;
}

const [TrainingContext, useTraining] = createRequiredContext<Training>('TrainingProvider');
export { useTraining };

function useServerMerge(store: TrainingStore): void {
  const { userId } = useAccount();
  const { showError } = useToast();
  const { data } = useApiQuery(
    trainingRoutes.getTrainingData,
    {},
    { enabled: userId !== null, persistence: 'none' },
  );
  useEffect(() => {
    if (data) store.mergeServerData(data).catch(showError);
  }, [data, store, showError]);
}

function LoadedTraining({ store, children }: Props & { store: TrainingStore }): ReactElement {
  const { user } = useAuth();
  const { userId } = useAccount();
  useServerMerge(store);

  // Saved loads are left out, so that changing a load re-renders no consumer.
  const customExercises = useSyncExternalStore(store.onChange, () => store.getData().exercises);
  const customPlans = useSyncExternalStore(store.onChange, () => store.getData().plans);
  const selection = useSyncExternalStore(store.onChange, () => store.getData().planSelection);
  const starterPlanId = user && selectStarterPlan(user.level, user.goals).id;
  const activePlanId = selection ? selection.planId : starterPlanId;

  const training = useMemo<Training>(() => {
    const allExercises = [
      ...CATALOG_EXERCISES,
      ...customExercises.map(custom => toExercise(custom, userId)),
    ];
    const exercisesById = new Map(allExercises.map(exercise => [exercise.id, exercise]));
    const plans = [...customPlans.map(custom => toPlan(custom, userId)), ...CATALOG_PLANS];
    return {
      exercises: allExercises.filter(exercise => !exercise.isArchived),
      archivedExercises: allExercises.filter(exercise => exercise.isArchived),
      getExercise: id => exercisesById.get(id),
      saveExercise: async input => toExercise(await store.saveExercise(input), userId),
      getSavedLoadKg: store.getSavedLoadKg,
      saveLoad: store.saveLoad,
      plans,
      activePlan: plans.find(plan => plan.id === activePlanId) ?? null,
      savePlan: async input => toPlan(await store.savePlan(input), userId),
      deletePlan: store.deletePlan,
      selectPlan: store.selectPlan,
      chooseStarterPlan: (level, goals) => store.selectPlan(selectStarterPlan(level, goals).id),
    };
  }, [store, userId, customExercises, customPlans, activePlanId]);

  return <TrainingContext value={training}>{children}</TrainingContext>;
}

/** Holds the exercises, plans and saved loads, which work without a connection. */
export function TrainingProvider({ children }: Props): ReactElement {
  const { store, queue } = useAccount();
  const load = useCallback(() => openTrainingStore(store, queue), [store, queue]);
  return (
    <StorageGate load={load}>
      {trainingStore => <LoadedTraining store={trainingStore}>{children}</LoadedTraining>}
    </StorageGate>
  );
}
