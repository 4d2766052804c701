import type { Equipment } from '@traction/core/equipment';
import { useTranslation } from 'react-i18next';
import { useTraining } from '../../context/TrainingContext';
import { useFormatters } from '../../i18n/format';

interface ExerciseText {
  getExerciseName(exerciseId: string): string;
  formatEquipment(equipment: readonly Equipment[]): string;
}

export function useExerciseText(): ExerciseText {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const { getExercise } = useTraining();
  return {
    getExerciseName(exerciseId) {
      const exercise = getExercise(exerciseId);
      return exercise ? localizeText(exercise.name) : t('training.exercise.unknown');
    },
    formatEquipment: equipment =>
      equipment.map(item => t(`common.equipment.${item}`)).join(', ') || t('training.noEquipment'),
  };
}
