import type { EquipmentTally, Place } from '@traction/core/api/places';
import { getTallyStatus, type TallyStatus } from '@traction/core/equipmentVotes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useEquipmentVote } from '../../api/places';
import { space, type ColorName } from '../../theme';
import { EQUIPMENT_ICONS } from '../icons/placeIcons';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { ListGroup } from '../ListRow';
import { Pill } from '../Pill';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const STATUS_COLORS: Record<TallyStatus, ColorName> = {
  confirmed: 'action',
  unconfirmed: 'notice',
  absent: 'quiet',
  unknown: 'quiet',
};

interface Props {
  place: Place;
  onClose(): void;
}

function VoteRow({ placeId, tally }: { placeId: string; tally: EquipmentTally }): ReactElement {
  const { t } = useTranslation();
  const { pendingVote, sendVote } = useEquipmentVote(placeId, tally.equipment);
  const myVote = pendingVote === undefined ? tally.myVote : pendingVote;
  const name = t(`common.equipment.${tally.equipment}`);
  const status = getTallyStatus(tally);

  return (
    <Container role="group" aria-label={name} $wrap $gap={space.x1} $justify="space-between">
      <Row $gap={space.x3}>
        <IconTile icon={EQUIPMENT_ICONS[tally.equipment]} color={STATUS_COLORS[status]} size={36} />
        <Description>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color={STATUS_COLORS[status]}>
            {t(`places.votes.status.${status}`)}
          </Text>
        </Description>
      </Row>
      <Row $gap={space.x1}>
        <Pill
          label={t('places.votes.presentCount', { count: tally.presentCount })}
          isSelected={myVote === true}
          onPress={() => sendVote(myVote === true ? null : true)}
        />
        <Pill
          color="data"
          label={t('places.votes.absentCount', { count: tally.absentCount })}
          isSelected={myVote === false}
          onPress={() => sendVote(myVote === false ? null : false)}
        />
      </Row>
    </Container>
  );
}

/** Every kind of equipment with its votes. Tapping your own vote withdraws it. */
export function VoteSheet({ place, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('places.votes.title')} onClose={onClose}>
      <Text color="quiet">{t('places.votes.message')}</Text>
      <ListGroup>
        {place.votes.map(tally => (
          <VoteRow key={tally.equipment} placeId={place.id} tally={tally} />
        ))}
      </ListGroup>
      {place.votes.some(tally => tally.isImported) && (
        <Text variant="caption" color="quiet">
          {t('places.votes.importNote')}
        </Text>
      )}
    </Sheet>
  );
}

const Container = styled(Row)`
  padding: ${space.x2}px ${space.x3}px;
`;

// A shared width makes all rows wrap together on a narrow screen.
const Description = styled(Column)`
  min-width: 100px;
`;
