import {
  exerciseInputSchema,
  MAX_CUSTOM_EXERCISE_COUNT,
  MAX_CUSTOM_PLAN_COUNT,
  planInputSchema,
  trainingDataSchema,
  trainingRefusals,
  trainingRoutes,
  type CustomExercise,
  type CustomPlan,
  type ExerciseInput,
  type PlanInput,
  type TrainingData,
} from '@traction/core/api/training';
import { RefusalError } from '@traction/core/refusal';
import { createUpdateTime, mergeTrainingData } from '@traction/core/workout/trainingData';
import type { z } from 'zod';
import { createId } from '../utils/createId';
import { createEmitter } from '../utils/emitter';
import { createMutex } from '../utils/mutex';
import type { OfflineQueue } from './offlineQueue';
import type { Store } from './store';

// One key per field, so that saving a load does not rewrite the plans.
const KEY_PREFIX = 'training/';
const FORMAT_VERSION = 1;
const FIELDS = trainingDataSchema.keyof().options;

/** The athlete's own exercises, plans and loads. A write resolves once it is on disk and queued. */
export interface TrainingStore {
  getData(): TrainingData;
  onChange(listener: () => void): () => void;
  /** Returns 0 when no load is saved. */
  getSavedLoadKg(exerciseId: string): number;
  saveLoad(exerciseId: string, loadKg: number): Promise<void>;
  saveExercise(input: ExerciseInput & { id?: string }): Promise<CustomExercise>;
  savePlan(input: PlanInput & { id?: string }): Promise<CustomPlan>;
  deletePlan(planId: string): Promise<void>;
  selectPlan(planId: string | null): Promise<void>;
  mergeServerData(serverData: TrainingData): Promise<void>;
}

async function readData(store: Store): Promise<TrainingData> {
  function readField<Value>(field: keyof TrainingData, schema: z.ZodType<Value>) {
    return store.read(KEY_PREFIX + field, { version: FORMAT_VERSION, schema });
  }
  const { shape } = trainingDataSchema;
  return {
    exercises: (await readField('exercises', shape.exercises)) ?? [],
    plans: (await readField('plans', shape.plans)) ?? [],
    deletedPlanIds: (await readField('deletedPlanIds', shape.deletedPlanIds)) ?? [],
    savedLoads: (await readField('savedLoads', shape.savedLoads)) ?? [],
    planSelection: await readField('planSelection', shape.planSelection),
  };
}

/**
 * Each write is queued before it is applied: after a kill between the two steps, the server still
 * receives it and `mergeServerData` brings it back.
 */
export async function openTrainingStore(store: Store, queue: OfflineQueue): Promise<TrainingStore> {
  const runExclusive = createMutex();
  const changes = createEmitter();
  let data = await readData(store);

  async function applyChanges(incoming: Partial<TrainingData>): Promise<void> {
    const mergedData = mergeTrainingData(data, incoming);
    const changedFields = FIELDS.filter(field => mergedData[field] !== data[field]);
    if (changedFields.length === 0) return;
    for (const field of changedFields) {
      const format = { version: FORMAT_VERSION, schema: trainingDataSchema.shape[field] };
      await store.write<unknown>(KEY_PREFIX + field, format, mergedData[field]);
    }
    data = mergedData;
    changes.emit();
  }

  function findSavedLoad(exerciseId: string) {
    return data.savedLoads.find(load => load.exerciseId === exerciseId);
  }

  async function saveLoad(exerciseId: string, loadKg: number): Promise<void> {
    const previous = findSavedLoad(exerciseId);
    if (loadKg === (previous?.loadKg ?? 0)) return;
    const body = { loadKg, updatedAt: createUpdateTime(previous, Date.now()) };
    await queue.enqueue({ kind: 'exercise', key: `load:${exerciseId}` }, trainingRoutes.saveLoad, {
      params: { id: exerciseId },
      body,
    });
    await applyChanges({ savedLoads: [{ ...body, exerciseId }] });
  }

  async function saveExercise(id: string, input: ExerciseInput): Promise<CustomExercise> {
    const previous = data.exercises.find(exercise => exercise.id === id);
    if (!previous && data.exercises.length >= MAX_CUSTOM_EXERCISE_COUNT) {
      throw new RefusalError(trainingRefusals.tooManyExercises);
    }
    const fields = exerciseInputSchema.parse({ ...input, unit: previous?.unit ?? input.unit });
    const body = { ...fields, updatedAt: createUpdateTime(previous, Date.now()) };
    await queue.enqueue({ kind: 'exercise', key: `exercise:${id}` }, trainingRoutes.saveExercise, {
      params: { id },
      body,
    });
    await applyChanges({ exercises: [{ ...body, id }] });
    return { ...body, id };
  }

  async function savePlan(id: string, input: PlanInput): Promise<CustomPlan> {
    const previous = data.plans.find(plan => plan.id === id);
    if (!previous && data.plans.length >= MAX_CUSTOM_PLAN_COUNT) {
      throw new RefusalError(trainingRefusals.tooManyPlans);
    }
    const body = {
      ...planInputSchema.parse(input),
      updatedAt: createUpdateTime(previous, Date.now()),
    };
    await queue.enqueue({ kind: 'plan', key: `plan:${id}` }, trainingRoutes.savePlan, {
      params: { id },
      body,
    });
    await applyChanges({ plans: [{ ...body, id }] });
    return { ...body, id };
  }

  async function deletePlan(id: string): Promise<void> {
    await queue.enqueue({ kind: 'plan', key: `plan:${id}` }, trainingRoutes.deletePlan, {
      params: { id },
    });
    await applyChanges({ deletedPlanIds: [id] });
  }

  async function selectPlan(planId: string | null): Promise<void> {
    const body = { planId, updatedAt: createUpdateTime(data.planSelection, Date.now()) };
    await queue.enqueue({ kind: 'plan', key: 'activePlan' }, trainingRoutes.selectPlan, { body });
    await applyChanges({ planSelection: body });
  }

  return {
    getData: () => data,
    onChange: changes.subscribe,
    getSavedLoadKg: exerciseId => findSavedLoad(exerciseId)?.loadKg ?? 0,
    saveLoad: (exerciseId, loadKg) => runExclusive(() => saveLoad(exerciseId, loadKg)),
    saveExercise: input => runExclusive(() => saveExercise(input.id ?? createId(), input)),
    savePlan: input => runExclusive(() => savePlan(input.id ?? createId(), input)),
    deletePlan: planId => runExclusive(() => deletePlan(planId)),
    selectPlan: planId => runExclusive(() => selectPlan(planId)),
    mergeServerData: serverData => runExclusive(() => applyChanges(serverData)),
  };
}
