import type { PlaceFilters } from '@traction/core/api/map';
import { AMENITIES, EQUIPMENT } from '@traction/core/equipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AMENITY_ICONS, EQUIPMENT_ICONS } from '../icons/placeIcons';
import { Pill } from '../Pill';

interface Props {
  filters: PlaceFilters;
  onChange(changes: PlaceFilters): void;
}

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

/** One pill per item of equipment. */
export function EquipmentPills({ filters: { equipment = [] }, onChange }: Props): ReactElement[] {
  const { t } = useTranslation();
  return EQUIPMENT.map(item => (
    <Pill
      key={item}
      label={t(`common.equipment.${item}`)}
      icon={EQUIPMENT_ICONS[item]}
      isSelected={equipment.includes(item)}
      onPress={() => onChange({ equipment: toggleItem(equipment, item) })}
    />
  ));
}

/** One pill per amenity. */
export function AmenityPills({ filters: { amenities = [] }, onChange }: Props): ReactElement[] {
  const { t } = useTranslation();
  return AMENITIES.map(amenity => (
    <Pill
      key={amenity}
      label={t(`common.amenities.${amenity}`)}
      icon={AMENITY_ICONS[amenity]}
      isSelected={amenities.includes(amenity)}
      onPress={() => onChange({ amenities: toggleItem(amenities, amenity) })}
    />
  ));
}
