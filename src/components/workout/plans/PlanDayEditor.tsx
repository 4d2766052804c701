import { MAX_PLAN_DAY_ITEM_COUNT } from '@traction/core/api/training';
import { createPlanItem } from '@traction/core/workout/planDays';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { IconButton } from '../../IconButton';
import { AddIcon } from '../../icons/AddIcon';
import { DeleteIcon } from '../../icons/DeleteIcon';
import { EditIcon } from '../../icons/EditIcon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { FormTextField } from '../../TextField';
import { ExerciseChoiceSheet } from '../ExerciseChoiceSheet';
import type { PlanFormControl } from './planForm';
import { PlanItemList } from './PlanItemList';
import { PlanItemSheet } from './PlanItemSheet';

interface Props {
  control: PlanFormControl;
  dayIndex: number;
  /** Absent for a plan's only day. */
  onRemove?(): void;
}

/** The name and exercises of one day in the plan editor. */
export function PlanDayEditor({ control, dayIndex, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `days.${dayIndex}.items` });
  const [isPicking, setIsPicking] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const items = field.value;
  const number = dayIndex + 1;

  return (
    <Card>
      <FormTextField
        control={control}
        name={`days.${dayIndex}.name`}
        label={t('training.planEditor.dayName', { number })}
        placeholder={t('training.plans.day', { number })}
        enterKeyHint="done"
      />
      {items.length > 0 && (
        <PlanItemList
          items={items}
          trailingIcon={EditIcon}
          onPress={(_, index) => setEditedIndex(index)}
        />
      )}
      {fieldState.error && (
        <Text role="alert" variant="caption" color="destructive">
          {t('training.planEditor.emptyDay')}
        </Text>
      )}
      <Row $gap={space.x2}>
        <Column $fill>
          <Button
            label={t('training.addExercise')}
            icon={AddIcon}
            variant="secondary"
            isCompact
            disabled={items.length >= MAX_PLAN_DAY_ITEM_COUNT}
            onPress={() => setIsPicking(true)}
          />
        </Column>
        {onRemove && (
          <IconButton
            icon={DeleteIcon}
            label={t('training.planEditor.removeDay', { number })}
            color="destructive"
            onPress={onRemove}
          />
        )}
      </Row>
      {isPicking && (
        <ExerciseChoiceSheet
          onSelect={exercise => field.onChange([...items, createPlanItem(exercise)])}
          onClose={() => setIsPicking(false)}
        />
      )}
      {editedIndex !== null && (
        <PlanItemSheet
          items={items}
          index={editedIndex}
          onChange={field.onChange}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}
