import { AMENITIES, type Amenities } from '@traction/core/equipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AMENITY_ICONS } from '../icons/placeIcons';
import { Pill } from '../Pill';
import { PillField } from '../PillField';

interface Props {
  value: Partial<Amenities> | undefined;
  onChange(value: Partial<Amenities>): void;
}

/** The form field that ticks amenities. */
export function AmenityField({ value = {}, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PillField label={t('places.amenities')}>
      {AMENITIES.map(amenity => (
        <Pill
          key={amenity}
          icon={AMENITY_ICONS[amenity]}
          label={t(`common.amenities.${amenity}`)}
          isSelected={value[amenity] === true}
          onPress={() => onChange({ ...value, [amenity]: !value[amenity] })}
        />
      ))}
    </PillField>
  );
}
