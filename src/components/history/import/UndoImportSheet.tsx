import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../context/HistoryContext';
import { useToast } from '../../../context/ToastContext';
import { ConfirmationSheet } from '../../ConfirmationSheet';

interface Props {
  importId: string;
  onClose(): void;
}

/** Asks before removing the workouts of an import. */
export function UndoImportSheet({ importId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { undoImport } = useHistory();
  const { showToast, showError } = useToast();

  function confirmUndo(): void {
    onClose();
    undoImport(importId).then(() => showToast({ message: t('workoutImport.undone') }), showError);
  }

  return (
    <ConfirmationSheet
      title={t('workoutImport.undoTitle')}
      message={t('workoutImport.undoMessage')}
      confirmLabel={t('workoutImport.undoConfirm')}
      cancelLabel={t('workoutImport.undoCancel')}
      isDestructive
      onConfirm={confirmUndo}
      onCancel={onClose}
    />
  );
}
