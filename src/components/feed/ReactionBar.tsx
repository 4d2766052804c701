import { REACTION_TYPES, type Activity } from '@traction/core/api/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { IconButton } from '../IconButton';
import { PeopleIcon } from '../icons/PeopleIcon';
import { Row } from '../Layout';
import { ReactionChip } from './ReactionChip';

interface Props {
  activity: Activity;
}

/** The reaction chips of a card, and the button that lists who reacted. */
export function ReactionBar({ activity }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasReactions = REACTION_TYPES.some(type => activity.reactionCounts[type] > 0);
  return (
    <Container>
      <Row $fill $gap={space.x2} $wrap>
        {REACTION_TYPES.map(type => (
          <ReactionChip key={type} activity={activity} type={type} />
        ))}
      </Row>
      {hasReactions && (
        <IconButton
          icon={PeopleIcon}
          label={t('feed.reactions.showAthletes')}
          variant="plain"
          color="quiet"
          onPress={() => navigation.push('Reactions', { activityId: activity.id })}
        />
      )}
    </Container>
  );
}

// The touch targets are larger than what they draw, so they extend into the card's padding.
const Container = styled(Row)`
  margin: -${space.x1}px -${space.x2}px -${space.x1}px 0;
`;
