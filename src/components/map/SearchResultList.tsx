import type { PlaceSummary, SearchResults, Town } from '@traction/core/api/map';
import type { Coordinates } from '@traction/core/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { isSearchable, usePlaceSearch } from '../../api/map';
import { space } from '../../theme';
import { EmptyState } from '../EmptyState';
import { MagnifierIcon } from '../icons/MagnifierIcon';
import { MapIcon } from '../icons/MapIcon';
import { PinIcon } from '../icons/PinIcon';
import { ListGroup, ListRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { SectionLabel } from '../SectionLabel';
import { useScrollProps } from '../useScrollProps';
import { PlaceRow } from './PlaceRow';

interface Props {
  text: string;
  origin: Coordinates;
  onTownPress(town: Town): void;
  onPlacePress(place: PlaceSummary): void;
}

/** The towns and places that match `text`. */
export function SearchResultList({ text, origin, onTownPress, onPlacePress }: Props): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useScrollProps({ gap: space.x2 });
  const query = usePlaceSearch(text, origin);

  function renderResults({ towns, places }: SearchResults): ReactElement {
    if (towns.length + places.length === 0) {
      return (
        <EmptyState
          icon={MagnifierIcon}
          title={t('map.search.emptyTitle')}
          message={t('map.search.emptyMessage')}
        />
      );
    }
    return (
      <>
        {towns.length > 0 && (
          <>
            <SectionLabel title={t('map.search.towns')} />
            <ListGroup>
              {towns.map(town => (
                <ListRow
                  key={town.id}
                  icon={PinIcon}
                  color="quiet"
                  title={town.name}
                  subtitle={town.region}
                  onPress={() => onTownPress(town)}
                />
              ))}
            </ListGroup>
          </>
        )}
        {places.length > 0 && <SectionLabel title={t('map.search.places')} />}
        {places.map(place => (
          <PlaceRow key={place.id} place={place} onPress={() => onPlacePress(place)} />
        ))}
      </>
    );
  }

  return (
    <KeyboardAwareColumn behavior="padding">
      <ScrollView {...scrollProps} keyboardDismissMode="on-drag">
        {isSearchable(text) ? (
          <QueryView query={query} skeletonHeights={[70, 70, 70]}>
            {renderResults}
          </QueryView>
        ) : (
          <EmptyState
            icon={MapIcon}
            title={t('map.search.hintTitle')}
            message={t('map.search.hintMessage')}
          />
        )}
      </ScrollView>
    </KeyboardAwareColumn>
  );
}

const KeyboardAwareColumn = styled.KeyboardAvoidingView`
  flex: 1;
`;
