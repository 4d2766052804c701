import { mapLinkSchema, placeAddressSchema, placeInputSchema } from '@traction/core/api/places';
import { decodeAmenityMask, PLACE_TYPES } from '@traction/core/equipment';
import { XP_AWARDS } from '@traction/core/xp';
import { useEffect, type ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReverseGeocode } from '../../api/map';
import { usePhotoUploads } from '../../api/photoUploads';
import { usePlaceSubmission } from '../../api/placeSubmission';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EquipmentField } from '../../components/EquipmentField';
import { AmenityField } from '../../components/places/AmenityField';
import { DuplicateSheet } from '../../components/places/DuplicateSheet';
import { PhotoField } from '../../components/places/PhotoField';
import { PinField } from '../../components/places/PinField';
import { UploadFooter } from '../../components/places/UploadFooter';
import { usePlacePin } from '../../components/places/usePlacePin';
import { ScrollScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { FormTextField, TextField } from '../../components/TextField';
import { useToast } from '../../context/ToastContext';
import { useValidatedForm } from '../../i18n/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

const formSchema = placeInputSchema
  .pick({ type: true, name: true, equipment: true, amenities: true })
  .extend({ address: placeAddressSchema, mapLink: mapLinkSchema });

/** The form that submits a missing park or gym. */
export function AddPlaceScreen({ navigation, route }: ScreenProps<'AddPlace'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { control, handleSubmit, formState, resetField } = useValidatedForm(formSchema, {
    type: 'park',
    name: '',
    mapLink: '',
    address: undefined,
    equipment: [],
    amenities: decodeAmenityMask(0),
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: linkField, fieldState: linkState } = useController({ control, name: 'mapLink' });
  const { field: addressField } = useController({ control, name: 'address' });
  const { pin, linkStatus, movePin } = usePlacePin(route.params?.position, linkField.value);
  // Shown until the athlete edits the field. The server fills in the same address for an empty one.
  const geocodedAddress = useReverseGeocode(pin).data?.address ?? '';
  const uploads = usePhotoUploads();
  const submission = usePlaceSubmission(uploads);
  const { createdPlaceId } = submission;
  const hasInput = Object.keys(formState.dirtyFields).length > 0 || uploads.items.length > 0;

  // In an effect, so that DiscardGuard is already off when the screen is replaced.
  useEffect(() => {
    if (!createdPlaceId) return;
    navigation.replace('Place', { placeId: createdPlaceId });
    showToast({ message: t('places.add.sent') });
  }, [createdPlaceId, navigation, showToast, t]);

  const submitForm = handleSubmit(
    values => {
      if (pin) submission.submitDraft({ ...values, lat: pin.lat, lon: pin.lon });
      else showToast({ message: t('places.form.pinRequired'), tone: 'error' });
    },
    () => showToast({ message: t('places.form.invalid'), tone: 'error' }),
  );

  return (
    <ScrollScreen
      title={t('places.add.title')}
      gap={space.x4}
      footer={
        <UploadFooter
          label={t('places.add.submit')}
          uploads={uploads}
          submission={submission}
          onSubmit={submitForm}
        />
      }
    >
      <SegmentedControl
        role="radio"
        label={t('places.form.type')}
        options={PLACE_TYPES.map(type => ({ value: type, label: t(`places.types.${type}`) }))}
        value={typeField.value}
        onChange={type => {
          typeField.onChange(type);
          if (type !== 'gym') resetField('mapLink');
        }}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('places.form.name')}
        autoCapitalize="words"
      />
      {typeField.value === 'gym' && (
        <TextField
          label={t('places.form.mapLink')}
          value={linkField.value}
          onChangeText={linkField.onChange}
          hint={t(`places.form.mapLinkHints.${linkStatus}`)}
          error={linkState.error && t('places.form.mapLinkInvalid')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <PinField
        type={typeField.value}
        value={pin}
        error={formState.isSubmitted && !pin ? t('places.form.pinRequired') : undefined}
        onChange={movePin}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('places.form.address')}
        value={addressField.value ?? geocodedAddress}
      />
      <Controller
        control={control}
        name="equipment"
        render={({ field }) => (
          <EquipmentField
            label={t('places.equipment')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="amenities"
        render={({ field }) => <AmenityField value={field.value} onChange={field.onChange} />}
      />
      <PhotoField uploads={uploads} disabled={submission.isPending} />
      <Text variant="caption" color="quiet">
        {t('places.add.reward', { xp: XP_AWARDS.place })}
      </Text>
      <DuplicateSheet
        duplicates={submission.duplicates}
        onAddAnyway={submission.submitDespiteDuplicates}
        onClose={submission.dismissDuplicates}
      />
      <DiscardGuard hasUnsavedChanges={hasInput && !createdPlaceId} />
    </ScrollScreen>
  );
}
