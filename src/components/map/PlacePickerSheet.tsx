import type { PlaceSummary } from '@traction/core/api/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { isSearchable, useNearestPlaces, usePlaceSearch } from '../../api/map';
import { usePosition } from '../../context/PositionContext';
import { space } from '../../theme';
import { EmptyState } from '../EmptyState';
import { MagnifierIcon } from '../icons/MagnifierIcon';
import { List } from '../List';
import { QueryView } from '../QueryView';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { PlaceRow } from './PlaceRow';

interface Props {
  onSelect(place: PlaceSummary): void;
  onClose(): void;
}

/** Picks an approved place among the nearest ones, or by name. The caller closes it. */
export function PlacePickerSheet({ onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { center } = usePosition();
  const [text, setText] = useState('');
  const nearestQuery = useNearestPlaces(center);
  const searchQuery = usePlaceSearch(text, center);

  const isSearching = isSearchable(text);
  const places = isSearching ? searchQuery.data?.places : nearestQuery.data;

  return (
    <Sheet title={t('map.picker.title')} onClose={onClose} isFullHeight>
      <Toolbar>
        <SearchField label={t('map.search.label')} value={text} onChangeText={setText} />
      </Toolbar>
      <List
        data={places?.filter(place => place.status === 'approved')}
        gap={space.x2}
        renderItem={({ item }) => <PlaceRow place={item} onPress={() => onSelect(item)} />}
        ListEmptyComponent={
          <QueryView<unknown> query={isSearching ? searchQuery : nearestQuery}>
            {() => (
              <EmptyState
                icon={MagnifierIcon}
                title={t(isSearching ? 'map.search.emptyTitle' : 'map.picker.emptyTitle')}
                message={t(isSearching ? 'map.search.emptyMessage' : 'map.picker.emptyMessage')}
              />
            )}
          </QueryView>
        }
      />
    </Sheet>
  );
}

const Toolbar = styled.View`
  padding: 0 ${space.x4}px ${space.x2}px;
`;
