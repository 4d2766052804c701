import type { SkillRecord } from '@traction/core/api/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/errors';
import { useRecord } from '../../api/records';
import { RecordDetails } from '../../components/arena/RecordDetails';
import { RevokeRecordButton } from '../../components/arena/RevokeRecordButton';
import { useSkillFormatters } from '../../components/arena/useSkillFormatters';
import { WithdrawRecordButton } from '../../components/arena/WithdrawRecordButton';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { FlagIcon } from '../../components/icons/FlagIcon';
import { ShareIcon } from '../../components/icons/ShareIcon';
import { ShieldIcon } from '../../components/icons/ShieldIcon';
import { VideoIcon } from '../../components/icons/VideoIcon';
import { QueryView } from '../../components/QueryView';
import { ReportSheet } from '../../components/safety/ReportSheet';
import { ScrollScreen } from '../../components/Screen';
import { useAuth } from '../../context/AuthContext';
import type { ScreenProps } from '../../navigation/types';

/** One record, with the action that its state and the viewer's role allow. */
export function RecordScreen({ route, navigation }: ScreenProps<'Record'>): ReactElement {
  const { recordId } = route.params;
  const { t } = useTranslation();
  const { user } = useAuth();
  const { formatSkillName } = useSkillFormatters();
  const [isReporting, setIsReporting] = useState(false);
  const query = useRecord(recordId);
  const record = isRefusal(query.error) ? undefined : query.data;
  const isOwner = record?.userId === user?.id;
  const canReport = record?.status === 'validated' && !isOwner;

  function renderOwnerAction({ status, skillId, claimedValue, place }: SkillRecord): ReactElement {
    if (status === 'pending') return <WithdrawRecordButton recordId={recordId} />;
    if (status === 'validated') {
      return (
        <Button
          label={t('common.share')}
          icon={ShareIcon}
          onPress={() => navigation.navigate('Story', { kind: 'record', recordId })}
        />
      );
    }
    return (
      <Button
        label={t('arena.record.resubmit')}
        icon={VideoIcon}
        onPress={() =>
          navigation.navigate('SubmitRecord', { skillId, value: claimedValue, placeId: place?.id })
        }
      />
    );
  }

  function renderModeratorAction({ status }: SkillRecord): ReactElement | null {
    if (user?.role !== 'moderator' || status === 'rejected') return null;
    if (status === 'validated') return <RevokeRecordButton recordId={recordId} />;
    return (
      <Button
        label={t('arena.record.judge')}
        icon={ShieldIcon}
        onPress={() => navigation.navigate('JudgeRecord', { recordId })}
      />
    );
  }

  return (
    <ScrollScreen
      eyebrow={record && t('arena.record.title')}
      title={record ? formatSkillName(record.skillId) : t('arena.record.title')}
      actions={
        canReport && (
          <IconButton
            icon={FlagIcon}
            label={t('arena.record.report')}
            onPress={() => setIsReporting(true)}
          />
        )
      }
      footer={record && (isOwner ? renderOwnerAction(record) : renderModeratorAction(record))}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeletonHeights={[340, 104, 120]}>
        {data => <RecordDetails key={data.id} record={data} />}
      </QueryView>
      {isReporting && (
        <ReportSheet
          target={{ kind: 'video', id: recordId }}
          onClose={() => setIsReporting(false)}
        />
      )}
    </ScrollScreen>
  );
}
