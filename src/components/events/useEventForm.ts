import {
  eventFieldsSchema,
  eventRefusals,
  eventRoutes,
  type EventDetail,
  type EventFields,
} from '@traction/core/api/events';
import { getLocalStartTime } from '@traction/core/events';
import { format } from 'date-fns/format';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors';
import { useEventMutation } from '../../api/events';
import { useToast } from '../../context/ToastContext';
import { describeError } from '../../i18n/describeError';
import { useValidatedForm } from '../../i18n/useValidatedForm';
import { createId } from '../../utils/createId';

const DEFAULT_START_TIME = '18:00';
const DEFAULT_CAPACITY = 10;

const FIELD_BY_REFUSAL_CODE: Record<string, keyof EventFields> = {
  [eventRefusals.startInPast.code]: 'localStartsAt',
  [eventRefusals.nonexistentLocalTime.code]: 'localStartsAt',
  [eventRefusals.capacityBelowAttendance.code]: 'capacity',
};

interface EventFormOptions {
  /** The event to edit. Without one, the form creates an event. */
  event: EventDetail | undefined;
  placeId: string | undefined;
}

interface EventFormState {
  form: UseFormReturn<EventFields>;
  isSaving: boolean;
  savedEvent: EventDetail | undefined;
  submitForm(): void;
}

function buildDefaultValues({ event, placeId = '' }: EventFormOptions): EventFields {
  return {
    placeId,
    title: event?.title ?? '',
    description: event?.description ?? '',
    capacity: event?.capacity ?? DEFAULT_CAPACITY,
    localStartsAt: event
      ? getLocalStartTime(event)
      : `${format(startOfTomorrow(), 'yyyy-MM-dd')}T${DEFAULT_START_TIME}`,
  };
}

export function useEventForm(options: EventFormOptions): EventFormState {
  const { i18n } = useTranslation();
  const { showError } = useToast();
  const form = useValidatedForm(eventFieldsSchema, buildDefaultValues(options));
  // A retry sends the same id, so a lost response cannot create a second event.
  const [newEventId] = useState(() => createId());
  const creation = useEventMutation(eventRoutes.createEvent, { onError: showSaveError });
  const update = useEventMutation(eventRoutes.updateEvent, { onError: showSaveError });

  function showSaveError(error: Error): void {
    const field = error instanceof ApiError ? FIELD_BY_REFUSAL_CODE[error.code] : undefined;
    if (field) form.setError(field, { message: describeError(error, i18n) });
    else showError(error);
  }

  function saveEvent(fields: EventFields): void {
    if (options.event) update.mutate({ params: { id: options.event.id }, body: fields });
    else creation.mutate({ body: { ...fields, id: newEventId } });
  }

  return {
    form,
    isSaving: creation.isPending || update.isPending,
    savedEvent: creation.data ?? update.data,
    submitForm: () => void form.handleSubmit(saveEvent)(),
  };
}
