import {
  MAX_REVIEW_LENGTH,
  reviewContentSchema,
  type ReviewContent,
} from '@traction/core/api/reviews';
import { countCharacters } from '@traction/core/text';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useValidatedForm } from '../../i18n/useValidatedForm';
import { Button } from '../Button';
import { FormSheet } from '../DiscardGuard';
import { FormTextField } from '../TextField';
import { StarInput } from './StarInput';

interface Props {
  initialContent: ReviewContent;
  onSave(content: ReviewContent): Promise<void>;
  onClose(): void;
}

/** Writes or edits the athlete's review. */
export function ReviewSheet({ initialContent, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { control, handleSubmit, formState } = useValidatedForm(
    reviewContentSchema,
    initialContent,
  );
  const { field: starsField } = useController({ control, name: 'stars' });
  const length = countCharacters(useWatch({ control, name: 'text' }) ?? '');
  const submitReview = handleSubmit(content => onSave(content).then(onClose, showError));

  return (
    <FormSheet
      title={t('places.reviews.mine')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => submitReview()}
        />
      }
    >
      <StarInput value={starsField.value} onChange={starsField.onChange} />
      <FormTextField
        control={control}
        name="text"
        label={t('places.reviews.text')}
        placeholder={t('places.reviews.placeholder')}
        hint={t('places.reviews.length', { length, max: MAX_REVIEW_LENGTH })}
        multiline
      />
    </FormSheet>
  );
}
