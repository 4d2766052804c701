import type { SkillRecord } from '@traction/core/api/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckIcon } from '../icons/CheckIcon';
import { ClockIcon } from '../icons/ClockIcon';
import { CloseIcon } from '../icons/CloseIcon';
import { Tag } from '../Tag';

const TAG_PROPS = {
  pending: { icon: ClockIcon, color: 'data' },
  validated: { icon: CheckIcon, color: 'action' },
  rejected: { icon: CloseIcon, color: 'destructive' },
} as const;

interface Props {
  record: SkillRecord;
}

/** The review state of a record. */
export function RecordStatusTag({ record: { status, isRevoked } }: Props): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`arena.status.${isRevoked ? 'revoked' : status}`)} {...TAG_PROPS[status]} />;
}
