import { EQUIPMENT, type Equipment } from '@traction/core/equipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EQUIPMENT_ICONS } from './icons/placeIcons';
import { Pill } from './Pill';
import { PillField } from './PillField';

interface Props {
  label: string;
  value: readonly Equipment[] | undefined;
  onChange(value: Equipment[]): void;
}

/** Selects any number of equipment items. */
export function EquipmentField({ label, value = [], onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PillField label={label}>
      {EQUIPMENT.map(item => {
        const isSelected = value.includes(item);
        return (
          <Pill
            key={item}
            label={t(`common.equipment.${item}`)}
            icon={EQUIPMENT_ICONS[item]}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? value.filter(other => other !== item) : [...value, item])
            }
          />
        );
      })}
    </PillField>
  );
}
