import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { CheckIcon } from '../../icons/CheckIcon';
import { ScrollScreen } from '../../Screen';
import { UndoImportSheet } from './UndoImportSheet';

interface Props {
  importId: string;
  sessionCount: number;
}

/** The screen of a finished import. */
export function ImportResult({ importId, sessionCount }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <Button
        label={t('workoutImport.undo')}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <ScrollScreen title={t('workoutImport.title')} footer={footer}>
      <EmptyState
        icon={CheckIcon}
        title={t('workoutImport.done', { count: sessionCount })}
        message={t('workoutImport.doneMessage')}
      />
      {isConfirming && (
        <UndoImportSheet importId={importId} onClose={() => setIsConfirming(false)} />
      )}
    </ScrollScreen>
  );
}
