import type { Exercise, PlanItem } from '@traction/core/api/training';
import type { Equipment } from '@traction/core/equipment';
import { applyProgression } from '@traction/core/workout/createWorkout';
import { listMissingEquipment, swapPlanItem } from '@traction/core/workout/fitting';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTraining } from '../../../context/TrainingContext';
import { usePrefillSource } from '../../../context/useStartWorkout';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { IconButton } from '../../IconButton';
import { SwapIcon } from '../../icons/SwapIcon';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { PlanItemText } from '../plans/PlanItemText';
import { ReplacementSheet } from '../ReplacementSheet';
import { useExerciseText } from '../useExerciseText';

interface Props {
  plannedItem: PlanItem;
  item: PlanItem;
  supersetLabel: string | null | undefined;
  equipment: Equipment[];
  onChange(item: PlanItem): void;
}

/** One exercise of a fitted day, with the reason for its swap, Undo and a swap by hand. */
export function FittedItemCard({
  plannedItem,
  item,
  supersetLabel,
  equipment,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useTraining();
  const { getExerciseName } = useExerciseText();
  const source = usePrefillSource();
  const [isSwapping, setIsSwapping] = useState(false);
  const plannedExercise = getExercise(plannedItem.exerciseId);
  const plannedName = getExerciseName(plannedItem.exerciseId);
  const isSwapped = item.exerciseId !== plannedItem.exerciseId;

  function describeFit(): string | undefined {
    const missingItem = plannedExercise && listMissingEquipment(plannedExercise, equipment)[0];
    const missing = missingItem && t(`workout.trainHere.missing.${missingItem}`);
    if (!isSwapped) return missing;
    return missing
      ? t('workout.trainHere.reason', { missing, name: plannedName })
      : t('workout.trainHere.replaces', { name: plannedName });
  }

  function selectReplacement(original: Exercise, replacement: Exercise): void {
    onChange(swapPlanItem(plannedItem, original, replacement));
  }

  const reason = describeFit();
  return (
    <Card barColor={getExercise(item.exerciseId)?.category} gap={space.x1}>
      <Row $gap={space.x2}>
        <PlanItemText item={applyProgression(item, source)} supersetLabel={supersetLabel} />
        {plannedExercise && (
          <IconButton
            icon={SwapIcon}
            label={t('workout.swap.title', { name: getExerciseName(item.exerciseId) })}
            onPress={() => setIsSwapping(true)}
          />
        )}
      </Row>
      {reason && (
        <Row $gap={space.x2}>
          <Text variant="captionStrong" color="notice" fill>
            {reason}
          </Text>
          {isSwapped && (
            <Button
              label={t('common.undo')}
              aria-label={t('workout.trainHere.undoSwap', { name: plannedName })}
              variant="secondary"
              isCompact
              onPress={() => onChange(plannedItem)}
            />
          )}
        </Row>
      )}
      {plannedExercise && isSwapping && (
        <ReplacementSheet
          exercise={plannedExercise}
          equipment={equipment}
          onSelect={replacement => selectReplacement(plannedExercise, replacement)}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </Card>
  );
}
