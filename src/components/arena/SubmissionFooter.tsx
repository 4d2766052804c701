import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordSubmission } from '../../api/recordSubmission';
import { describeError } from '../../i18n/describeError';
import { space } from '../../theme';
import { Button } from '../Button';
import { RefreshIcon } from '../icons/RefreshIcon';
import { UploadIcon } from '../icons/UploadIcon';
import { Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { FieldError } from './FieldError';

interface Props {
  submission: RecordSubmission;
  /** True while a banner explains why nothing can be sent. */
  isBlocked: boolean;
  onSubmit(): void;
}

/** The send button of the record form, replaced by the upload's progress while it runs. */
export function SubmissionFooter({
  submission: { progress, error, cancelSubmission },
  isBlocked,
  onSubmit,
}: Props): ReactElement {
  const { t, i18n } = useTranslation();
  if (progress === null) {
    return (
      <>
        {error && <FieldError message={describeError(error, i18n)} />}
        <Button
          label={error ? t('common.retry') : t('arena.form.send')}
          icon={error ? RefreshIcon : UploadIcon}
          disabled={isBlocked}
          onPress={onSubmit}
        />
      </>
    );
  }

  const isUploading = progress < 1;
  const label = t(isUploading ? 'arena.form.uploading' : 'arena.form.saving');
  return (
    <>
      <Row $gap={space.x2}>
        <Text variant="captionStrong" fill>
          {label}
        </Text>
        <Text variant="captionStrong" color="quiet" tabular>
          {t('arena.form.percent', { count: Math.floor(progress * 100) })}
        </Text>
      </Row>
      <ProgressBar label={label} fraction={progress} />
      <Button
        label={t('arena.form.cancelUpload')}
        variant="plain"
        isCompact
        disabled={!isUploading}
        onPress={cancelSubmission}
      />
    </>
  );
}
