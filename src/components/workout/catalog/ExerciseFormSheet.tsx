import {
  exerciseInputSchema,
  type Exercise,
  type ExerciseInput,
} from '@traction/core/api/training';
import { toExerciseInput } from '@traction/core/catalog/custom';
import { MOVEMENTS } from '@traction/core/catalog/movement';
import { CATEGORIES, MEASURE_UNITS } from '@traction/core/categories';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { useTraining } from '../../../context/TrainingContext';
import { useValidatedForm } from '../../../i18n/useValidatedForm';
import { Button } from '../../Button';
import { FormSheet } from '../../DiscardGuard';
import { EquipmentField } from '../../EquipmentField';
import { Pill } from '../../Pill';
import { PillField } from '../../PillField';
import { FormTextField } from '../../TextField';

const NEW_EXERCISE: ExerciseInput = {
  name: '',
  category: 'Strength',
  unit: 'reps',
  equipment: [],
  movement: null,
  notes: '',
};

interface Props {
  /** The own exercise to edit. Without it, the form creates one. */
  exercise?: Exercise;
  initialName?: string;
  onSaved?(exercise: Exercise): void;
  onClose(): void;
}

/** Creates or edits one of the athlete's own exercises. */
export function ExerciseFormSheet({
  exercise,
  initialName = '',
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { saveExercise } = useTraining();
  const { showError } = useToast();
  const { control, handleSubmit, formState } = useValidatedForm(
    exerciseInputSchema,
    exercise ? toExerciseInput(exercise) : { ...NEW_EXERCISE, name: initialName },
  );
  const category = useController({ control, name: 'category' }).field;
  const unit = useController({ control, name: 'unit' }).field;
  const equipment = useController({ control, name: 'equipment' }).field;
  const movement = useController({ control, name: 'movement' }).field;

  const submitForm = handleSubmit(async input => {
    try {
      const savedExercise = await saveExercise({ ...input, id: exercise?.id });
      onClose();
      onSaved?.(savedExercise);
    } catch (error) {
      showError(error);
    }
  });

  return (
    <FormSheet
      title={t(exercise ? 'training.exerciseForm.editTitle' : 'training.catalog.newExercise')}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => submitForm()}
        />
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('training.exerciseForm.name')}
        enterKeyHint="done"
      />
      <PillField label={t('training.exerciseForm.category')}>
        {CATEGORIES.map(option => (
          <Pill
            key={option}
            role="radio"
            label={t(`common.categories.${option}`)}
            color={option}
            isSelected={category.value === option}
            onPress={() => category.onChange(option)}
          />
        ))}
      </PillField>
      {!exercise && (
        <PillField label={t('training.exerciseForm.unit')}>
          {MEASURE_UNITS.map(option => (
            <Pill
              key={option}
              role="radio"
              label={t(`training.units.${option}`)}
              isSelected={unit.value === option}
              onPress={() => unit.onChange(option)}
            />
          ))}
        </PillField>
      )}
      <EquipmentField
        label={t('training.exerciseForm.equipment')}
        value={equipment.value ?? []}
        onChange={equipment.onChange}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('training.exerciseForm.notes')}
        hint={t('training.exerciseForm.notesHint')}
        multiline
      />
      <PillField
        label={t('training.exerciseForm.movement')}
        hint={t('training.exerciseForm.movementHint')}
      >
        {MOVEMENTS.map(option => (
          <Pill
            key={option}
            role="radio"
            label={t(`training.movements.${option}`)}
            isSelected={movement.value === option}
            onPress={() => movement.onChange(movement.value === option ? null : option)}
          />
        ))}
      </PillField>
    </FormSheet>
  );
}
