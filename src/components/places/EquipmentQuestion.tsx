import type { Place } from '@traction/core/api/places';
import type { Equipment } from '@traction/core/equipment';
import { pickEquipmentQuestion } from '@traction/core/equipmentVotes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEquipmentVote } from '../../api/places';
import { useIsOnline } from '../../api/queryClient';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { EQUIPMENT_ICONS } from '../icons/placeIcons';
import { IconTile } from '../IconTile';
import { Row } from '../Layout';
import { Text } from '../Text';

interface Props {
  place: Place;
}

function QuestionCard({ place, equipment }: Props & { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const { pendingVote, sendVote } = useEquipmentVote(place.id, equipment);
  const isAnswered = place.votes.some(
    tally => tally.equipment === equipment && tally.myVote !== null,
  );

  return (
    <Card>
      <Row $gap={space.x3}>
        <IconTile icon={EQUIPMENT_ICONS[equipment]} color="data" />
        <Text variant="bodyStrong" aria-live="polite" fill>
          {t(isAnswered ? 'places.votes.thanks' : `places.votes.questions.${equipment}`)}
        </Text>
      </Row>
      {!isAnswered && (
        <Row $wrap $gap={space.x2}>
          {[true, false].map(vote => (
            <Button
              key={String(vote)}
              fill
              isCompact
              variant="secondary"
              label={t(vote ? 'places.votes.yes' : 'places.votes.no')}
              isLoading={pendingVote === vote}
              onPress={() => sendVote(vote)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

/** One question about equipment that needs confirming. Votes need a connection. */
export function EquipmentQuestion({ place }: Props): ReactElement | null {
  // Chosen once, so that an answer does not bring up a second question.
  const [equipment] = useState(() => pickEquipmentQuestion(place.votes));
  const isOnline = useIsOnline();
  return equipment && isOnline ? <QuestionCard place={place} equipment={equipment} /> : null;
}
