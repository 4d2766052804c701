import { photoRoutes } from '@traction/core/api/photos';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { usePlace } from '../../api/places';
import { EmptyState } from '../../components/EmptyState';
import { PhotoIcon } from '../../components/icons/PhotoIcon';
import { PhotoActionButton } from '../../components/places/PhotoActionButton';
import { PhotoPager } from '../../components/places/PhotoPager';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';

/** The gallery of a place. It starts with the photos of the strip, then pages through the rest. */
export function PlacePhotosScreen({ navigation, route }: ScreenProps<'PlacePhotos'>): ReactElement {
  const { placeId, initialIndex } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { photos: stripPhotos = [], photoCount = 0 } = usePlace(placeId).data ?? {};
  const listQuery = useApiList(
    photoRoutes.listPhotos,
    { params: { id: placeId }, query: {} },
    { persistence: 'none' },
  );
  const [scrollIndex, setScrollIndex] = useState(initialIndex);

  const listedPhotos = listQuery.data?.items ?? [];
  const photos = [
    ...stripPhotos,
    ...listedPhotos.filter(({ id }) => !stripPhotos.some(photo => photo.id === id)),
  ];
  const activeIndex = Math.max(0, Math.min(scrollIndex, photos.length - 1));
  const activePhoto = photos[activeIndex];

  if (!activePhoto) {
    return (
      <Screen title={t('places.photos.title')}>
        <EmptyState
          icon={PhotoIcon}
          title={t('places.photos.empty')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      eyebrow={
        activePhoto.status === 'pending'
          ? t('places.status.pending')
          : formatDate(activePhoto.createdAt)
      }
      title={t('places.photos.position', {
        number: activeIndex + 1,
        total: listQuery.hasNextPage ? photoCount : photos.length,
      })}
      actions={<PhotoActionButton photo={activePhoto} onDeleted={navigation.goBack} />}
    >
      <PhotoPager
        photos={photos}
        activeIndex={activeIndex}
        onIndexChange={setScrollIndex}
        onEndReached={() =>
          listQuery.hasNextPage && listQuery.fetchNextPage({ cancelRefetch: false })
        }
      />
    </Screen>
  );
}
