import type { PlaceSummary } from '@traction/core/api/map';
import { placeModerationRoutes, type PendingPlace } from '@traction/core/api/placeModeration';
import { computeDistanceMeters } from '@traction/core/geo';
import { PRESET_REASONS } from '@traction/core/moderationReasons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { useDecision } from '../../api/moderation';
import { useFormatters } from '../../i18n/format';
import { Banner } from '../Banner';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { EquipmentField } from '../EquipmentField';
import { CheckIcon } from '../icons/CheckIcon';
import { CloseIcon } from '../icons/CloseIcon';
import { WarningIcon } from '../icons/WarningIcon';
import { PillField } from '../PillField';
import { PhotoTile } from '../places/PhotoTile';
import { DecisionCard } from './DecisionCard';
import { DetailField } from './DetailField';
import { formatAmenities } from './formatAmenities';
import { MapPreviewButton } from './MapPreviewButton';
import { QUEUE_QUERY_OPTIONS, QueueList } from './QueueList';

function PendingPlaceCard({ item }: { item: PendingPlace }): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const mutation = useDecision(placeModerationRoutes.decidePlace);
  const [equipment, setEquipment] = useState(item.equipment);
  const [rejectedPhotoIds, setRejectedPhotoIds] = useState<string[]>([]);
  const [mergeTarget, setMergeTarget] = useState<PlaceSummary | null>(null);
  const params = { id: item.id };

  return (
    <DecisionCard
      queue="places"
      item={item}
      mutation={mutation}
      onApprove={() =>
        mutation.mutate({ params, body: { decision: 'approve', equipment, rejectedPhotoIds } })
      }
      onReject={body => mutation.mutate({ params, body })}
    >
      {item.duplicates.map(duplicate => (
        <Banner
          key={duplicate.id}
          icon={WarningIcon}
          title={t('moderation.place.duplicateTitle')}
          message={t('moderation.place.duplicateMessage', {
            name: formatPlaceName(duplicate),
            meters: Math.round(computeDistanceMeters(item.place, duplicate)),
          })}
          action={{ label: t('moderation.merge.action'), onPress: () => setMergeTarget(duplicate) }}
        />
      ))}
      <DetailField label={t('places.form.address')} value={item.address} />
      <DetailField label={t('moderation.place.mapLink')} value={item.mapLink} />
      <DetailField label={t('places.amenities')} value={formatAmenities(item.place.amenities, t)} />
      <EquipmentField label={t('places.equipment')} value={equipment} onChange={setEquipment} />
      {item.photos.length > 0 && (
        <PillField label={t('moderation.place.photos')}>
          {item.photos.map((photo, index) => {
            const isKept = !rejectedPhotoIds.includes(photo.id);
            return (
              <PhotoTile
                key={photo.id}
                role="checkbox"
                aria-checked={isKept}
                aria-label={t('places.photos.item', { number: index + 1 })}
                uri={photo.thumbnailUrl}
                badgeIcon={isKept ? CheckIcon : CloseIcon}
                borderColor={isKept ? 'action' : 'destructive'}
                onPress={() =>
                  setRejectedPhotoIds(ids =>
                    isKept ? [...ids, photo.id] : ids.filter(id => id !== photo.id),
                  )
                }
              />
            );
          })}
        </PillField>
      )}
      <MapPreviewButton subject={item.place} references={item.duplicates} />
      {mergeTarget && (
        <ConfirmationSheet
          title={t('moderation.merge.title')}
          message={t('moderation.merge.message', { name: formatPlaceName(mergeTarget) })}
          confirmLabel={t('moderation.merge.action')}
          isLoading={mutation.isPending}
          onConfirm={() =>
            mutation.mutate({
              params,
              body: {
                decision: 'reject',
                reason: PRESET_REASONS.places.duplicate.en,
                mergeIntoId: mergeTarget.id,
              },
            })
          }
          onCancel={() => setMergeTarget(null)}
        />
      )}
    </DecisionCard>
  );
}

/** New parks and gyms. Each item left ticked at approval is the moderator's present vote. */
export function PlaceQueue(): ReactElement {
  const query = useApiList(placeModerationRoutes.listPlaces, { query: {} }, QUEUE_QUERY_OPTIONS);
  return <QueueList query={query} card={PendingPlaceCard} />;
}
