import type { PlaceFilters, PlaceSummary } from '@traction/core/api/map';
import type { Coordinates } from '@traction/core/geo';
import { countFilters } from '@traction/core/placeFilters';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearestPlaces } from '../../api/map';
import { space } from '../../theme';
import { Button } from '../Button';
import { AddIcon } from '../icons/AddIcon';
import { Column, Row } from '../Layout';
import { List } from '../List';
import { SectionLabel } from '../SectionLabel';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { PlaceRow } from './PlaceRow';

const COLLAPSED_ROW_COUNT = 2;

interface Props {
  origin: Coordinates;
  filters: PlaceFilters;
  isViewportEmpty: boolean;
  /** Keep its identity between renders: the map renders again at every pan. */
  onPlacePress(place: PlaceSummary): void;
  onAddPlace(): void;
  onClearFilters(): void;
}

/** The places nearest to `origin`, under the next step to take when the map shows none. */
export function NearestList({
  origin,
  filters,
  isViewportEmpty,
  onPlacePress,
  onAddPlace,
  onClearFilters,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { data: places, error, refetch } = useNearestPlaces(origin, filters);

  function renderNotice(): ReactElement | null {
    if (!places && error) {
      return (
        <Notice title={t('common.errors.title')} message={t('map.nearest.errorMessage')}>
          <Button
            label={t('common.retry')}
            variant="secondary"
            onPress={() => refetch()}
            isCompact
          />
        </Notice>
      );
    }
    if (!isViewportEmpty && places?.length !== 0) return null;
    return countFilters(filters) > 0 ? (
      <Notice title={t('map.nearest.noMatchTitle')} message={t('map.nearest.noMatchMessage')}>
        <Button
          label={t('map.filters.clear')}
          variant="secondary"
          onPress={onClearFilters}
          isCompact
        />
      </Notice>
    ) : (
      <Notice title={t('map.nearest.emptyTitle')} message={t('map.nearest.emptyMessage')}>
        <Button label={t('map.addPlace')} icon={AddIcon} onPress={onAddPlace} isCompact />
      </Notice>
    );
  }

  const notice = renderNotice();
  const header = notice && (
    <Column $gap={space.x3}>
      {notice}
      {Boolean(places?.length) && <SectionLabel title={t('map.nearest.furtherAway')} />}
    </Column>
  );

  return (
    <List
      data={places}
      gap={space.x2}
      initialNumToRender={COLLAPSED_ROW_COUNT}
      windowSize={3}
      renderItem={({ item }) => <NearestRow place={item} onPlacePress={onPlacePress} />}
      ListHeaderComponent={header ?? undefined}
      ListEmptyComponent={header ? undefined : <Skeleton heights={[70, 70, 70]} />}
    />
  );
}

const NearestRow = memo(function NearestRowContent({
  place,
  onPlacePress,
}: Pick<Props, 'onPlacePress'> & { place: PlaceSummary }): ReactElement {
  return <PlaceRow place={place} onPress={() => onPlacePress(place)} />;
});

interface NoticeProps {
  title: string;
  message: string;
  children: ReactElement;
}

/** An empty or error state that is low enough for the collapsed panel. */
function Notice({ title, message, children }: NoticeProps): ReactElement {
  return (
    <Column $gap={space.x2}>
      <Column $gap={2}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.3}>
          {message}
        </Text>
      </Column>
      <Row>{children}</Row>
    </Column>
  );
}
