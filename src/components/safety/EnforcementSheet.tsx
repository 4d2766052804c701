import { PRESET_REASONS } from '@traction/core/moderationReasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../moderation/ReasonSheet';

interface Props {
  action: 'takeDown' | 'suspend';
  isLoading: boolean;
  onConfirm(reason: string): void;
  onClose(): void;
}

/** Asks a moderator for the reason that the author of a violation will read. */
export function EnforcementSheet({ action, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  const isSuspension = action === 'suspend';
  return (
    <ReasonSheet
      title={t(isSuspension ? 'safety.suspension.title' : 'safety.queue.takeDownTitle')}
      presets={Object.values(PRESET_REASONS.content)}
      confirmLabel={t(isSuspension ? 'safety.suspension.confirm' : 'safety.queue.takeDown')}
      {...sheetProps}
    />
  );
}
