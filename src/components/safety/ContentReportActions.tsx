import { safetyRoutes, type ContentReport } from '@traction/core/api/safety';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafetyMutation } from '../../api/safety';
import { space } from '../../theme';
import { Button } from '../Button';
import { BlockIcon } from '../icons/BlockIcon';
import { DeleteIcon } from '../icons/DeleteIcon';
import { Row } from '../Layout';
import { MenuSheet, type MenuItem } from '../MenuSheet';
import { EnforcementSheet } from './EnforcementSheet';

interface Props {
  report: ContentReport;
}

/** Dismisses a report, or takes its content down with or without a suspension. */
export function ContentReportActions({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'takeDown' | 'suspend' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const dismissal = useSafetyMutation(
    safetyRoutes.decideContentReport,
    t('safety.queue.dismissed'),
  );
  const takeDown = useSafetyMutation(
    safetyRoutes.decideContentReport,
    t('safety.queue.takenDown'),
    closeSheet,
  );
  const params = { id: report.id };
  const isProfile = report.target.kind === 'athlete';

  const items: MenuItem[] = [
    {
      label: t(isProfile ? 'safety.queue.resetProfile' : 'safety.queue.removeContent'),
      icon: DeleteIcon,
      onPress: () => setOpenSheet('takeDown'),
    },
    {
      label: t(isProfile ? 'safety.queue.resetAndSuspend' : 'safety.queue.removeAndSuspend'),
      icon: BlockIcon,
      isDestructive: true,
      onPress: () => setOpenSheet('suspend'),
    },
  ];

  function confirmTakeDown(reason: string): void {
    takeDown.mutate({
      params,
      body: { decision: 'approve', reason, suspendsAuthor: openSheet === 'suspend' },
    });
  }

  return (
    <Row $gap={space.x2} $wrap>
      <Button
        label={t('safety.queue.dismiss')}
        variant="secondary"
        fill
        isLoading={dismissal.isPending}
        onPress={() => dismissal.mutate({ params, body: { decision: 'reject' } })}
      />
      <Button
        label={t('safety.queue.takeDown')}
        variant="destructive"
        fill
        onPress={() => setOpenSheet(report.author ? 'menu' : 'takeDown')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={t('safety.queue.takeDown')} items={items} onClose={closeSheet} />
      )}
      {(openSheet === 'takeDown' || openSheet === 'suspend') && (
        <EnforcementSheet
          action={openSheet}
          isLoading={takeDown.isPending}
          onConfirm={confirmTakeDown}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
