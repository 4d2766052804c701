import type { Exercise } from '@traction/core/api/training';
import { EQUIPMENT, type Equipment } from '@traction/core/equipment';
import { canPerformExercise, rankAlternatives } from '@traction/core/workout/fitting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTraining } from '../../context/TrainingContext';
import { useFormatters } from '../../i18n/format';
import { ExerciseChoiceSheet } from './ExerciseChoiceSheet';

const ALTERNATIVE_COUNT = 5;

interface Props {
  exercise: Exercise;
  /** Limits the suggestions to what this equipment allows. */
  equipment?: readonly Equipment[];
  onSelect(exercise: Exercise): void;
  onClose(): void;
}

/** Picks a replacement for `exercise`, with the nearest alternatives first. */
export function ReplacementSheet({ exercise, equipment, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const candidates = useTraining().exercises.filter(candidate =>
    canPerformExercise(candidate, equipment ?? EQUIPMENT),
  );
  const suggestions = {
    title: t(equipment ? 'workout.swap.nearestHere' : 'workout.swap.nearest'),
    exercises: rankAlternatives(exercise, candidates).slice(0, ALTERNATIVE_COUNT),
  };
  return (
    <ExerciseChoiceSheet
      title={t('workout.swap.title', { name: localizeText(exercise.name) })}
      suggestions={suggestions}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
