import { sessionTitleSchema } from '@traction/core/api/sessions';
import { countRemainingSets, findForgottenEndMs } from '@traction/core/workout/finish';
import type { LiveWorkout } from '@traction/core/workout/liveWorkout';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatters } from '../../../i18n/format';
import { useValidatedForm } from '../../../i18n/useValidatedForm';
import { Banner } from '../../Banner';
import { Button } from '../../Button';
import { ConfirmationSheet } from '../../ConfirmationSheet';
import { FormSheet } from '../../DiscardGuard';
import { ClockIcon } from '../../icons/ClockIcon';
import { Text } from '../../Text';
import { FormTextField } from '../../TextField';

const formSchema = z.object({ title: sessionTitleSchema });

interface Props {
  workout: LiveWorkout;
  onFinish(title: string, endedAtMs: number): Promise<void>;
  onDiscard(): void;
  onClose(): void;
}

/** Confirms the end of a workout that has sets, and offers to end a forgotten one at its last set. */
export function FinishSheet({ workout, onFinish, onDiscard, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { control, handleSubmit, formState } = useValidatedForm(formSchema, {
    title: workout.title ?? '',
  });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const forgottenEndMs = findForgottenEndMs(workout, Date.now());
  const remainingSetCount = countRemainingSets(workout);

  function finishAt(endedAtMs: number): Promise<void> {
    return handleSubmit(({ title }) => onFinish(title, endedAtMs))();
  }

  const footer = (
    <>
      {forgottenEndMs === null ? (
        <Button
          label={t('workout.finish.confirm')}
          isLoading={formState.isSubmitting}
          onPress={() => finishAt(Date.now())}
        />
      ) : (
        <>
          <Button
            label={t('workout.finish.endAt', {
              time: formatDate(forgottenEndMs, 'time', workout.utcOffsetMin),
            })}
            isLoading={formState.isSubmitting}
            onPress={() => finishAt(forgottenEndMs)}
          />
          <Button
            label={t('workout.finish.endNow')}
            variant="secondary"
            disabled={formState.isSubmitting}
            onPress={() => finishAt(Date.now())}
          />
        </>
      )}
      <Button
        label={t('workout.live.discard')}
        variant="destructive"
        disabled={formState.isSubmitting}
        onPress={() => setIsDiscarding(true)}
      />
    </>
  );

  return (
    <FormSheet
      title={t('workout.finish.title')}
      hasUnsavedChanges={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      {forgottenEndMs !== null && (
        <Banner
          icon={ClockIcon}
          message={t('workout.finish.forgotten', {
            date: formatDate(forgottenEndMs, 'weekdayDate', workout.utcOffsetMin),
            time: formatDate(forgottenEndMs, 'time', workout.utcOffsetMin),
          })}
        />
      )}
      {remainingSetCount > 0 && (
        <Text color="quiet">{t('workout.finish.remaining', { count: remainingSetCount })}</Text>
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('workout.finish.name')}
        enterKeyHint="done"
      />
      {isDiscarding && (
        <ConfirmationSheet
          title={t('workout.live.discardTitle')}
          message={t('workout.live.discardMessage')}
          confirmLabel={t('workout.live.discard')}
          cancelLabel={t('workout.live.keepTraining')}
          isDestructive
          onConfirm={onDiscard}
          onCancel={onClose}
        />
      )}
    </FormSheet>
  );
}
