import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawRecord } from '../../api/records';
import { useToast } from '../../context/ToastContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';

interface Props {
  recordId: string;
}

/** Withdraws a pending record after a confirmation, then leaves its screen. */
export function WithdrawRecordButton({ recordId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useWithdrawRecord();

  function withdrawRecord(): void {
    setIsConfirming(false);
    withdrawal.mutate(
      { params: { id: recordId } },
      {
        onSuccess() {
          showToast({ message: t('arena.record.withdrawn'), tone: 'success' });
          navigation.goBack();
        },
      },
    );
  }

  return (
    <>
      <Button
        label={t('arena.record.withdraw')}
        variant="destructive"
        isLoading={withdrawal.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('arena.record.withdrawTitle')}
          message={t('arena.record.withdrawMessage')}
          confirmLabel={t('arena.record.withdraw')}
          isDestructive
          onConfirm={withdrawRecord}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
