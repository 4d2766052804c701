import {
  DEFAULT_NOTICE_DAYS,
  noticeInputSchema,
  type NoticeInput,
} from '@traction/core/api/placeModeration';
import type { ReportKind } from '@traction/core/api/reports';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useValidatedForm } from '../../i18n/useValidatedForm';
import { space } from '../../theme';
import { Button } from '../Button';
import { FormSheet } from '../DiscardGuard';
import { Row } from '../Layout';
import { ListGroup, SwitchRow } from '../ListRow';
import { Text } from '../Text';
import { FormTextField } from '../TextField';

const formSchema = noticeInputSchema.pick({ text: true });

interface Props {
  kind: ReportKind;
  isLoading: boolean;
  onConfirm(notice: NoticeInput | undefined): void;
  onClose(): void;
}

/** Approves a report, with or without a public notice on its place. */
export function NoticeSheet({ kind, isLoading, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { control, handleSubmit, formState } = useValidatedForm(formSchema, { text: '' });
  const [hasNotice, setHasNotice] = useState(kind !== 'other');
  const [endDate, setEndDate] = useState(() => addDays(new Date(), DEFAULT_NOTICE_DAYS));
  const submitForm = handleSubmit(({ text }) =>
    onConfirm(hasNotice ? { text, endsAt: endOfDay(endDate).toISOString() } : undefined),
  );

  return (
    <FormSheet
      title={t('moderation.notice.title')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('moderation.approve')}
          isLoading={isLoading}
          onPress={() => submitForm()}
        />
      }
    >
      <ListGroup>
        <SwitchRow
          title={t('moderation.notice.toggle')}
          subtitle={t(`places.report.kinds.${kind}`)}
          value={hasNotice}
          onChange={setHasNotice}
        />
      </ListGroup>
      {hasNotice && (
        <>
          <Row $wrap $gap={space.x2} $justify="space-between">
            <Text variant="bodyStrong">{t('moderation.notice.endDate')}</Text>
            <DateTimePicker
              mode="date"
              label={t('moderation.notice.endDate')}
              value={endDate}
              minimumDate={new Date()}
              onChange={setEndDate}
            />
          </Row>
          <FormTextField
            control={control}
            name="text"
            label={t('moderation.notice.text')}
            multiline
          />
        </>
      )}
    </FormSheet>
  );
}
