import { placeModerationRoutes, type PendingCorrection } from '@traction/core/api/placeModeration';
import { computeDistanceMeters, type Coordinates } from '@traction/core/geo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { useDecision } from '../../api/moderation';
import { useFormatters } from '../../i18n/format';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Text } from '../Text';
import { DecisionCard } from './DecisionCard';
import { DetailField } from './DetailField';
import { formatAmenities } from './formatAmenities';
import { MapPreviewButton } from './MapPreviewButton';
import { QUEUE_QUERY_OPTIONS, QueueList } from './QueueList';

interface Props {
  item: PendingCorrection;
}

function ProposedChanges({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPlaceName } = useFormatters();
  const { place, position, amenities, duplicateOf } = item;
  const describeDistance = (target: Coordinates) =>
    t('places.correction.distance', {
      distance: formatDistance(computeDistanceMeters(place, target)),
    });

  return (
    <>
      <Text variant="subheading">{t(`places.correction.kinds.${item.kind}`)}</Text>
      <DetailField label={t('moderation.correction.name')} value={item.name} />
      <DetailField
        label={t('moderation.correction.position')}
        value={position && describeDistance(position)}
      />
      {amenities && (
        <>
          <DetailField
            label={t('moderation.correction.currentAmenities')}
            value={formatAmenities(place.amenities, t)}
          />
          <DetailField
            label={t('moderation.correction.amenities')}
            value={formatAmenities(amenities, t)}
          />
        </>
      )}
      <DetailField
        label={t('places.correction.original')}
        value={duplicateOf && `${formatPlaceName(duplicateOf)}\n${describeDistance(duplicateOf)}`}
      />
      <DetailField label={t('moderation.note')} value={item.note} />
      {position && <MapPreviewButton subject={{ ...place, ...position }} references={[place]} />}
      {duplicateOf && <MapPreviewButton subject={place} references={[duplicateOf]} />}
    </>
  );
}

function PendingCorrectionCard({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const mutation = useDecision(placeModerationRoutes.decideCorrection);
  const [isConfirming, setIsConfirming] = useState(false);
  const params = { id: item.id };
  const approveCorrection = () => mutation.mutate({ params, body: { decision: 'approve' } });
  const effect = item.duplicateOf ? 'merge' : 'removal';

  return (
    <DecisionCard
      queue="corrections"
      item={item}
      mutation={mutation}
      onApprove={item.kind === 'details' ? approveCorrection : () => setIsConfirming(true)}
      onReject={body => mutation.mutate({ params, body })}
    >
      <ProposedChanges item={item} />
      {isConfirming && (
        <ConfirmationSheet
          title={t(`moderation.${effect}.title`)}
          message={t(`moderation.${effect}.message`, {
            name: formatPlaceName(item.duplicateOf ?? item.place),
          })}
          confirmLabel={t(`moderation.${effect}.action`)}
          isDestructive={effect === 'removal'}
          isLoading={mutation.isPending}
          onConfirm={approveCorrection}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </DecisionCard>
  );
}

/** Suggested edits, removals and merges. */
export function CorrectionQueue(): ReactElement {
  const query = useApiList(
    placeModerationRoutes.listCorrections,
    { query: {} },
    QUEUE_QUERY_OPTIONS,
  );
  return <QueueList query={query} card={PendingCorrectionCard} />;
}
