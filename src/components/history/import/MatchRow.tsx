import type { Exercise } from '@traction/core/api/training';
import type { ExerciseMatch } from '@traction/core/csv/exerciseMatching';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { AddIcon } from '../../icons/AddIcon';
import { CheckIcon } from '../../icons/CheckIcon';
import { MagnifierIcon } from '../../icons/MagnifierIcon';
import { Column } from '../../Layout';
import { ListGroup, ListRow } from '../../ListRow';
import { MenuSheet } from '../../MenuSheet';
import { ExerciseChoiceSheet } from '../../workout/ExerciseChoiceSheet';
import { useExerciseText } from '../../workout/useExerciseText';

interface Props {
  match: ExerciseMatch;
  onChange(exerciseId: string | null): void;
}

/** An exercise of the file and the exercise that it becomes. A tap changes the match. */
export function MatchRow({
  match: { name, unit, setCount, exerciseId },
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { getExerciseName } = useExerciseText();
  const { showToast } = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'picker' | null>(null);

  function selectExercise(exercise: Exercise): void {
    if (exercise.unit === unit) onChange(exercise.id);
    else showToast({ message: t(`history.editor.unitMismatch.${unit}`), tone: 'error' });
  }

  const matchName = exerciseId ? getExerciseName(exerciseId) : t('workoutImport.ownExercise');
  const menuItems = [
    {
      label: t('workoutImport.chooseMatch'),
      icon: MagnifierIcon,
      onPress: () => setOpenSheet('picker'),
    },
    { label: t('workoutImport.keepAsOwn'), icon: AddIcon, onPress: () => onChange(null) },
  ];

  return (
    <Column>
      <ListGroup>
        <ListRow
          icon={exerciseId ? CheckIcon : AddIcon}
          color={exerciseId ? 'action' : 'data'}
          title={name}
          subtitle={`${matchName} · ${t('common.sets', { count: setCount })}`}
          onPress={() => setOpenSheet(exerciseId ? 'menu' : 'picker')}
        />
      </ListGroup>
      {openSheet === 'menu' && (
        <MenuSheet title={name} items={menuItems} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'picker' && (
        <ExerciseChoiceSheet
          title={name}
          onSelect={selectExercise}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Column>
  );
}
