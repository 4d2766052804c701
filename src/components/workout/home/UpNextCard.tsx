import type { Session } from '@traction/core/api/sessions';
import type { Plan } from '@traction/core/api/training';
import { computeTotals } from '@traction/core/history/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../context/HistoryContext';
import { useStartWorkout } from '../../../context/useStartWorkout';
import { useFormatters } from '../../../i18n/format';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { IconButton } from '../../IconButton';
import { ListIcon } from '../../icons/ListIcon';
import { PlayIcon } from '../../icons/PlayIcon';
import { Column, Row } from '../../Layout';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { usePlanDays } from '../plans/usePlanDays';
import { useExerciseText } from '../useExerciseText';

const MAX_TAG_COUNT = 5;

function LastResult({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeTime } = useFormatters();
  const { setCount, totalReps, totalHoldSec } = computeTotals(session.sets);
  const volume =
    totalReps > 0 ? t('common.reps', { count: totalReps }) : formatDuration(totalHoldSec);
  const result = `${t('common.sets', { count: setCount })}, ${volume}`;
  return (
    <Text variant="captionStrong" color="action">
      {t('workout.home.lastTime', { result, time: formatRelativeTime(session.endedAt) })}
    </Text>
  );
}

interface Props {
  plan: Plan;
}

/** The next day of the plan that the athlete follows, with Start. */
export function UpNextCard({ plan }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const navigation = useStackNavigation();
  const { startPlanDay } = useStartWorkout();
  const { getExerciseName } = useExerciseText();
  const { nextDayIndex, getDay } = usePlanDays(plan);
  const day = getDay(nextDayIndex);
  const lastSession = useHistory().getLastPlanSession(plan.id, nextDayIndex);

  return (
    <Card glowColor="action">
      <Column $gap={space.x1}>
        <Text variant="eyebrow" color="action">
          {t('workout.home.upNext', { number: nextDayIndex + 1, total: plan.days.length })}
        </Text>
        <Text role="heading" variant="headline">
          {day.name}
        </Text>
        <Text variant="caption" color="quiet">
          {localizeText(plan.name)} · {day.summary}
        </Text>
      </Column>
      <Row $gap={space.x1} $wrap>
        {day.items.slice(0, MAX_TAG_COUNT).map((item, index) => (
          <Tag key={index} label={getExerciseName(item.exerciseId)} />
        ))}
        {day.items.length > MAX_TAG_COUNT && <Tag label={`+${day.items.length - MAX_TAG_COUNT}`} />}
      </Row>
      {lastSession && <LastResult session={lastSession} />}
      <Row $gap={space.x2}>
        <Button
          label={t('training.plans.start')}
          icon={PlayIcon}
          fill
          onPress={() => startPlanDay(plan, nextDayIndex)}
        />
        <IconButton
          icon={ListIcon}
          label={t('workout.home.viewPlan')}
          size={52}
          onPress={() => navigation.navigate('Plan', { planId: plan.id })}
        />
      </Row>
    </Card>
  );
}
