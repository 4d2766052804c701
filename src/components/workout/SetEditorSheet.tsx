import type { WorkoutSet } from '@traction/core/api/sessions';
import type { Exercise } from '@traction/core/api/training';
import {
  getMeasureUnit,
  toSetValues,
  toWorkoutSet,
  type SetValues,
} from '@traction/core/workout/setValues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Button } from '../Button';
import { FormSheet } from '../DiscardGuard';
import { DeleteIcon } from '../icons/DeleteIcon';
import { Row } from '../Layout';
import { LoadStepper, RestStepper, ValueStepper } from './numbers/setSteppers';
import type { NumberUpdate } from './numbers/Stepper';

interface Props {
  exercise: Pick<Exercise, 'name'> | undefined;
  set: WorkoutSet;
  /** The caller closes the sheet after `onSave` and `onDelete`. */
  onSave(set: WorkoutSet): void;
  onDelete?(): void;
  onClose(): void;
}

/** Edits the reps or seconds, load and rest of one set. */
export function SetEditorSheet({ exercise, set, onSave, onDelete, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const [initialValues] = useState(() => toSetValues(set));
  const [values, setValues] = useState(initialValues);
  const unit = getMeasureUnit(set);

  function updateField(field: keyof SetValues, update: NumberUpdate): void {
    setValues(current => ({ ...current, [field]: update(current[field]) }));
  }

  const footer = (
    <Row $gap={space.x2} $wrap>
      {onDelete && (
        <Button
          label={t('common.delete')}
          icon={DeleteIcon}
          variant="destructive"
          fill
          onPress={onDelete}
        />
      )}
      <Button
        label={t('common.save')}
        fill
        onPress={() => onSave(toWorkoutSet({ exerciseId: set.exerciseId, unit }, values))}
      />
    </Row>
  );

  return (
    <FormSheet
      title={exercise ? localizeText(exercise.name) : t('training.exercise.unknown')}
      hasUnsavedChanges={values !== initialValues}
      footer={footer}
      onClose={onClose}
    >
      <ValueStepper
        unit={unit}
        value={values.value}
        onChange={update => updateField('value', update)}
      />
      <LoadStepper value={values.loadKg} onChange={update => updateField('loadKg', update)} />
      <RestStepper value={values.restSec} onChange={update => updateField('restSec', update)} />
    </FormSheet>
  );
}
