import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDeleteAccount, useExportAccount } from '../../api/accounts';
import { useExportWorkouts } from '../../api/sessions';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { DeleteIcon } from '../icons/DeleteIcon';
import { DownloadIcon } from '../icons/DownloadIcon';
import { ListIcon } from '../icons/ListIcon';
import { ListGroup, ListRow } from '../ListRow';

/** Export and deletion, which a suspended account also keeps. */
export function AccountDataRows(): ReactElement {
  const { t } = useTranslation();
  const accountExport = useExportAccount();
  const workoutExport = useAsyncAction(useExportWorkouts());
  const deletion = useDeleteAccount();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const spinner = <ActivityIndicator aria-label={t('common.loading')} />;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={DownloadIcon}
          title={t('settings.data.exportAll')}
          subtitle={t('settings.data.exportAllHint')}
          trailing={accountExport.isRunning ? spinner : null}
          onPress={() => accountExport.run()}
        />
        <ListRow
          icon={ListIcon}
          title={t('settings.data.exportWorkouts')}
          subtitle={t('settings.data.exportWorkoutsHint')}
          trailing={workoutExport.isRunning ? spinner : null}
          onPress={() => workoutExport.run()}
        />
        <ListRow
          icon={DeleteIcon}
          color="destructive"
          title={t('settings.deletion.row')}
          trailing={null}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListGroup>
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title={t('settings.deletion.title')}
          message={t('settings.deletion.message')}
          confirmLabel={t('settings.deletion.confirm')}
          isDestructive
          isLoading={deletion.isRunning}
          onConfirm={() => deletion.run()}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
