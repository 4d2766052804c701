import { computeWeeklyStreak, DEFAULT_TARGET_DAY_COUNT } from '@traction/core/history/streak';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useHistory } from '../../context/HistoryContext';
import { useTraining } from '../../context/TrainingContext';
import { applyAlpha, radius, space } from '../../theme';
import { FlameIcon } from '../icons/FlameIcon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { useToday } from './useToday';

/** The weekly streak, and this week's days against the plan's. */
export function StreakPill(): ReactElement {
  const { t } = useTranslation();
  const { months } = useHistory().digest;
  const target = useTraining().activePlan?.daysPerWeek ?? DEFAULT_TARGET_DAY_COUNT;
  const today = useToday();
  const { weekCount, dayCount } = useMemo(
    () => computeWeeklyStreak(months, target, today),
    [months, target, today],
  );

  return (
    <Body accessible $gap={space.x2}>
      <FlameIcon size={16} color="notice" isFilled={weekCount > 0} />
      <Labels $wrap>
        <Text variant="captionStrong" color="notice" tabular>
          {weekCount > 0
            ? t('progression.streak.weeks', { count: weekCount })
            : t('progression.streak.start')}
        </Text>
        <Text variant="caption" color="quiet" tabular>
          {t('progression.streak.thisWeek', { done: dayCount, target })}
        </Text>
      </Labels>
    </Body>
  );
}

const Body = styled(Row)`
  align-self: flex-start;
  max-width: 100%;
  padding: 6px ${space.x3}px;
  border-radius: ${radius.card}px;
  border: 1px solid ${({ theme }) => applyAlpha(theme.colors.notice, 0.35)};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Labels = styled(Row)`
  flex-shrink: 1;
  column-gap: ${space.x2}px;
`;
