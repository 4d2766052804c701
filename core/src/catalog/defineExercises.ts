import type { Exercise } from '../api/training';

type SharedFields = Pick<Exercise, 'movement' | 'category' | 'unit' | 'equipment'>;
type Definition = Pick<Exercise, 'id' | 'name' | 'difficulty' | 'cues'> & Partial<SharedFields>;

/** Builds catalog exercises. A definition overrides the fields of `defaults` that it sets. */
export function defineExercises(defaults: SharedFields, definitions: Definition[]): Exercise[] {
  return definitions.map(definition => ({
    ...defaults,
    ...definition,
    ownerId: null,
    isArchived: false,
  }));
}
