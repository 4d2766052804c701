import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { FlagIcon } from '../icons/FlagIcon';
import { StopwatchIcon } from '../icons/StopwatchIcon';
import { Row } from '../Layout';
import { Metric } from '../Metric';
import { FieldError } from './FieldError';

interface Props {
  positionSec: number;
  /** Receives the time between the marks whenever they form a hold. */
  onTimed(holdSec: number): void;
}

interface Marks {
  startSec: number | null;
  stopSec: number | null;
}

function computeHoldSec({ startSec, stopSec }: Marks): number | null {
  return startSec === null || stopSec === null ? null : stopSec - startSec;
}

/** Start and stop marks, set at the player's position, that time a hold. */
export function HoldMarks({ positionSec, onTimed }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [marks, setMarks] = useState<Marks>({ startSec: null, stopSec: null });
  const holdSec = computeHoldSec(marks);
  const isReversed = holdSec !== null && holdSec <= 0;
  const formatSeconds = (seconds: number | null) =>
    seconds === null ? '–' : `${formatNumber(seconds, 1)}\u00a0s`;

  function setMark(name: keyof Marks): void {
    const nextMarks = { ...marks, [name]: positionSec };
    const nextHoldSec = computeHoldSec(nextMarks) ?? 0;
    setMarks(nextMarks);
    if (nextHoldSec > 0) onTimed(nextHoldSec);
  }

  return (
    <Card padding={space.x3}>
      <Row $wrap $gap={space.x2}>
        <Button
          label={t('arena.judging.markStart')}
          icon={StopwatchIcon}
          variant="secondary"
          isCompact
          fill
          onPress={() => setMark('startSec')}
        />
        <Button
          label={t('arena.judging.markStop')}
          icon={FlagIcon}
          variant="secondary"
          isCompact
          fill
          onPress={() => setMark('stopSec')}
        />
      </Row>
      <Row $wrap $gap={space.x2}>
        <Metric
          align="center"
          label={t('arena.judging.start')}
          value={formatSeconds(marks.startSec)}
          color="quiet"
        />
        <Metric
          align="center"
          label={t('arena.judging.timedHold')}
          value={formatSeconds(isReversed ? null : holdSec)}
          color="timer"
        />
        <Metric
          align="center"
          label={t('arena.judging.stop')}
          value={formatSeconds(marks.stopSec)}
          color="quiet"
        />
      </Row>
      {isReversed && <FieldError message={t('arena.judging.stopBeforeStart')} />}
    </Card>
  );
}
