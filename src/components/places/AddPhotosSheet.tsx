import { useMutation, useQueryClient } from '@tanstack/react-query';
import { photoRoutes } from '@traction/core/api/photos';
import { placeRoutes } from '@traction/core/api/places';
import { submissionRoutes } from '@traction/core/api/submissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateRoutes } from '../../api/hooks';
import { usePhotoUploads } from '../../api/photoUploads';
import { useAuth } from '../../context/AuthContext';
import { useToast } from '../../context/ToastContext';
import { FormSheet } from '../DiscardGuard';
import { Text } from '../Text';
import { PhotoField } from './PhotoField';
import { UploadFooter } from './UploadFooter';

interface Props {
  placeId: string;
  onClose(): void;
}

/** Submits photos of an existing place for moderation. */
export function AddPhotosSheet({ placeId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useAuth();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const uploads = usePhotoUploads();
  const hasPhotos = uploads.items.length > 0;

  async function attachPhotos(mediaIds: string[]): Promise<void> {
    await api.call(photoRoutes.addPhotos, { params: { id: placeId }, body: { mediaIds } });
    invalidateRoutes(queryClient, [placeRoutes.getPlace, submissionRoutes.listSubmissions]);
    onClose();
    showToast({ message: t('places.photos.sent', { count: mediaIds.length }) });
  }
  const submission = useMutation({ mutationFn: () => uploads.submitWithPhotos(attachPhotos) });

  const footer = (
    <UploadFooter
      label={t('common.send')}
      uploads={uploads}
      submission={submission}
      disabled={!hasPhotos}
      onSubmit={() => submission.mutate()}
    />
  );
  return (
    <FormSheet
      title={t('places.photos.addTitle')}
      hasUnsavedChanges={hasPhotos}
      footer={footer}
      onClose={onClose}
    >
      <Text color="quiet">{t('places.photos.advice')}</Text>
      <PhotoField uploads={uploads} disabled={submission.isPending} />
    </FormSheet>
  );
}
