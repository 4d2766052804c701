import type { Exercise } from '@traction/core/api/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../Sheet';
import { ExerciseBrowser, type ExerciseSuggestions } from './catalog/ExerciseBrowser';
import { useUsualExercises } from './catalog/useUsualExercises';

interface Props {
  title?: string;
  /** Defaults to the athlete's usual exercises. */
  suggestions?: ExerciseSuggestions;
  onSelect(exercise: Exercise): void;
  onClose(): void;
}

/** Picks or creates an exercise. It closes before calling `onSelect`. */
export function ExerciseChoiceSheet({
  title,
  suggestions,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const usualExercises = useUsualExercises();

  function selectExercise(exercise: Exercise): void {
    onClose();
    onSelect(exercise);
  }

  return (
    <Sheet title={title ?? t('training.catalog.pickerTitle')} isFullHeight onClose={onClose}>
      <ExerciseBrowser suggestions={suggestions ?? usualExercises} onSelect={selectExercise} />
    </Sheet>
  );
}
