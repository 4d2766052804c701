import { photoRoutes, type Photo } from '@traction/core/api/photos';
import { submissionRoutes } from '@traction/core/api/submissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/hooks';
import { PLACE_READ_ROUTES } from '../../api/places';
import { useAccountGuard } from '../../navigation/useAccountGuard';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconButton } from '../IconButton';
import { DeleteIcon } from '../icons/DeleteIcon';
import { FlagIcon } from '../icons/FlagIcon';
import { ReportSheet } from '../safety/ReportSheet';

interface Props {
  photo: Photo;
  onDeleted(): void;
}

/** Deletes the athlete's own photo, or reports someone else's. */
export function PhotoActionButton({ photo, onDeleted }: Props): ReactElement | null {
  const { t } = useTranslation();
  const requireAccount = useAccountGuard();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = requireAccount(() => setIsSheetOpen(true));
  const closeSheet = () => setIsSheetOpen(false);
  const deletion = useApiMutation(photoRoutes.deletePhoto, {
    invalidates: [...PLACE_READ_ROUTES, photoRoutes.listPhotos, submissionRoutes.listSubmissions],
    onSuccess() {
      closeSheet();
      onDeleted();
    },
  });

  if (photo.isMine) {
    return (
      <>
        <IconButton icon={DeleteIcon} label={t('places.photos.delete')} onPress={openSheet} />
        {isSheetOpen && (
          <ConfirmationSheet
            title={t('places.photos.deleteTitle')}
            message={t('places.photos.deleteMessage')}
            confirmLabel={t('common.delete')}
            isDestructive
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate({ params: { id: photo.id } })}
            onCancel={closeSheet}
          />
        )}
      </>
    );
  }
  if (photo.status === 'pending') return null;
  return (
    <>
      <IconButton icon={FlagIcon} label={t('safety.report.titles.photo')} onPress={openSheet} />
      {isSheetOpen && <ReportSheet target={{ kind: 'photo', id: photo.id }} onClose={closeSheet} />}
    </>
  );
}
