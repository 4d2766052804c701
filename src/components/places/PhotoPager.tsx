import type { Photo } from '@traction/core/api/photos';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, type LayoutRectangle } from 'react-native';
import styled from 'styled-components/native';
import { MIN_TARGET_SIZE, space } from '../../theme';
import { IconButton } from '../IconButton';
import { ChevronLeftIcon } from '../icons/ChevronLeftIcon';
import { ChevronRightIcon } from '../icons/ChevronRightIcon';

interface Props {
  photos: Photo[];
  activeIndex: number;
  onIndexChange(index: number): void;
  onEndReached(): void;
}

/** Full-size photos, one per page, turned by swiping or with the arrows. It fills its parent. */
export function PhotoPager({
  photos,
  activeIndex,
  onIndexChange,
  onEndReached,
}: Props): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(activeIndex);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const turnPage = (step: number) => listRef.current?.scrollToIndex({ index: activeIndex + step });

  return (
    <Stage onLayout={event => setLayout(event.nativeEvent.layout)}>
      {layout && (
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          data={photos}
          initialNumToRender={1}
          initialScrollIndex={initialIndex}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          getItemLayout={(_, index) => ({
            index,
            length: layout.width,
            offset: layout.width * index,
          })}
          onScroll={event =>
            onIndexChange(Math.round(event.nativeEvent.contentOffset.x / layout.width))
          }
          onEndReached={onEndReached}
          renderItem={({ item, index }) => (
            <Image
              accessible
              aria-label={t('places.photos.item', { number: index + 1 })}
              source={{ uri: item.url }}
              resizeMode="contain"
              style={{ width: layout.width, height: layout.height }}
            />
          )}
        />
      )}
      {activeIndex > 0 && (
        <Arrow
          $side="left"
          icon={ChevronLeftIcon}
          label={t('places.photos.previous')}
          onPress={() => turnPage(-1)}
        />
      )}
      {activeIndex < photos.length - 1 && (
        <Arrow
          $side="right"
          icon={ChevronRightIcon}
          label={t('places.photos.next')}
          onPress={() => turnPage(1)}
        />
      )}
    </Stage>
  );
}

const Stage = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.mediaBackground};
`;

const Arrow = styled(IconButton)<{ $side: 'left' | 'right' }>`
  position: absolute;
  top: 50%;
  margin-top: -${MIN_TARGET_SIZE / 2}px;
  ${({ $side }) => `${$side}: ${space.x2}px;`}
`;
