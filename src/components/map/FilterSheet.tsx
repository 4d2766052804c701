import { PLACE_TYPES } from '@traction/core/equipment';
import { countFilters, MIN_RATING_OPTIONS } from '@traction/core/placeFilters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Button } from '../Button';
import { PhotoIcon } from '../icons/PhotoIcon';
import { ShieldIcon } from '../icons/ShieldIcon';
import { StarIcon } from '../icons/StarIcon';
import { Column, Row } from '../Layout';
import { ListGroup, SwitchRow } from '../ListRow';
import { Pill } from '../Pill';
import { ProBadge } from '../ProBadge';
import { SectionLabel } from '../SectionLabel';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { AmenityPills, EquipmentPills } from './FilterPills';
import type { FilterControls } from './useMapFilters';

const TYPE_OPTIONS = ['all', ...PLACE_TYPES] as const;

/** Every filter of the map. Each change applies at once. */
export function FilterSheet({ controls }: { controls: FilterControls }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { filters, changeFilters, changeProFilters, clearFilters } = controls;
  const closeSheet = () => controls.setIsSheetOpen(false);

  const footer = (
    <Row $gap={space.x2} $wrap>
      {countFilters(filters) > 0 && (
        <Button label={t('map.filters.clear')} variant="secondary" onPress={clearFilters} fill />
      )}
      <Button label={t('map.filters.apply')} onPress={closeSheet} fill />
    </Row>
  );

  return (
    <Sheet title={t('map.filters.title')} onClose={closeSheet} footer={footer}>
      <SegmentedControl
        role="radio"
        label={t('map.filters.type')}
        options={TYPE_OPTIONS.map(value => ({ value, label: t(`map.filters.types.${value}`) }))}
        value={filters.type ?? 'all'}
        onChange={value => changeFilters({ type: value === 'all' ? undefined : value })}
      />
      <SectionLabel title={t('map.filters.equipment')} />
      <Pills $wrap>
        <EquipmentPills filters={filters} onChange={changeFilters} />
      </Pills>
      <SectionLabel title={t('map.filters.amenities')} />
      <Pills $wrap>
        <AmenityPills filters={filters} onChange={changeFilters} />
      </Pills>
      <ProLabel $gap={space.x2}>
        <Text role="heading" variant="eyebrow" color="quiet">
          {t('map.filters.advanced')}
        </Text>
        <ProBadge />
      </ProLabel>
      <ListGroup>
        <RatingField $gap={space.x2}>
          <Text variant="bodyStrong">{t('map.filters.minRating')}</Text>
          <Pills $wrap role="group" aria-label={t('map.filters.minRating')}>
            {MIN_RATING_OPTIONS.map(rating => {
              const isSelected = filters.minRating === rating;
              return (
                <Pill
                  key={rating}
                  label={t('map.filters.ratingOption', { rating: formatNumber(rating, 1) })}
                  icon={StarIcon}
                  isSelected={isSelected}
                  onPress={() => changeProFilters({ minRating: isSelected ? undefined : rating })}
                />
              );
            })}
          </Pills>
        </RatingField>
        <SwitchRow
          icon={ShieldIcon}
          title={t('map.filters.verified')}
          subtitle={t('map.filters.verifiedHint')}
          value={filters.verified ?? false}
          onChange={isOn => changeProFilters({ verified: isOn || undefined })}
        />
        <SwitchRow
          icon={PhotoIcon}
          title={t('map.filters.hasPhotos')}
          value={filters.hasPhotos ?? false}
          onChange={isOn => changeProFilters({ hasPhotos: isOn || undefined })}
        />
      </ListGroup>
    </Sheet>
  );
}

// A pill's touch target is taller than its body, which adds to the gap between lines.
const Pills = styled(Row)`
  row-gap: ${space.x1}px;
  column-gap: ${space.x2}px;
  margin: -${space.x1}px 0;
`;

const ProLabel = styled(Row)`
  padding: ${space.x2}px 2px 0;
`;

const RatingField = styled(Column)`
  padding: ${space.x3}px ${space.x4}px;
`;
