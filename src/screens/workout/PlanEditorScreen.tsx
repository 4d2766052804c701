import { MAX_PLAN_DAY_COUNT } from '@traction/core/api/training';
import { DAYS_PER_WEEK } from '@traction/core/history/calendar';
import { useState, type ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { AddIcon } from '../../components/icons/AddIcon';
import { ListGroup, SwitchRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import { Stepper } from '../../components/workout/numbers/Stepper';
import { PlanDayEditor } from '../../components/workout/plans/PlanDayEditor';
import {
  fromPlanFormValues,
  planFormSchema,
  toPlanFormValues,
} from '../../components/workout/plans/planForm';
import { useAuth } from '../../context/AuthContext';
import { useToast } from '../../context/ToastContext';
import { useTraining } from '../../context/TrainingContext';
import { useValidatedForm } from '../../i18n/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';

const DAYS_PER_WEEK_RANGE = { min: 1, max: DAYS_PER_WEEK };

/** Creates or edits one of the athlete's own plans. */
export function PlanEditorScreen({ navigation, route }: ScreenProps<'PlanEditor'>): ReactElement {
  const { planId, initialValues = {} } = route.params;
  const { t } = useTranslation();
  const { user } = useAuth();
  const { savePlan, selectPlan } = useTraining();
  const { showToast, showError } = useToast();
  const { control, handleSubmit, getValues, formState } = useValidatedForm(
    planFormSchema,
    toPlanFormValues(initialValues, user?.level ?? 'beginner'),
  );
  const { isDirty, isSubmitting } = formState;
  const days = useFieldArray({ control, name: 'days' });
  const daysPerWeek = useController({ control, name: 'daysPerWeek' }).field;
  const [shouldFollow, setShouldFollow] = useState(false);

  const submitForm = handleSubmit(async values => {
    try {
      const plan = await savePlan({ ...fromPlanFormValues(values), id: planId });
      if (shouldFollow) await selectPlan(plan.id);
      showToast({ message: t('training.planEditor.saved') });
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  });

  function removeDay(dayIndex: number): void {
    const removedDay = getValues(`days.${dayIndex}`);
    days.remove(dayIndex);
    function restoreDay(): void {
      if (getValues('days').length < MAX_PLAN_DAY_COUNT) {
        days.insert(dayIndex, removedDay, { shouldFocus: false });
      }
    }
    showToast({
      tone: 'info',
      message: t('training.planEditor.dayRemoved'),
      action: { label: t('common.undo'), onPress: restoreDay },
    });
  }

  return (
    <ScrollScreen
      title={t(planId ? 'training.planEditor.editTitle' : 'training.plans.newPlan')}
      footer={
        <Button label={t('common.save')} isLoading={isSubmitting} onPress={() => submitForm()} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('training.planEditor.name')}
        enterKeyHint="done"
      />
      <Stepper
        label={t('training.planEditor.daysPerWeek')}
        value={daysPerWeek.value}
        range={DAYS_PER_WEEK_RANGE}
        onChange={update => daysPerWeek.onChange(update(daysPerWeek.value))}
      />
      {days.fields.map((day, dayIndex) => (
        <PlanDayEditor
          key={day.id}
          control={control}
          dayIndex={dayIndex}
          onRemove={days.fields.length > 1 ? () => removeDay(dayIndex) : undefined}
        />
      ))}
      {days.fields.length < MAX_PLAN_DAY_COUNT && (
        <Button
          label={t('training.planEditor.addDay')}
          icon={AddIcon}
          variant="secondary"
          onPress={() => days.append({ name: '', items: [] }, { shouldFocus: false })}
        />
      )}
      {!planId && (
        <ListGroup>
          <SwitchRow
            title={t('training.plans.follow')}
            value={shouldFollow}
            onChange={setShouldFollow}
          />
        </ListGroup>
      )}
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </ScrollScreen>
  );
}
