import { placeModerationRoutes } from '@traction/core/api/placeModeration';
import { placeRoutes, type Place } from '@traction/core/api/places';
import { REPORT_KINDS, type Notice, type OpenReport } from '@traction/core/api/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/hooks';
import { useAuth } from '../../context/AuthContext';
import { useFormatters } from '../../i18n/format';
import { Banner } from '../Banner';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { BlockIcon } from '../icons/BlockIcon';
import { ClockIcon } from '../icons/ClockIcon';
import { FlagIcon } from '../icons/FlagIcon';
import { WarningIcon } from '../icons/WarningIcon';

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** The newest report of each kind, preferring one whose note the viewer may read. */
function pickReports(reports: OpenReport[]): OpenReport[] {
  return REPORT_KINDS.flatMap(kind => {
    const kindReports = reports.filter(report => report.kind === kind);
    return kindReports.find(report => report.note) ?? kindReports[0] ?? [];
  });
}

function NoticeBanner({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isModerator = useAuth().user?.role === 'moderator';
  const [isConfirming, setIsConfirming] = useState(false);
  const ending = useApiMutation(placeModerationRoutes.endNotice, {
    invalidates: [placeRoutes.getPlace],
    onSuccess: () => setIsConfirming(false),
  });
  const endAction = { label: t('moderation.notice.end'), onPress: () => setIsConfirming(true) };

  return (
    <>
      <Banner
        icon={WarningIcon}
        title={t(`places.report.kinds.${notice.kind}`)}
        message={joinLines(
          notice.text,
          t('places.report.until', { date: formatDate(notice.endsAt) }),
        )}
        action={isModerator ? endAction : undefined}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('moderation.notice.endTitle')}
          message={t('moderation.notice.endMessage')}
          confirmLabel={endAction.label}
          isLoading={ending.isPending}
          onConfirm={() => ending.mutate({ params: { id: notice.id } })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** A place's moderation status, notices and unconfirmed reports. */
export function PlaceAlerts({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatReason } = useFormatters();
  return (
    <>
      {place.status === 'pending' && (
        <Banner
          icon={ClockIcon}
          title={t('places.status.pending')}
          message={t('places.pendingMessage')}
        />
      )}
      {place.status === 'rejected' && (
        <Banner
          icon={BlockIcon}
          color="destructive"
          title={t('places.rejectedTitle')}
          message={formatReason(place.rejectReason) || t('places.rejectedMessage')}
        />
      )}
      {place.notices.map(notice => (
        <NoticeBanner key={notice.id} notice={notice} />
      ))}
      {pickReports(place.openReports).map(report => (
        <Banner
          key={report.id}
          icon={FlagIcon}
          color="data"
          title={t(`places.report.kinds.${report.kind}`)}
          message={joinLines(
            report.note,
            t('places.report.unconfirmed', { date: formatDate(report.createdAt) }),
          )}
        />
      ))}
    </>
  );
}
