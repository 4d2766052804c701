import { CORRECTION_KINDS, correctionRoutes } from '@traction/core/api/corrections';
import type { Place } from '@traction/core/api/places';
import { submissionRoutes } from '@traction/core/api/submissions';
import { useState, type ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/hooks';
import { usePlace } from '../../api/places';
import { Button } from '../../components/Button';
import { ChoiceCard } from '../../components/ChoiceCard';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Column } from '../../components/Layout';
import { AmenityField } from '../../components/places/AmenityField';
import { buildCorrection, correctionFormSchema } from '../../components/places/correctionForm';
import { OriginalPlaceField } from '../../components/places/OriginalPlaceField';
import { PinField } from '../../components/places/PinField';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../i18n/format';
import { useValidatedForm } from '../../i18n/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { createId } from '../../utils/createId';

function CorrectionForm({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const { showToast } = useToast();
  const navigation = useStackNavigation();
  const [correctionId] = useState(createId);
  const { control, handleSubmit, formState } = useValidatedForm(correctionFormSchema, {
    kind: 'details',
    name: place.name,
    position: { lat: place.lat, lon: place.lon },
    amenities: place.amenities,
    duplicateOfId: null,
    note: '',
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const submission = useApiMutation(correctionRoutes.createCorrection, {
    invalidates: [submissionRoutes.listSubmissions],
    onSuccess: () => showToast({ message: t('places.correction.sent') }),
  });

  const submitForm = handleSubmit(values => {
    const correction = buildCorrection(place, values);
    if (correction) {
      const input = { params: { id: place.id }, body: { ...correction, id: correctionId } };
      submission.mutate(input, { onSuccess: () => navigation.goBack() });
    } else {
      const isDuplicate = values.kind === 'duplicate';
      showToast({
        message: t(
          isDuplicate ? 'places.correction.originalRequired' : 'places.correction.unchanged',
        ),
        tone: 'error',
      });
    }
  });

  return (
    <ScrollScreen
      eyebrow={formatPlaceName(place)}
      title={t('places.correction.title')}
      gap={space.x4}
      footer={
        <Button
          label={t('common.send')}
          isLoading={submission.isPending}
          onPress={() => submitForm()}
        />
      }
    >
      <Column role="radiogroup" aria-label={t('places.correction.title')} $gap={space.x2}>
        {CORRECTION_KINDS.map(kind => (
          <ChoiceCard
            key={kind}
            title={t(`places.correction.kinds.${kind}`)}
            isSelected={kind === kindField.value}
            onPress={() => kindField.onChange(kind)}
          />
        ))}
      </Column>
      {kindField.value === 'details' && (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('places.form.name')}
            autoCapitalize="words"
          />
          <Controller
            control={control}
            name="position"
            render={({ field }) => (
              <PinField type={place.type} value={field.value} onChange={field.onChange} />
            )}
          />
          <Controller
            control={control}
            name="amenities"
            render={({ field }) => <AmenityField value={field.value} onChange={field.onChange} />}
          />
        </>
      )}
      {kindField.value === 'duplicate' && (
        <Controller
          control={control}
          name="duplicateOfId"
          render={({ field }) => (
            <OriginalPlaceField place={place} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('places.form.note')}
        hint={t('places.form.noteHint')}
        multiline
      />
      <DiscardGuard
        hasUnsavedChanges={formState.isDirty && !submission.isPending && !submission.isSuccess}
      />
    </ScrollScreen>
  );
}

/** Suggests a new name, pin or amenities, or says that a place is gone or a duplicate. */
export function SuggestCorrectionScreen({ route }: ScreenProps<'SuggestCorrection'>): ReactElement {
  const { t } = useTranslation();
  const query = usePlace(route.params.placeId);
  if (query.data) return <CorrectionForm place={query.data} />;
  return (
    <ScrollScreen title={t('places.correction.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScrollScreen>
  );
}
