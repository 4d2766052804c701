import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useHistory } from '../../context/HistoryContext';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space, type ColorName } from '../../theme';
import { Card } from '../Card';
import { Sparkline } from '../charts/Sparkline';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface TrendCardProps {
  title: string;
  /** One per workout, oldest first. */
  values: number[];
  color: ColorName;
  formatValue(value: number): string;
}

function TrendCard({ title, values, color, formatValue }: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const average = values.reduce((total, value) => total + value, 0) / values.length;
  return (
    <HalfCard gap={space.x2} onPress={() => navigation.navigate('History')}>
      <Column>
        <Text variant="eyebrow" color={color} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="headline" tabular>
          {formatValue(values.at(-1) ?? 0)}
        </Text>
        <Text variant="micro" color="quiet">
          {t('history.cards.lastWorkout')}
        </Text>
      </Column>
      <Sparkline values={values} color={color} />
      <Text variant="micro" color="quiet" tabular>
        {t('history.cards.average', { value: formatValue(average) })}
      </Text>
    </HalfCard>
  );
}

/** Reps and time over the last workouts. It renders nothing until there are two. */
export function TrendCards(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, formatDuration } = useFormatters();
  const sessions = [...useHistory().digest.recentSessions].reverse();
  if (sessions.length < 2) return null;
  return (
    <Row $gap={space.x3} $align="stretch">
      <TrendCard
        title={t('history.cards.reps')}
        values={sessions.map(session => session.totalReps)}
        color="action"
        formatValue={formatNumber}
      />
      <TrendCard
        title={t('history.cards.time')}
        values={sessions.map(session => session.durationSec)}
        color="data"
        formatValue={formatDuration}
      />
    </Row>
  );
}

const HalfCard = styled(Card)`
  flex: 1;
`;
