import type { Submission } from '@traction/core/api/submissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { space, type ColorName } from '../../theme';
import { Card } from '../Card';
import { CameraIcon } from '../icons/CameraIcon';
import { EditIcon } from '../icons/EditIcon';
import { FlagIcon } from '../icons/FlagIcon';
import { PinIcon } from '../icons/PinIcon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';

const SUBJECT_ICONS = { place: PinIcon, photo: CameraIcon, report: FlagIcon, correction: EditIcon };

const STATUS_COLORS: Record<Submission['status'], ColorName> = {
  pending: 'notice',
  approved: 'action',
  rejected: 'destructive',
  merged: 'data',
  removed: 'data',
};

interface Props {
  submission: Submission;
  onPress(): void;
}

/** One of the athlete's submissions, with its decision and the reason. */
export function SubmissionCard({ submission, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName, formatRelativeTime, formatReason } = useFormatters();
  const { subject, status, rejectReason } = submission;

  return (
    <Card onPress={onPress}>
      <Row $gap={space.x3} $align="flex-start">
        <IconTile icon={SUBJECT_ICONS[subject]} color={STATUS_COLORS[status]} />
        <Column $fill $gap={space.x1}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {formatPlaceName(submission.place)}
          </Text>
          <Row $wrap $gap={space.x1} $justify="space-between">
            <Text variant="caption" color="quiet">
              {t(`places.submissions.subjects.${subject}`)} ·{' '}
              {formatRelativeTime(submission.createdAt)}
            </Text>
            <Tag color={STATUS_COLORS[status]} label={t(`places.status.${status}`)} />
          </Row>
          {rejectReason !== null && (
            <Text variant="caption">
              {t('places.submissions.reason', { reason: formatReason(rejectReason) })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
