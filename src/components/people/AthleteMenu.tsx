import { safetyRoutes } from '@traction/core/api/safety';
import type { Athlete } from '@traction/core/api/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafetyMutation } from '../../api/safety';
import { useUser } from '../../context/AuthContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconButton } from '../IconButton';
import { BlockIcon } from '../icons/BlockIcon';
import { FlagIcon } from '../icons/FlagIcon';
import { MoreIcon } from '../icons/MoreIcon';
import { ShieldIcon } from '../icons/ShieldIcon';
import { MenuSheet, type MenuItem } from '../MenuSheet';
import { EnforcementSheet } from '../safety/EnforcementSheet';
import { ReportSheet } from '../safety/ReportSheet';

interface Props {
  athlete: Athlete;
}

/** The button that reports or blocks another athlete, and lets a moderator suspend them. */
export function AthleteMenu({ athlete: { id, displayName: name } }: Props): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | 'suspend' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function leaveProfile(): void {
    closeSheet();
    navigation.goBack();
  }

  const block = useSafetyMutation(
    safetyRoutes.blockAthlete,
    t('safety.block.done', { name }),
    leaveProfile,
  );
  const suspension = useSafetyMutation(
    safetyRoutes.suspendAthlete,
    t('safety.suspension.done'),
    leaveProfile,
  );

  const items: MenuItem[] = [
    { label: t('safety.report.action'), icon: FlagIcon, onPress: () => setOpenSheet('report') },
    {
      label: t('safety.block.action'),
      icon: BlockIcon,
      isDestructive: true,
      onPress: () => setOpenSheet('block'),
    },
  ];
  if (role === 'moderator') {
    items.push({
      label: t('safety.suspension.action'),
      icon: ShieldIcon,
      isDestructive: true,
      onPress: () => setOpenSheet('suspend'),
    });
  }

  return (
    <>
      <IconButton icon={MoreIcon} label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <MenuSheet title={name} items={items} onClose={closeSheet} />}
      {openSheet === 'report' && (
        <ReportSheet target={{ kind: 'athlete', id }} onClose={closeSheet} />
      )}
      {openSheet === 'block' && (
        <ConfirmationSheet
          title={t('safety.block.title', { name })}
          message={t('safety.block.message')}
          confirmLabel={t('safety.block.action')}
          isDestructive
          isLoading={block.isPending}
          onConfirm={() => block.mutate({ params: { id } })}
          onCancel={closeSheet}
        />
      )}
      {openSheet === 'suspend' && (
        <EnforcementSheet
          action="suspend"
          isLoading={suspension.isPending}
          onConfirm={reason => suspension.mutate({ params: { id }, body: { reason } })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
