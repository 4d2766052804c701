import type { Session } from '@traction/core/api/sessions';
import { computeTotals, getDurationSec } from '@traction/core/history/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionQueueEntry } from '../../api/sessions';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Card } from '../Card';
import { ClockIcon } from '../icons/ClockIcon';
import { Row } from '../Layout';
import { Metric } from '../Metric';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { RefusalBanner } from './RefusalBanner';

interface Props {
  session: Session;
}

/** When a workout started, its totals, and its sync state. */
export function SessionOverview({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatters();
  const queueEntry = useSessionQueueEntry(session);
  const { startedAt, utcOffsetMin } = session;
  const { setCount, totalReps, totalHoldSec } = computeTotals(session.sets);
  const durationSec = getDurationSec(session);
  return (
    <>
      {queueEntry && <RefusalBanner entry={queueEntry} />}
      <Card glowColor="action">
        <Row $gap={space.x2} $wrap>
          <Text variant="captionStrong">
            {formatDate(startedAt, 'date', utcOffsetMin)} ·{' '}
            {formatDate(startedAt, 'time', utcOffsetMin)}
          </Text>
          {session.importId !== undefined && <Tag label={t('history.session.imported')} />}
          {queueEntry?.refusal === null && (
            <Tag icon={ClockIcon} label={t('history.sync.waiting')} />
          )}
        </Row>
        <Row $gap={space.x3} $wrap>
          {durationSec > 0 && (
            <Metric label={t('history.session.duration')} value={formatDuration(durationSec)} />
          )}
          <Metric
            label={t('history.session.sets', { count: setCount })}
            value={formatNumber(setCount)}
          />
          {totalReps > 0 && (
            <Metric
              label={t('history.session.reps', { count: totalReps })}
              value={formatNumber(totalReps)}
            />
          )}
          {totalHoldSec > 0 && (
            <Metric label={t('history.session.held')} value={formatDuration(totalHoldSec)} />
          )}
        </Row>
      </Card>
    </>
  );
}
