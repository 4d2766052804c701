import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../context/HistoryContext';
import { useTraining } from '../../../context/TrainingContext';
import type { ExerciseSuggestions } from './ExerciseBrowser';

const SUGGESTION_COUNT = 5;
const BASIC_EXERCISE_IDS = ['pull-up', 'dip', 'push-up', 'squat', 'plank'];

/** The exercises that the athlete logs most, completed with the basics. */
export function useUsualExercises(): ExerciseSuggestions {
  const { t } = useTranslation();
  const { digest } = useHistory();
  const { getExercise } = useTraining();
  const loggedIds = Object.entries(digest.exercises)
    .sort(([, a], [, b]) => b.workoutCount - a.workoutCount)
    .map(([exerciseId]) => exerciseId);
  const exercises = [...new Set([...loggedIds, ...BASIC_EXERCISE_IDS])]
    .flatMap(exerciseId => getExercise(exerciseId) ?? [])
    .filter(exercise => !exercise.isArchived)
    .slice(0, SUGGESTION_COUNT);
  return { title: t('training.catalog.suggested'), exercises };
}
