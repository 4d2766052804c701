import type { Plan, PlanItem } from '@traction/core/api/training';
import type { Equipment } from '@traction/core/equipment';
import { fitPlanDay } from '@traction/core/workout/fitting';
import { listSupersetLabels } from '@traction/core/workout/supersets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTraining } from '../../../context/TrainingContext';
import { useStartWorkout } from '../../../context/useStartWorkout';
import { useFormatters } from '../../../i18n/format';
import { Banner } from '../../Banner';
import { Button } from '../../Button';
import { EquipmentField } from '../../EquipmentField';
import { PlayIcon } from '../../icons/PlayIcon';
import { Pill } from '../../Pill';
import { PillField } from '../../PillField';
import { ScrollScreen } from '../../Screen';
import { SectionLabel } from '../../SectionLabel';
import { Skeleton } from '../../Skeleton';
import { usePlanDays } from '../plans/usePlanDays';
import { FittedItemCard } from './FittedItemCard';

interface Props {
  plan: Plan;
  placeId: string;
  isLoading: boolean;
  /** Absent when the place is neither cached nor reachable. */
  place?: { name: string; equipment: Equipment[] };
}

/** A plan day fitted to a place's equipment, which the athlete can adjust before starting. */
export function FittedDayForm({ plan, placeId, isLoading, place }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const { getExercise } = useTraining();
  const { startPlanDay } = useStartWorkout({ replacesScreen: true });
  const { nextDayIndex, getDay } = usePlanDays(plan);
  const [dayIndex, setDayIndex] = useState(nextDayIndex);
  const [editedEquipment, setEditedEquipment] = useState<Equipment[] | null>(null);
  const [overridesByIndex, setOverridesByIndex] = useState<Record<number, PlanItem>>({});

  const equipment = editedEquipment ?? place?.equipment ?? [];
  const plannedItems = getDay(dayIndex).items;
  const items = fitPlanDay(plannedItems, equipment, getExercise).map(
    (item, index) => overridesByIndex[index] ?? item,
  );
  const supersetLabels = listSupersetLabels(items);
  const swapCount = items.filter(
    (item, index) => item.exerciseId !== plannedItems[index]?.exerciseId,
  ).length;

  function selectDay(index: number): void {
    setDayIndex(index);
    setOverridesByIndex({});
  }

  if (isLoading && !editedEquipment) {
    return (
      <ScrollScreen title={t('workout.trainHere.title')}>
        <Skeleton />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      eyebrow={place?.name}
      title={t('workout.trainHere.title')}
      footer={
        <Button
          label={t('workout.trainHere.start')}
          icon={PlayIcon}
          onPress={() => startPlanDay(plan, dayIndex, { items, placeId, equipment })}
        />
      }
    >
      {!place && <Banner message={t('workout.trainHere.unknownEquipment')} />}
      <EquipmentField
        label={t('workout.trainHere.equipment')}
        value={equipment}
        onChange={setEditedEquipment}
      />
      <PillField label={localizeText(plan.name)}>
        {plan.dayNames.map((name, index) => (
          <Pill
            key={index}
            role="radio"
            label={localizeText(name)}
            isSelected={index === dayIndex}
            onPress={() => selectDay(index)}
          />
        ))}
      </PillField>
      <SectionLabel
        title={
          swapCount > 0
            ? t('workout.trainHere.swapCount', { count: swapCount })
            : t('workout.trainHere.asPlanned')
        }
      />
      {plannedItems.map((plannedItem, index) => (
        <FittedItemCard
          key={index}
          plannedItem={plannedItem}
          item={items[index] ?? plannedItem}
          supersetLabel={supersetLabels[index]}
          equipment={equipment}
          onChange={item => setOverridesByIndex({ ...overridesByIndex, [index]: item })}
        />
      ))}
    </ScrollScreen>
  );
}
