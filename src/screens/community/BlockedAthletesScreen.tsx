import { safetyRoutes } from '@traction/core/api/safety';
import type { Athlete } from '@traction/core/api/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { useSafetyMutation } from '../../api/safety';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BlockIcon } from '../../components/icons/BlockIcon';
import { PagedList } from '../../components/List';
import { AthleteRow } from '../../components/people/AthleteRow';
import { Screen } from '../../components/Screen';
import { space } from '../../theme';

function BlockedAthleteRow({ athlete }: { athlete: Athlete }): ReactElement {
  const { t } = useTranslation();
  const { id, displayName: name } = athlete;
  const unblock = useSafetyMutation(
    safetyRoutes.unblockAthlete,
    t('safety.block.unblocked', { name }),
  );
  const button = (
    <Button
      label={t('safety.block.unblock')}
      aria-label={t('safety.block.unblockName', { name })}
      variant="secondary"
      isCompact
      disabled={unblock.isPending}
      onPress={() => unblock.mutate({ params: { id } })}
    />
  );
  return <AthleteRow athlete={athlete} opensProfile={false} trailing={button} />;
}

/** The athletes whom the viewer has blocked. */
export function BlockedAthletesScreen(): ReactElement {
  const { t } = useTranslation();
  const athletes = useApiList(safetyRoutes.listBlockedAthletes, { query: {} });
  return (
    <Screen title={t('safety.block.listTitle')}>
      <PagedList
        query={athletes}
        gap={space.x4}
        getKey={athlete => athlete.id}
        renderItem={athlete => <BlockedAthleteRow athlete={athlete} />}
        empty={
          <EmptyState
            icon={BlockIcon}
            color="data"
            title={t('safety.block.emptyTitle')}
            message={t('safety.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
