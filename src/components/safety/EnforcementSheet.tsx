import { REPORT_CATEGORIES } from '@traction/core/api/safety';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../moderation/ReasonSheet';

const PRESET_CATEGORIES = REPORT_CATEGORIES.filter(category => category !== 'other');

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
      presets={PRESET_CATEGORIES.map(category => t(`safety.queue.reasons.${category}`))}
      confirmLabel={t(isSuspension ? 'safety.suspension.confirm' : 'safety.queue.takeDown')}
      {...sheetProps}
    />
  );
}
