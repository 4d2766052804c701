import { createTextSchema } from '@traction/core/api/fields';
import { MAX_REASON_LENGTH } from '@traction/core/api/moderation';
import type { LocalizedText } from '@traction/core/locale';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatters } from '../../i18n/format';
import { useValidatedForm } from '../../i18n/useValidatedForm';
import { Button } from '../Button';
import { FormSheet } from '../DiscardGuard';
import { Pill } from '../Pill';
import { PillField } from '../PillField';
import { FormTextField } from '../TextField';

const formSchema = z.object({ reason: createTextSchema(1, MAX_REASON_LENGTH) });

interface Props {
  title: string;
  presets: LocalizedText[];
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm(reason: string): void;
  onClose(): void;
}

/** Asks a moderator for a reason: a preset fills the text, which stays editable. */
export function ReasonSheet({
  title,
  presets,
  confirmLabel,
  isLoading,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useValidatedForm(formSchema, { reason: '' });
  const presetTexts = presets.map(useFormatters().localizeText);
  const reason = useWatch({ control, name: 'reason' });
  const submitReason = handleSubmit(values => onConfirm(values.reason));

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={reason !== '' && !presetTexts.includes(reason)}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          variant="destructive"
          isLoading={isLoading}
          onPress={() => submitReason()}
        />
      }
    >
      <PillField label={t('moderation.reason.presets')} role="radiogroup">
        {presetTexts.map(preset => (
          <Pill
            key={preset}
            role="radio"
            label={preset}
            isSelected={preset === reason}
            onPress={() => setValue('reason', preset, { shouldValidate: true })}
          />
        ))}
      </PillField>
      <FormTextField
        control={control}
        name="reason"
        label={t('moderation.reason.label')}
        multiline
      />
    </FormSheet>
  );
}
