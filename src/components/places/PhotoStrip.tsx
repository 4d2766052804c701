import type { Place } from '@traction/core/api/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, StyleSheet, useWindowDimensions } from 'react-native';
import styled, { css } from 'styled-components/native';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { radius, space } from '../../theme';
import { ClockIcon } from '../icons/ClockIcon';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { PlaceIllustration } from './PlaceIllustration';

const NEXT_PHOTO_PEEK = 44;
const LIST_STYLE = { marginHorizontal: -space.x4 };
const CONTENT_STYLE = { gap: space.x2, paddingHorizontal: space.x4 };

/** A place's photos. The drawing shows when it has none, and under each photo until it loads. */
export function PhotoStrip({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const fullWidth = useWindowDimensions().width - 2 * space.x4;
  const width = place.photos.length > 1 ? fullWidth - NEXT_PHOTO_PEEK : fullWidth;

  if (place.photos.length === 0) {
    return (
      <Frame>
        <PlaceIllustration type={place.type} />
      </Frame>
    );
  }
  return (
    <FlatList
      horizontal
      data={place.photos}
      initialNumToRender={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + space.x2}
      decelerationRate="fast"
      style={LIST_STYLE}
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({ item: photo, index }) => (
        <PhotoButton
          aria-label={t(
            photo.status === 'pending' ? 'places.photos.pendingItem' : 'places.photos.item',
            { number: index + 1 },
          )}
          style={{ width }}
          onPress={() =>
            navigation.navigate('PlacePhotos', { placeId: place.id, initialIndex: index })
          }
        >
          <PlaceIllustration type={place.type} />
          <Image
            source={{ uri: photo.url }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
          {photo.status === 'pending' && (
            <Corner>
              <Tag icon={ClockIcon} label={t('places.status.pending')} />
            </Corner>
          )}
        </PhotoButton>
      )}
    />
  );
}

const frameStyle = css`
  height: 180px;
  overflow: hidden;
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Frame = styled.View`
  ${frameStyle}
`;

const PhotoButton = styled(Touchable)`
  ${frameStyle}
`;

const Corner = styled.View`
  position: absolute;
  top: ${space.x3}px;
  left: ${space.x3}px;
`;
