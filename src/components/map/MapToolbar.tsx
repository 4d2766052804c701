import { countFilters } from '@traction/core/placeFilters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { space } from '../../theme';
import { IconButton } from '../IconButton';
import { ChevronLeftIcon } from '../icons/ChevronLeftIcon';
import { FilterIcon } from '../icons/FilterIcon';
import { Column, Row } from '../Layout';
import { PillScroller } from '../Pill';
import { SearchField } from '../SearchField';
import { EquipmentPills } from './FilterPills';
import type { FilterControls } from './useMapFilters';
import type { SearchControls } from './useMapSearch';

const BUTTON_SIZE = 48;

interface Props {
  search: SearchControls;
  filterControls: FilterControls;
}

/** The search field, the filter button and the equipment pills, floating over the map. */
export function MapToolbar({ search, filterControls }: Props): ReactElement {
  const { t } = useTranslation();
  const { filters, changeFilters, setIsSheetOpen } = filterControls;
  const count = countFilters(filters);
  return (
    <Container $gap={space.x1} pointerEvents="box-none">
      <Row $gap={space.x2}>
        {search.isOpen && (
          <IconButton
            icon={ChevronLeftIcon}
            label={t('common.back')}
            size={BUTTON_SIZE}
            onPress={search.closeSearch}
          />
        )}
        <Column $fill>
          <SearchField
            label={t('map.search.label')}
            value={search.text}
            onChangeText={search.setText}
            onFocus={search.openSearch}
            maxFontSizeMultiplier={1.3}
          />
        </Column>
        {!search.isOpen && (
          <IconButton
            icon={FilterIcon}
            label={count > 0 ? t('map.filters.buttonWithCount', { count }) : t('map.filters.title')}
            size={BUTTON_SIZE}
            count={count}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {!search.isOpen && (
        <PillScroller>
          <EquipmentPills filters={filters} onChange={changeFilters} />
        </PillScroller>
      )}
    </Container>
  );
}

const Container = styled(Column)`
  padding: ${space.x3}px ${space.x4}px ${space.x2}px;
`;
