import type { EventDetail } from '@traction/core/api/events';
import { buildAppLink } from '@traction/core/links';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../i18n/format';
import { IconButton } from '../IconButton';
import { FlagIcon } from '../icons/FlagIcon';
import { ShareIcon } from '../icons/ShareIcon';
import { ReportSheet } from '../safety/ReportSheet';
import { useEventTime } from './useEventTime';

interface Props {
  event: EventDetail;
}

/** Share, and Report for an event that someone else organizes. */
export function EventHeaderActions({ event }: Props): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showError } = useToast();
  const { formatPlaceName } = useFormatters();
  const { fullDate, time } = useEventTime(event);
  const isOrganizer = useUser().id === event.organizerId;
  const [isReporting, setIsReporting] = useState(false);

  function shareEvent(): void {
    const message = [event.title, `${fullDate}, ${time}`, formatPlaceName(event.place)].join(' · ');
    sharing.shareLink(message, buildAppLink('events', event.id)).catch(showError);
  }

  return (
    <>
      {event.status === 'scheduled' && (
        <IconButton icon={ShareIcon} label={t('common.share')} onPress={shareEvent} />
      )}
      {!isOrganizer && (
        <IconButton
          icon={FlagIcon}
          label={t('events.report')}
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && (
        <ReportSheet
          target={{ kind: 'event', id: event.id }}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
