import type { PlaceSummary } from '@traction/core/api/map';
import { computeDistanceMeters } from '@traction/core/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearestPlaces } from '../../api/map';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { ChoiceCard } from '../ChoiceCard';
import { PLACE_TYPE_ICONS } from '../icons/placeIcons';
import { Column } from '../Layout';
import { QueryView } from '../QueryView';
import { Text } from '../Text';

const MAX_CANDIDATE_COUNT = 5;

interface Props {
  place: PlaceSummary;
  value: string | null;
  onChange(placeId: string): void;
}

/** The form field that picks, among the places nearest to `place`, the one that it duplicates. */
export function OriginalPlaceField({ place, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPlaceName } = useFormatters();
  const query = useNearestPlaces(place);

  function renderCandidates(nearestPlaces: PlaceSummary[]): ReactElement {
    const candidates = nearestPlaces
      .filter(candidate => candidate.id !== place.id && candidate.status === 'approved')
      .slice(0, MAX_CANDIDATE_COUNT);
    if (candidates.length === 0) return <Text>{t('places.correction.noCandidates')}</Text>;
    return (
      <Column role="radiogroup" aria-label={t('places.correction.original')} $gap={space.x2}>
        {candidates.map(candidate => (
          <ChoiceCard
            key={candidate.id}
            icon={PLACE_TYPE_ICONS[candidate.type]}
            title={formatPlaceName(candidate)}
            subtitle={t('places.correction.distance', {
              distance: formatDistance(computeDistanceMeters(place, candidate)),
            })}
            isSelected={candidate.id === value}
            onPress={() => onChange(candidate.id)}
          />
        ))}
      </Column>
    );
  }

  return (
    <Column $gap={space.x2}>
      <Text variant="captionStrong" color="quiet">
        {t('places.correction.original')}
      </Text>
      <QueryView query={query} skeletonHeights={[70, 70]}>
        {renderCandidates}
      </QueryView>
    </Column>
  );
}
