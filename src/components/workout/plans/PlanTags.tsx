import type { Plan } from '@traction/core/api/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTraining } from '../../../context/TrainingContext';
import { space } from '../../../theme';
import { CheckIcon } from '../../icons/CheckIcon';
import { Row } from '../../Layout';
import { Tag } from '../../Tag';

interface Props {
  plan: Plan;
}

/** Whether the athlete follows a plan, its frequency and its goals. */
export function PlanTags({ plan }: Props): ReactElement {
  const { t } = useTranslation();
  const isActive = useTraining().activePlan?.id === plan.id;
  return (
    <Row $gap={space.x1} $wrap>
      {isActive && <Tag label={t('training.plans.following')} icon={CheckIcon} color="action" />}
      <Tag label={t('training.plans.perWeek', { count: plan.daysPerWeek })} />
      {plan.goals.map(goal => (
        <Tag key={goal} label={t(`common.goals.${goal}`)} />
      ))}
    </Row>
  );
}
