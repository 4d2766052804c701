import { MAX_SETS_PER_SESSION, type WorkoutSet } from '@traction/core/api/sessions';
import type { Exercise } from '@traction/core/api/training';
import { getMeasureUnit } from '@traction/core/workout/setValues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { useTraining } from '../../../context/TrainingContext';
import { Button } from '../../Button';
import { IconButton } from '../../IconButton';
import { AddIcon } from '../../icons/AddIcon';
import { DeleteIcon } from '../../icons/DeleteIcon';
import { MoreIcon } from '../../icons/MoreIcon';
import { SwapIcon } from '../../icons/SwapIcon';
import { Column } from '../../Layout';
import { MenuSheet } from '../../MenuSheet';
import { ExerciseChoiceSheet } from '../../workout/ExerciseChoiceSheet';
import { SetEditorSheet } from '../../workout/SetEditorSheet';
import { useExerciseText } from '../../workout/useExerciseText';
import { ExerciseSetsCard } from '../ExerciseSetsCard';

interface Props {
  exerciseId: string;
  /** All sets of the workout. */
  sets: WorkoutSet[];
  onChange(sets: WorkoutSet[]): void;
}

/** The sets of one exercise, with the means to add, edit, replace and remove them. */
export function EditableExerciseCard({ exerciseId, sets, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useTraining();
  const { showToast } = useToast();
  const name = useExerciseText().getExerciseName(exerciseId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'picker' | null>(null);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedSet = editedIndex === null ? undefined : sets[editedIndex];

  function repeatLastSet(): void {
    const lastIndex = sets.map(set => set.exerciseId).lastIndexOf(exerciseId);
    onChange(sets.flatMap((set, index) => (index === lastIndex ? [set, { ...set }] : [set])));
  }

  function replaceEditedSet(replacements: WorkoutSet[]): void {
    onChange(sets.flatMap((set, index) => (index === editedIndex ? replacements : [set])));
    setEditedIndex(null);
  }

  function replaceExercise(exercise: Exercise): void {
    const mismatchedSet = sets.find(
      set => set.exerciseId === exerciseId && getMeasureUnit(set) !== exercise.unit,
    );
    if (mismatchedSet) {
      showToast({
        message: t(`history.editor.unitMismatch.${getMeasureUnit(mismatchedSet)}`),
        tone: 'error',
      });
      return;
    }
    onChange(
      sets.map(set => (set.exerciseId === exerciseId ? { ...set, exerciseId: exercise.id } : set)),
    );
  }

  const menuItems = [
    { label: t('history.editor.replace'), icon: SwapIcon, onPress: () => setOpenSheet('picker') },
    {
      label: t('history.editor.remove'),
      icon: DeleteIcon,
      isDestructive: true,
      onPress: () => onChange(sets.filter(set => set.exerciseId !== exerciseId)),
    },
  ];

  return (
    <Column>
      <ExerciseSetsCard
        exerciseId={exerciseId}
        sets={sets}
        onPressSet={setEditedIndex}
        action={
          <IconButton
            icon={MoreIcon}
            label={t('history.editor.options', { name })}
            variant="plain"
            onPress={() => setOpenSheet('menu')}
          />
        }
        footer={
          <Button
            icon={AddIcon}
            label={t('history.editor.addSet')}
            variant="plain"
            isCompact
            disabled={sets.length >= MAX_SETS_PER_SESSION}
            onPress={repeatLastSet}
          />
        }
      />
      {editedSet && (
        <SetEditorSheet
          exercise={getExercise(exerciseId)}
          set={editedSet}
          onSave={set => replaceEditedSet([set])}
          onDelete={() => replaceEditedSet([])}
          onClose={() => setEditedIndex(null)}
        />
      )}
      {openSheet === 'menu' && (
        <MenuSheet title={name} items={menuItems} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'picker' && (
        <ExerciseChoiceSheet
          title={t('history.editor.replace')}
          onSelect={replaceExercise}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Column>
  );
}
