import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FileIssueNotice } from '../../components/history/import/FileIssueNotice';
import { ImportIntro } from '../../components/history/import/ImportIntro';
import { ImportPreview } from '../../components/history/import/ImportPreview';
import { ImportProgress } from '../../components/history/import/ImportProgress';
import { ImportResult } from '../../components/history/import/ImportResult';
import { useCsvPreview, type CsvPreview } from '../../components/history/import/useCsvPreview';
import { useImportWorkouts } from '../../components/history/import/useImportWorkouts';
import { DocumentIcon } from '../../components/icons/DocumentIcon';
import { Screen, ScrollScreen } from '../../components/Screen';
import { useHistory } from '../../context/HistoryContext';
import { useToast } from '../../context/ToastContext';

/** Imports a Strong, Hevy or Traction CSV file: pick, review, import. */
export function ImportWorkoutsScreen(): ReactElement {
  const { t } = useTranslation();
  const { imports } = useHistory().digest;
  const { showError } = useToast();
  const { file, isReading, pickFile, rereadFile, setMatch, clearFile } = useCsvPreview();
  const importWorkouts = useImportWorkouts();
  const [importedCount, setImportedCount] = useState(0);
  const importMutation = useMutation({
    mutationFn: (preview: CsvPreview) => importWorkouts(preview, setImportedCount),
    onMutate: () => setImportedCount(0),
    onSuccess: clearFile,
    onError(error) {
      showError(error);
      // Part of the file may be in the history now.
      rereadFile();
    },
  });

  if (importMutation.isPending) {
    return (
      <ImportProgress done={importedCount} total={importMutation.variables.newWorkouts.length} />
    );
  }

  const importId = importMutation.data;
  if (importId && imports[importId]) {
    return <ImportResult importId={importId} sessionCount={imports[importId].sessionCount} />;
  }

  const pickButton = (
    <Button
      icon={DocumentIcon}
      label={t(file ? 'workoutImport.pickOtherFile' : 'workoutImport.pickFile')}
      isLoading={isReading}
      onPress={pickFile}
    />
  );

  if (!file?.preview) {
    return (
      <ScrollScreen eyebrow={file?.name} title={t('workoutImport.title')} footer={pickButton}>
        {file?.issue ? (
          <FileIssueNotice
            issue={file.issue}
            onChooseDateOrder={dateOrder => rereadFile({ dateOrder })}
          />
        ) : (
          <ImportIntro />
        )}
      </ScrollScreen>
    );
  }

  const { preview } = file;
  const count = preview.newWorkouts.length;
  const importButton = (
    <Button
      label={t('workoutImport.start', { count })}
      isLoading={isReading}
      onPress={() => importMutation.mutate(preview)}
    />
  );

  return (
    <Screen
      eyebrow={file.name}
      title={t('workoutImport.title')}
      footer={count > 0 ? importButton : pickButton}
    >
      <ImportPreview
        preview={preview}
        unit={file.options.unit}
        onChangeUnit={unit => rereadFile({ unit })}
        onChangeMatch={setMatch}
      />
      <DiscardGuard hasUnsavedChanges={count > 0} />
    </Screen>
  );
}
