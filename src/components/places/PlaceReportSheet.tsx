import { placeRoutes } from '@traction/core/api/places';
import { REPORT_KINDS, reportInputSchema, reportRoutes } from '@traction/core/api/reports';
import { submissionRoutes } from '@traction/core/api/submissions';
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
import { FormTextField } from '../TextField';

interface Props {
  placeId: string;
  onClose(): void;
}

/** Reports broken equipment, construction or lost access. */
export function PlaceReportSheet({ placeId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { control, handleSubmit, formState } = useValidatedForm(reportInputSchema, {
    kind: 'broken',
    note: '',
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const submission = useApiMutation(reportRoutes.createReport, {
    invalidates: [placeRoutes.getPlace, submissionRoutes.listSubmissions],
    onSuccess() {
      onClose();
      showToast({ message: t('places.report.sent') });
    },
  });
  const submitReport = handleSubmit(body => submission.mutate({ params: { id: placeId }, body }));

  return (
    <FormSheet
      title={t('places.report.title')}
      hasUnsavedChanges={formState.dirtyFields.note === true}
      onClose={onClose}
      footer={
        <Button
          label={t('common.send')}
          isLoading={submission.isPending}
          onPress={() => submitReport()}
        />
      }
    >
      <PillField role="radiogroup" label={t('places.report.kind')}>
        {REPORT_KINDS.map(kind => (
          <Pill
            key={kind}
            role="radio"
            label={t(`places.report.kinds.${kind}`)}
            isSelected={kind === kindField.value}
            onPress={() => kindField.onChange(kind)}
          />
        ))}
      </PillField>
      <FormTextField
        control={control}
        name="note"
        label={t('places.form.note')}
        hint={t('places.form.noteHint')}
        multiline
      />
    </FormSheet>
  );
}
