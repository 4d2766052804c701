import type { PlanItem } from '@traction/core/api/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '../../../i18n/format';
import { Column } from '../../Layout';
import { Text } from '../../Text';
import { useExerciseText } from '../useExerciseText';
import { formatTarget } from '../useSetFormatter';

interface Props {
  item: PlanItem;
  supersetLabel: string | null | undefined;
}

/** The name, target and rest of one planned exercise. It fills a `Row`. */
export function PlanItemText({ item, supersetLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const { getExerciseName } = useExerciseText();
  const details = [
    formatTarget(item),
    supersetLabel && t('workout.entry.superset', { label: supersetLabel }),
    !item.isLinkedToNext && t('training.plans.rest', { time: formatClock(item.restSec) }),
  ];
  return (
    <Column $fill>
      <Text variant="bodyStrong">{getExerciseName(item.exerciseId)}</Text>
      <Text variant="caption" color="quiet">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
