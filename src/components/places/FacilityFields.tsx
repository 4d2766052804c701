import { AMENITIES, EQUIPMENT, type Amenities, type Equipment } from '@traction/core/equipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AMENITY_ICONS, EQUIPMENT_ICONS } from '../icons/placeIcons';
import { Pill } from '../Pill';
import { PillGroup } from './PillGroup';

interface Props<Value> {
  value: Value | undefined;
  onChange(value: Value): void;
}

/** The form field that ticks equipment. */
export function EquipmentField({ value = [], onChange }: Props<Equipment[]>): ReactElement {
  const { t } = useTranslation();
  return (
    <PillGroup label={t('places.equipment')}>
      {EQUIPMENT.map(equipment => {
        const isSelected = value.includes(equipment);
        return (
          <Pill
            key={equipment}
            icon={EQUIPMENT_ICONS[equipment]}
            label={t(`common.equipment.${equipment}`)}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected ? value.filter(item => item !== equipment) : [...value, equipment],
              )
            }
          />
        );
      })}
    </PillGroup>
  );
}

/** The form field that ticks amenities. */
export function AmenityField({ value = {}, onChange }: Props<Partial<Amenities>>): ReactElement {
  const { t } = useTranslation();
  return (
    <PillGroup label={t('places.amenities')}>
      {AMENITIES.map(amenity => (
        <Pill
          key={amenity}
          icon={AMENITY_ICONS[amenity]}
          label={t(`common.amenities.${amenity}`)}
          isSelected={value[amenity] === true}
          onPress={() => onChange({ ...value, [amenity]: !value[amenity] })}
        />
      ))}
    </PillGroup>
  );
}
