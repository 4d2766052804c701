import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoUploads } from '../../api/photoUploads';
import { describeError } from '../../i18n/describeError';
import { space } from '../../theme';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface Props {
  label: string;
  uploads: PhotoUploads;
  submission: { isPending: boolean; error: Error | null };
  disabled?: boolean;
  onSubmit(): void;
}

/** The submit button of a form with photos: progress and Cancel while sending, Retry after a failure. */
export function UploadFooter({
  label,
  uploads,
  submission,
  disabled,
  onSubmit,
}: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { items } = uploads;
  const activeIndex = items.findIndex(item => item.mediaId === null);

  if (uploads.isUploading && activeIndex >= 0) {
    const status = t('places.photos.uploading', { number: activeIndex + 1, total: items.length });
    const fraction = items.reduce((sum, item) => sum + item.progress, 0) / items.length;
    return (
      <Row $gap={space.x4}>
        <Column $fill $gap={space.x2}>
          <Text variant="captionStrong" tabular>
            {status}
          </Text>
          <ProgressBar label={status} fraction={fraction} />
        </Column>
        <Button variant="secondary" label={t('common.cancel')} onPress={uploads.cancelUpload} />
      </Row>
    );
  }
  return (
    <>
      {submission.error && (
        <Text role="alert" aria-live="polite" variant="caption" color="destructive">
          {describeError(submission.error, i18n)}
        </Text>
      )}
      <Button
        label={submission.error ? t('common.retry') : label}
        isLoading={submission.isPending}
        disabled={disabled}
        onPress={() => onSubmit()}
      />
    </>
  );
}
