import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useExportWorkouts } from '../../api/sessions';
import { useToast } from '../../context/ToastContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AddIcon } from '../icons/AddIcon';
import { DownloadIcon } from '../icons/DownloadIcon';
import { UploadIcon } from '../icons/UploadIcon';
import { ListGroup, ListRow } from '../ListRow';

interface Props {
  canExport: boolean;
  onAddSession(): void;
}

/** Adding, importing and exporting workouts. */
export function HistoryTools({ canExport, onAddSession }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const { showError } = useToast();
  const exportMutation = useMutation({
    mutationFn: useExportWorkouts(),
    onError: error => showError(error),
  });
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.action} />;
  return (
    <ListGroup>
      <ListRow icon={AddIcon} title={t('history.addPast')} onPress={onAddSession} />
      <ListRow
        icon={DownloadIcon}
        title={t('workoutImport.title')}
        subtitle={t('workoutImport.subtitle')}
        onPress={() => navigation.navigate('ImportWorkouts')}
      />
      {canExport && (
        <ListRow
          icon={UploadIcon}
          title={t('history.export.title')}
          subtitle={t('history.export.subtitle')}
          trailing={exportMutation.isPending ? spinner : undefined}
          onPress={exportMutation.isPending ? undefined : () => exportMutation.mutate()}
        />
      )}
    </ListGroup>
  );
}
