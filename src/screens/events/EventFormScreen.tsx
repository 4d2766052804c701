import type { EventDetail } from '@traction/core/api/events';
import type { PlaceReference } from '@traction/core/api/map';
import { placeRoutes } from '@traction/core/api/places';
import { MIN_EVENT_CAPACITY } from '@traction/core/events';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../api/events';
import { useApiQuery } from '../../api/hooks';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorState } from '../../components/ErrorState';
import { CapacityField, PlaceField, StartField } from '../../components/events/EventFormFields';
import { useEventForm } from '../../components/events/useEventForm';
import { ScrollScreen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/types';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';

interface EventFormProps {
  event?: EventDetail;
  initialPlace?: PlaceReference;
}

function EventForm({ event, initialPlace }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [place, setPlace] = useState(initialPlace);
  const { form, isSaving, savedEvent, submitForm } = useEventForm({
    event,
    placeId: initialPlace?.id,
  });
  const { control, formState } = form;
  const isEditing = event !== undefined;

  useEffect(() => {
    if (!savedEvent) return;
    if (isEditing) navigation.goBack();
    else navigation.replace('Event', { eventId: savedEvent.id });
  }, [savedEvent, isEditing, navigation]);

  // An invalid field can be scrolled out of view, so the footer also reports it.
  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 && (
        <Text variant="caption" color="destructive" align="center">
          {t('events.form.invalid')}
        </Text>
      )}
      <Button
        label={t(isEditing ? 'common.save' : 'events.form.publish')}
        isLoading={isSaving}
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScrollScreen
      title={t(isEditing ? 'events.edit' : 'events.form.newTitle')}
      gap={space.x5}
      footer={footer}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('events.form.title')}
        placeholder={t('events.form.titlePlaceholder')}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="placeId"
        render={({ field, fieldState }) => (
          <PlaceField
            value={place}
            error={fieldState.error && t('events.form.placeRequired')}
            onChange={nextPlace => {
              setPlace(nextPlace);
              field.onChange(nextPlace.id);
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="localStartsAt"
        render={({ field, fieldState }) => (
          <StartField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="capacity"
        render={({ field, fieldState }) => (
          <CapacityField
            value={field.value}
            minimum={Math.max(MIN_EVENT_CAPACITY, event?.attendeeCount ?? 0)}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('events.form.description')}
        placeholder={t('events.form.descriptionPlaceholder')}
        multiline
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isSaving && !savedEvent} />
    </ScrollScreen>
  );
}

interface FormPlaceholderProps {
  title: string;
  query: { error: Error | null; refetch(): unknown };
}

function FormPlaceholder({ title, query }: FormPlaceholderProps): ReactElement {
  return (
    <ScrollScreen title={title}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />}
    </ScrollScreen>
  );
}

function ExistingEventForm({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEvent(eventId);
  if (!query.data) return <FormPlaceholder title={t('events.edit')} query={query} />;
  return <EventForm event={query.data} initialPlace={query.data.place} />;
}

function PlaceEventForm({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(placeRoutes.getPlace, { params: { id: placeId } });
  if (!query.data) return <FormPlaceholder title={t('events.form.newTitle')} query={query} />;
  return <EventForm initialPlace={query.data} />;
}

/** Creates an event, at a given place or any other, or edits one. */
export function EventFormScreen({ route: { params } }: ScreenProps<'EventForm'>): ReactElement {
  if (params?.eventId) return <ExistingEventForm eventId={params.eventId} />;
  if (params?.placeId) return <PlaceEventForm placeId={params.placeId} />;
  return <EventForm />;
}
