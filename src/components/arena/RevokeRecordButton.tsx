import { PRESET_REASONS } from '@traction/core/moderationReasons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokeRecord } from '../../api/records';
import { useToast } from '../../context/ToastContext';
import { Button } from '../Button';
import { ShieldIcon } from '../icons/ShieldIcon';
import { ReasonSheet } from '../moderation/ReasonSheet';

const REASON_PRESETS = ['standard', 'edited', 'notAuthor'] as const;

interface Props {
  recordId: string;
}

/** Lets a moderator revoke a validated record, with a reason. */
export function RevokeRecordButton({ recordId }: Props): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isAskingReason, setIsAskingReason] = useState(false);
  const revocation = useRevokeRecord();

  function revokeRecord(reason: string): void {
    revocation.mutate(
      { params: { id: recordId }, body: { reason } },
      {
        onSuccess() {
          setIsAskingReason(false);
          showToast({ message: t('arena.judging.revoked'), tone: 'success' });
        },
      },
    );
  }

  return (
    <>
      <Button
        label={t('arena.judging.revoke')}
        icon={ShieldIcon}
        variant="destructive"
        onPress={() => setIsAskingReason(true)}
      />
      {isAskingReason && (
        <ReasonSheet
          title={t('arena.judging.revokeTitle')}
          presets={REASON_PRESETS.map(preset => PRESET_REASONS.records[preset])}
          confirmLabel={t('arena.judging.revoke')}
          isLoading={revocation.isPending}
          onConfirm={revokeRecord}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}
