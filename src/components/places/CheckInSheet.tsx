import type { Place } from '@traction/core/api/places';
import { CHECK_IN_INTERVAL_MS, CHECK_IN_RADIUS_METERS } from '@traction/core/checkIn';
import { HOUR_MS } from '@traction/core/duration';
import { XP_AWARDS } from '@traction/core/xp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useMyCheckIn } from '../../api/checkIns';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { BoltIcon } from '../icons/BoltIcon';
import { CheckIcon } from '../icons/CheckIcon';
import { LocateIcon } from '../icons/LocateIcon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { AudienceChoice } from './AudienceChoice';
import { EquipmentQuestion } from './EquipmentQuestion';
import { QueueEntryBanner } from './QueueEntryBanner';
import { useCheckInFlow, type CheckInFailure } from './useCheckInFlow';

interface Props {
  place: Place;
  onTrainHere(): void;
  onClose(): void;
}

interface FailureProps {
  failure: CheckInFailure;
  onRetry(): void;
}

interface ResultProps extends Pick<Props, 'place' | 'onTrainHere'> {
  isNew: boolean;
}

function FailureStep({ failure, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { system } = useServices();
  const { showError } = useToast();
  const message =
    failure.reason === 'tooFar'
      ? t('places.checkIn.failures.tooFar.message', {
          distance: formatDistance(failure.distanceMeters),
          radius: formatDistance(CHECK_IN_RADIUS_METERS),
        })
      : t(`places.checkIn.failures.${failure.reason}.message`);

  return (
    <>
      <Column role="alert">
        <Banner
          icon={LocateIcon}
          title={t(`places.checkIn.failures.${failure.reason}.title`)}
          message={message}
        />
      </Column>
      <Button label={t('common.retry')} onPress={onRetry} />
      {(failure.reason === 'denied' || failure.reason === 'unreliableFix') && (
        <Button
          variant="plain"
          label={t('common.openSettings')}
          onPress={() => system.openAppSettings().catch(showError)}
        />
      )}
    </>
  );
}

function ResultStep({ place, isNew, onTrainHere }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const { isCheckedIn, queueEntries } = useMyCheckIn(place);
  const queueEntry = queueEntries.at(-1);
  return (
    <>
      {queueEntry && <QueueEntryBanner entry={queueEntry} />}
      {isCheckedIn && !queueEntry && (
        <Card glowColor="action">
          <Row role="status" $gap={space.x3}>
            <IconTile icon={CheckIcon} size={52} />
            <Column $fill $gap={2}>
              <Text variant="subheading">
                {isNew
                  ? t('places.checkIn.earned', { xp: XP_AWARDS.checkin })
                  : t('places.checkIn.done')}
              </Text>
              <Text variant="caption" color="quiet">
                {t('places.checkIn.interval', { hours: CHECK_IN_INTERVAL_MS / HOUR_MS })}
              </Text>
            </Column>
          </Row>
        </Card>
      )}
      <EquipmentQuestion place={place} />
      <Button icon={BoltIcon} label={t('places.trainHere')} onPress={onTrainHere} />
    </>
  );
}

/** Runs a check-in: finds the position, asks once who sees it, then shows the result. */
export function CheckInSheet({ place, onTrainHere, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { step, saveCheckIn, restartFlow } = useCheckInFlow(place);

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'locating':
      case 'saving':
        return (
          <Card padding={space.x8}>
            <ActivityIndicator aria-hidden size="large" color={colors.action} />
            <Text color="quiet" align="center">
              {t('places.checkIn.locating')}
            </Text>
          </Card>
        );
      case 'failed':
        return <FailureStep failure={step.failure} onRetry={restartFlow} />;
      case 'choosingAudience':
        return <AudienceChoice onConfirm={audience => saveCheckIn(step.input, audience)} />;
      case 'saved':
      case 'alreadyCheckedIn':
        return <ResultStep place={place} isNew={step.name === 'saved'} onTrainHere={onTrainHere} />;
    }
  }

  return (
    <Sheet
      title={t(
        step.name === 'choosingAudience' ? 'places.checkIn.audienceTitle' : 'places.checkIn.title',
      )}
      onClose={onClose}
    >
      {renderStep()}
    </Sheet>
  );
}
