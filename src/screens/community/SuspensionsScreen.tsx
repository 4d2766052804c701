import { safetyRoutes, type Suspension } from '@traction/core/api/safety';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { useSafetyMutation } from '../../api/safety';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { EmptyState } from '../../components/EmptyState';
import { ShieldIcon } from '../../components/icons/ShieldIcon';
import { PagedList } from '../../components/List';
import { AthleteRow } from '../../components/people/AthleteRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/format';

function SuspensionCard({ athlete, reason }: Suspension): ReactElement {
  const { t } = useTranslation();
  const { formatReason } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const lift = useSafetyMutation(
    safetyRoutes.liftSuspension,
    t('safety.suspension.lifted'),
    closeSheet,
  );
  return (
    <Card>
      <AthleteRow athlete={athlete} opensProfile={false} />
      <Text color="quiet">{formatReason(reason)}</Text>
      <Button
        label={t('safety.suspension.lift')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('safety.suspension.liftTitle', { name: athlete.displayName })}
          message={t('safety.suspension.liftMessage')}
          confirmLabel={t('safety.suspension.lift')}
          isLoading={lift.isPending}
          onConfirm={() => lift.mutate({ params: { id: athlete.id } })}
          onCancel={closeSheet}
        />
      )}
    </Card>
  );
}

/** The suspended accounts, for moderators. */
export function SuspensionsScreen(): ReactElement {
  const { t } = useTranslation();
  const suspensions = useApiList(
    safetyRoutes.listSuspensions,
    { query: {} },
    { persistence: 'none' },
  );
  return (
    <Screen title={t('safety.suspension.listTitle')}>
      <PagedList
        query={suspensions}
        getKey={({ athlete }) => athlete.id}
        renderItem={suspension => <SuspensionCard {...suspension} />}
        empty={
          <EmptyState
            icon={ShieldIcon}
            title={t('safety.suspension.emptyTitle')}
            message={t('safety.suspension.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
