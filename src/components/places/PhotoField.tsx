import { MAX_PHOTOS_PER_SUBMISSION } from '@traction/core/api/photos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { PhotoUploads } from '../../api/photoUploads';
import { radius, space } from '../../theme';
import { CameraIcon } from '../icons/CameraIcon';
import { CloseIcon } from '../icons/CloseIcon';
import { Column, Row } from '../Layout';
import { useMediaPicker } from '../media/useMediaPicker';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PHOTO_TILE_SIZE, PhotoTile } from './PhotoTile';

interface Props {
  uploads: PhotoUploads;
  disabled: boolean;
}

/** The form field that picks and removes photos. */
export function PhotoField({ uploads, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const picker = useMediaPicker();
  const freeSlotCount = MAX_PHOTOS_PER_SUBMISSION - uploads.items.length;
  const failedIndex = uploads.items.findIndex(item => item.hasFailed);

  return (
    <Column $gap={space.x2}>
      <Text variant="captionStrong" color="quiet" tabular>
        {t('places.photos.field', { count: uploads.items.length, max: MAX_PHOTOS_PER_SUBMISSION })}
      </Text>
      <Row $wrap $gap={space.x2}>
        {uploads.items.map((item, index) => (
          <PhotoTile
            key={item.key}
            uri={item.media.uri}
            aria-label={t('places.photos.remove', { number: index + 1 })}
            badgeIcon={CloseIcon}
            borderColor={item.hasFailed ? 'destructive' : 'hairline'}
            disabled={disabled}
            onPress={() => uploads.removePhoto(item.key)}
          />
        ))}
        {freeSlotCount > 0 && (
          <AddTile
            aria-label={t('places.photos.pick')}
            disabled={disabled}
            onPress={() => void picker.pickPhotos(freeSlotCount).then(uploads.addPhotos)}
          >
            <CameraIcon size={26} color="action" />
          </AddTile>
        )}
      </Row>
      {failedIndex >= 0 && (
        <Text variant="caption" color="destructive">
          {t('places.photos.failed', { number: failedIndex + 1 })}
        </Text>
      )}
      {picker.sheet}
    </Column>
  );
}

const AddTile = styled(Touchable)`
  width: ${PHOTO_TILE_SIZE}px;
  height: ${PHOTO_TILE_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.button}px;
  border: 1.5px dashed ${({ theme }) => theme.colors.quiet};
`;
