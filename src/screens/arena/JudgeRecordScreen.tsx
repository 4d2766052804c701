import type { SkillRecord } from '@traction/core/api/records';
import { findSkill } from '@traction/core/skills/index';
import { getMaxRecordValue } from '@traction/core/skills/recordLimits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/errors';
import { useRecord } from '../../api/records';
import { HoldMarks } from '../../components/arena/HoldMarks';
import { JudgingControls } from '../../components/arena/JudgingControls';
import { RecordStatusTag } from '../../components/arena/RecordStatusTag';
import { RecordVideo } from '../../components/arena/RecordVideo';
import { SkillGuide } from '../../components/arena/SkillGuide';
import { usePlayback } from '../../components/arena/usePlayback';
import { useSkillFormatters } from '../../components/arena/useSkillFormatters';
import { AthleteName } from '../../components/AthleteName';
import { Avatar } from '../../components/Avatar';
import { ErrorState } from '../../components/ErrorState';
import { Column, Row } from '../../components/Layout';
import { ScrollScreen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

// Leaves room for the claim, the standard and the marks on one screen.
const PLAYER_HEIGHT_FRACTION = 0.3;

function JudgingView({ record }: { record: SkillRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatSkillName, formatValue } = useSkillFormatters();
  const playback = usePlayback();
  const [value, setValue] = useState(record.claimedValue);
  const skill = findSkill(record.skillId);
  const isPending = record.status === 'pending';

  function applyTimedHold(holdSec: number): void {
    setValue(Math.max(1, Math.min(record.claimedValue, getMaxRecordValue('seconds', holdSec))));
  }

  return (
    <ScrollScreen
      eyebrow={t('arena.judging.eyebrow')}
      title={formatSkillName(record.skillId)}
      footer={
        isPending && <JudgingControls record={record} value={value} onChangeValue={setValue} />
      }
    >
      <Row $gap={space.x3}>
        <Avatar athlete={record.athlete} />
        <Column $fill>
          <AthleteName athlete={record.athlete} variant="caption" />
          <Text variant="subheading" tabular>
            {t('arena.judging.claim', { value: formatValue(skill, record.claimedValue) })}
          </Text>
        </Column>
        {!isPending && <RecordStatusTag record={record} />}
      </Row>
      {skill && <SkillGuide skill={skill} topics={['standard']} />}
      <RecordVideo record={record} playback={playback} heightFraction={PLAYER_HEIGHT_FRACTION} />
      {skill?.unit === 'seconds' && record.videoStatus === 'ready' && (
        <HoldMarks positionSec={playback.positionSec} onTimed={applyTimedHold} />
      )}
    </ScrollScreen>
  );
}

/** A moderator's review of one pending record. */
export function JudgeRecordScreen({ route }: ScreenProps<'JudgeRecord'>): ReactElement {
  const { t } = useTranslation();
  const { data: record, error, refetch } = useRecord(route.params.recordId);
  if (record && !isRefusal(error)) return <JudgingView key={record.id} record={record} />;
  return (
    <ScrollScreen eyebrow={t('arena.judging.eyebrow')} title={t('arena.record.title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton heights={[48, 300, 104]} />
      )}
    </ScrollScreen>
  );
}
