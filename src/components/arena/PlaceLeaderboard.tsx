import type { PlaceLeader } from '@traction/core/api/skills';
import { findSkill } from '@traction/core/skills/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceLeaders } from '../../api/skills';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { TrophyIcon } from '../icons/TrophyIcon';
import { VideoIcon } from '../icons/VideoIcon';
import { Column } from '../Layout';
import { ListGroup } from '../ListRow';
import { QueryView } from '../QueryView';
import { EmblemRow } from './EmblemRow';
import { useSkillFormatters } from './useSkillFormatters';

interface Props {
  placeId: string;
}

/** The leader of each skill at a place. Each row opens that skill's board for the place. */
export function PlaceLeaderboard({ placeId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatSkillName, formatValue } = useSkillFormatters();
  const query = usePlaceLeaders(placeId);
  const submitAction = {
    label: t('arena.submit'),
    onPress: () => navigation.navigate('SubmitRecord', { placeId }),
  };

  function renderLeader({
    skillId,
    tier,
    value,
    athlete,
    athleteCount,
  }: PlaceLeader): ReactElement {
    const name = athlete?.displayName ?? t('arena.board.hiddenAthlete');
    return (
      <EmblemRow
        key={skillId}
        tier={tier}
        title={formatSkillName(skillId)}
        value={formatValue(findSkill(skillId), value)}
        subtitle={`${t('arena.board.athleteCount', { count: athleteCount })} · ${name}`}
        hasProBadge={athlete?.isPro}
        onPress={() => navigation.navigate('Skill', { skillId, placeId })}
      />
    );
  }

  return (
    <QueryView query={query} skeletonHeights={[64, 64, 64]}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={TrophyIcon}
            color="record"
            title={t('arena.board.emptyTitle')}
            message={t('arena.board.emptyMessage')}
            action={submitAction}
          />
        ) : (
          <Column $gap={space.x3}>
            <ListGroup>{items.map(renderLeader)}</ListGroup>
            <Button icon={VideoIcon} variant="secondary" {...submitAction} />
          </Column>
        )
      }
    </QueryView>
  );
}
