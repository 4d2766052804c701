import type { Place } from '@traction/core/api/places';
import { AMENITIES, listAmenities, type Amenity, type Equipment } from '@traction/core/equipment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAccountGuard } from '../../navigation/useAccountGuard';
import { radius, space } from '../../theme';
import { Card } from '../Card';
import { AMENITY_ICONS, EQUIPMENT_ICONS } from '../icons/placeIcons';
import { Column, Row } from '../Layout';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { VoteSheet } from './VoteSheet';

const AMENITY_COLUMNS = [AMENITIES.slice(0, 2), AMENITIES.slice(2)];

interface Props {
  place: Place;
}

function EquipmentTile({ place, equipment }: Props & { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const EquipmentIcon = EQUIPMENT_ICONS[equipment];
  const tally = place.votes.find(vote => vote.equipment === equipment);
  return (
    <Tile
      $tileCount={place.equipment.length}
      accessible
      role="listitem"
      $align="center"
      $gap={space.x1}
    >
      <EquipmentIcon size={28} color="action" />
      <Column>
        <Text variant="captionStrong" align="center">
          {t(`common.equipment.${equipment}`)}
        </Text>
        {tally && (
          <Text variant="micro" color="quiet" align="center" tabular>
            {t('places.votes.count', { count: tally.presentCount })}
          </Text>
        )}
      </Column>
    </Tile>
  );
}

function AmenityItem({ place, amenity }: Props & { amenity: Amenity }): ReactElement {
  const { t } = useTranslation();
  const AmenityIcon = AMENITY_ICONS[amenity];
  const name = t(`common.amenities.${amenity}`);
  const isListed = place.amenities[amenity];
  return (
    <Row
      accessible
      role="listitem"
      aria-label={isListed ? name : t('places.amenityNotListed', { name })}
      $gap={space.x2}
    >
      <AmenityIcon size={20} color={isListed ? 'action' : 'quiet'} />
      {isListed ? (
        <Text variant="captionStrong">{name}</Text>
      ) : (
        <StruckText variant="caption" color="quiet">
          {name}
        </StruckText>
      )}
    </Row>
  );
}

/** A place's equipment tiles, with the vote sheet, and its amenities. */
export function PlaceFacilities({ place }: Props): ReactElement {
  const { t } = useTranslation();
  const requireAccount = useAccountGuard();
  const [isVoting, setIsVoting] = useState(false);
  const canVote = place.status === 'approved' && place.votes.length > 0;
  const voteAction = {
    label: t('places.votes.action'),
    onPress: requireAccount(() => setIsVoting(true)),
  };

  return (
    <>
      <SectionLabel title={t('places.equipment')} action={canVote ? voteAction : undefined} />
      {place.equipment.length > 0 ? (
        <Row role="list" aria-label={t('places.equipment')} $wrap $align="stretch" $gap={space.x2}>
          {place.equipment.map(equipment => (
            <EquipmentTile key={equipment} place={place} equipment={equipment} />
          ))}
        </Row>
      ) : (
        <Card>
          <Text color="quiet">{t('places.votes.empty')}</Text>
        </Card>
      )}

      <SectionLabel title={t('places.amenities')} />
      <Card>
        {listAmenities(place.amenities).length > 0 ? (
          <Row role="list" aria-label={t('places.amenities')} $wrap $gap={space.x3}>
            {AMENITY_COLUMNS.map((amenities, index) => (
              <AmenityColumn key={index} $gap={space.x3}>
                {amenities.map(amenity => (
                  <AmenityItem key={amenity} place={place} amenity={amenity} />
                ))}
              </AmenityColumn>
            ))}
          </Row>
        ) : (
          <Text color="quiet">{t('places.noAmenities')}</Text>
        )}
      </Card>
      {isVoting && <VoteSheet place={place} onClose={() => setIsVoting(false)} />}
    </>
  );
}

// Three tiles per row, except that four make a square instead of leaving one alone.
const Tile = styled(Column)<{ $tileCount: number }>`
  flex-grow: 1;
  min-width: ${({ $tileCount }) => ($tileCount === 4 ? 45 : 30)}%;
  padding: ${space.x3}px ${space.x2}px;
  border-radius: ${radius.button}px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.card};
`;

const AmenityColumn = styled(Column)`
  flex-grow: 1;
  max-width: 100%;
`;

const StruckText = styled(Text)`
  text-decoration-line: line-through;
`;
