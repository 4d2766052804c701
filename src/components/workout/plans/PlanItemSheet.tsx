import { MAX_PLAN_SET_COUNT, type PlanItem } from '@traction/core/api/training';
import { getSetValue } from '@traction/core/history/totals';
import { updateItemValue } from '@traction/core/workout/planDays';
import { getMeasureUnit } from '@traction/core/workout/setValues';
import { moveItem, removeItem } from '@traction/core/workout/supersets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { Row } from '../../Layout';
import { Sheet } from '../../Sheet';
import { RestStepper, ValueStepper } from '../numbers/setSteppers';
import { Stepper } from '../numbers/Stepper';
import { OrderActions } from '../OrderActions';
import { useExerciseText } from '../useExerciseText';

const SET_COUNT_RANGE = { min: 1, max: MAX_PLAN_SET_COUNT };

interface Props {
  items: PlanItem[];
  index: number;
  onChange(items: PlanItem[]): void;
  onClose(): void;
}

/** Edits the item at `index` of a plan day. Changes apply to the form at once. */
export function PlanItemSheet({ items, index, onChange, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { getExerciseName } = useExerciseText();
  const item = items[index];
  if (!item) return null;

  function replaceItem(changedItem: PlanItem): void {
    onChange(items.map((other, otherIndex) => (otherIndex === index ? changedItem : other)));
  }

  function closeWithItems(changedItems: PlanItem[]): void {
    onClose();
    onChange(changedItems);
  }

  return (
    <Sheet
      title={getExerciseName(item.exerciseId)}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Row $gap={space.x2} $wrap>
        <Stepper
          label={t('training.planEditor.sets')}
          value={item.sets}
          range={SET_COUNT_RANGE}
          onChange={update => replaceItem({ ...item, sets: update(item.sets) })}
        />
        <ValueStepper
          unit={getMeasureUnit(item)}
          value={getSetValue(item)}
          onChange={update => replaceItem(updateItemValue(item, update))}
        />
        <RestStepper
          value={item.restSec}
          onChange={update => replaceItem({ ...item, restSec: update(item.restSec) })}
        />
      </Row>
      <OrderActions
        index={index}
        itemCount={items.length}
        isLinkedToNext={item.isLinkedToNext ?? false}
        onMove={offset => closeWithItems(moveItem(items, index, offset))}
        onToggleLink={() => replaceItem({ ...item, isLinkedToNext: !item.isLinkedToNext })}
        onRemove={() => closeWithItems(removeItem(items, index))}
      />
    </Sheet>
  );
}
