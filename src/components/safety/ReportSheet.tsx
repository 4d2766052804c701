import {
  contentReportFormSchema,
  REPORT_CATEGORIES,
  safetyRoutes,
  type ReportTarget,
} from '@traction/core/api/safety';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/hooks';
import { useToast } from '../../context/ToastContext';
import { useValidatedForm } from '../../i18n/useValidatedForm';
import { Button } from '../Button';
import { FormSheet } from '../DiscardGuard';
import { Pill } from '../Pill';
import { PillField } from '../PillField';
import { Text } from '../Text';
import { FormTextField } from '../TextField';

interface Props {
  /** For a video, `id` is the record's id. */
  target: ReportTarget;
  onClose(): void;
}

/** Reports an athlete or a piece of content to the moderators. */
export function ReportSheet({ target, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { control, handleSubmit, formState } = useValidatedForm(contentReportFormSchema, {
    note: '',
  });
  const { field: category, fieldState } = useController({ control, name: 'category' });
  const report = useApiMutation(safetyRoutes.reportContent, {
    onSuccess() {
      onClose();
      showToast({ message: t('safety.report.sent'), tone: 'success' });
    },
  });
  const submitReport = handleSubmit(values => report.mutate({ body: { ...values, target } }));

  const footer = (
    <Button
      label={t('safety.report.send')}
      isLoading={report.isPending}
      onPress={() => submitReport()}
    />
  );
  return (
    <FormSheet
      title={t(`safety.report.titles.${target.kind}`)}
      hasUnsavedChanges={Boolean(formState.dirtyFields.note)}
      onClose={onClose}
      footer={footer}
    >
      <Text color="quiet">{t('safety.report.message')}</Text>
      <PillField role="radiogroup" label={t('safety.report.category')}>
        {REPORT_CATEGORIES.map(value => (
          <Pill
            key={value}
            role="radio"
            label={t(`safety.categories.${value}`)}
            isSelected={category.value === value}
            onPress={() => category.onChange(value)}
          />
        ))}
      </PillField>
      {fieldState.invalid && (
        <Text role="alert" variant="caption" color="destructive">
          {t('safety.report.categoryRequired')}
        </Text>
      )}
      <FormTextField control={control} name="note" label={t('safety.report.note')} multiline />
    </FormSheet>
  );
}
