import type { WorkoutSet } from '@traction/core/api/sessions';
import type { LoggedSet, WorkoutEntry } from '@traction/core/workout/liveWorkout';
import { toSetValues, toWorkoutSet } from '@traction/core/workout/setValues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useTraining } from '../../../context/TrainingContext';
import { radius, space, type ColorName } from '../../../theme';
import { EditIcon } from '../../icons/EditIcon';
import { TrophyIcon } from '../../icons/TrophyIcon';
import { Column } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { SetEditorSheet } from '../SetEditorSheet';
import { useSetFormatter } from '../useSetFormatter';
import { useSetActions } from './useSetActions';

interface Props {
  entry: WorkoutEntry;
  bestSetIds: string[];
}

/** The sets of an open exercise. Tapping one edits it. */
export function LoggedSets({ entry, bestSetIds }: Props): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useTraining();
  const formatSet = useSetFormatter();
  const { saveSet, removeSet } = useSetActions(entry);
  const [editedSetId, setEditedSetId] = useState<string | null>(null);
  const editedSet = entry.sets.find(set => set.id === editedSetId);

  async function saveEditedSet(set: LoggedSet, changedSet: WorkoutSet): Promise<void> {
    if (await saveSet(set, toSetValues(changedSet))) setEditedSetId(null);
  }

  function removeEditedSet(set: LoggedSet): void {
    setEditedSetId(null);
    void removeSet(set);
  }

  return (
    <Column>
      {entry.sets.map((set, index) => {
        const isBest = bestSetIds.includes(set.id);
        const result = formatSet(toWorkoutSet(entry, set));
        const label = t(isBest ? 'workout.entry.bestSetLabel' : 'workout.entry.setLabel', {
          number: index + 1,
          result,
        });
        return (
          <SetRow key={set.id} aria-label={label} onPress={() => setEditedSetId(set.id)}>
            <NumberDisc $color={isBest ? 'record' : 'action'}>
              <Text variant="captionStrong" color="onAction" tabular allowFontScaling={false}>
                {index + 1}
              </Text>
            </NumberDisc>
            <Text variant="subheading" color={isBest ? 'record' : 'text'} tabular fill>
              {result}
            </Text>
            {isBest && <TrophyIcon size={18} color="record" />}
            <EditIcon size={16} color="quiet" />
          </SetRow>
        );
      })}
      {editedSet && (
        <SetEditorSheet
          exercise={getExercise(entry.exerciseId)}
          set={toWorkoutSet(entry, editedSet)}
          onSave={changedSet => saveEditedSet(editedSet, changedSet)}
          onDelete={() => removeEditedSet(editedSet)}
          onClose={() => setEditedSetId(null)}
        />
      )}
    </Column>
  );
}

const SetRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.x3}px;
  padding-right: ${space.x1}px;
`;

const NumberDisc = styled.View<{ $color: ColorName }>`
  min-width: 26px;
  height: 26px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
