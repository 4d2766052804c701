import type { Plan } from '@traction/core/api/training';
import { applyProgression } from '@traction/core/workout/createWorkout';
import { listDayEquipment } from '@traction/core/workout/planDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTraining } from '../../../context/TrainingContext';
import { usePrefillSource, useStartWorkout } from '../../../context/useStartWorkout';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { ChevronRightIcon } from '../../icons/ChevronRightIcon';
import { PinIcon } from '../../icons/PinIcon';
import { PlayIcon } from '../../icons/PlayIcon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { useExerciseText } from '../useExerciseText';
import { PlanItemList } from './PlanItemList';
import { usePlanDays } from './usePlanDays';

interface Props {
  plan: Plan;
  dayIndex: number;
}

/** One day of a plan at the athlete's current targets, with Start and the parks that suit it. */
export function PlanDayCard({ plan, dayIndex }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { activePlan, getExercise } = useTraining();
  const { formatEquipment } = useExerciseText();
  const { startPlanDay } = useStartWorkout();
  const source = usePrefillSource();
  const { nextDayIndex, getDay } = usePlanDays(plan);
  const { name, summary, items } = getDay(dayIndex);
  const equipment = listDayEquipment(items, getExercise);
  const isUpNext = activePlan?.id === plan.id && dayIndex === nextDayIndex;

  return (
    <Card glowColor={isUpNext ? 'action' : undefined}>
      <Column $gap={2}>
        <Text variant="eyebrow" color={isUpNext ? 'action' : 'quiet'}>
          {t(isUpNext ? 'workout.home.upNext' : 'training.plans.day', {
            number: dayIndex + 1,
            total: plan.days.length,
          })}
        </Text>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Text variant="caption" color="quiet">
          {summary} · {formatEquipment(equipment)}
        </Text>
      </Column>
      <PlanItemList
        items={items.map(item => applyProgression(item, source))}
        trailingIcon={ChevronRightIcon}
        onPress={({ exerciseId }) => navigation.navigate('Exercise', { exerciseId })}
      />
      <Row $gap={space.x2} $wrap>
        {equipment.length > 0 && (
          <Button
            label={t('training.plans.findPark')}
            icon={PinIcon}
            variant="secondary"
            isCompact
            fill
            onPress={() => navigation.navigate('NearbyParks', { equipment, title: name })}
          />
        )}
        <Button
          label={t('training.plans.start')}
          aria-label={t('training.plans.startDay', { name })}
          icon={PlayIcon}
          variant={isUpNext ? 'primary' : 'secondary'}
          isCompact
          fill
          onPress={() => startPlanDay(plan, dayIndex)}
        />
      </Row>
    </Card>
  );
}
