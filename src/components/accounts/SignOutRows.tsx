import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutEverywhere } from '../../api/accounts';
import { useAuth } from '../../context/AuthContext';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { ShieldIcon } from '../icons/ShieldIcon';
import { SignOutIcon } from '../icons/SignOutIcon';
import { ListGroup, ListRow } from '../ListRow';

/** Signs out this phone, or every phone, after a confirmation. */
export function SignOutRows(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const globalSignOut = useSignOutEverywhere();
  const [scope, setScope] = useState<'device' | 'everywhere' | null>(null);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={SignOutIcon}
          color="data"
          title={t('settings.signOut.device')}
          trailing={null}
          onPress={() => setScope('device')}
        />
        <ListRow
          icon={ShieldIcon}
          color="data"
          title={t('settings.signOut.everywhere')}
          trailing={null}
          onPress={() => setScope('everywhere')}
        />
      </ListGroup>
      {scope && (
        <ConfirmationSheet
          title={t(`settings.signOut.${scope}`)}
          message={t('settings.signOut.message')}
          confirmLabel={t(`settings.signOut.${scope}`)}
          isLoading={globalSignOut.isRunning}
          onConfirm={scope === 'device' ? signOut : () => globalSignOut.run()}
          onCancel={() => setScope(null)}
        />
      )}
    </>
  );
}
