import { feedRoutes, type AthleteReactions } from '@traction/core/api/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { EmptyState } from '../../components/EmptyState';
import { REACTION_STYLES } from '../../components/feed/reactionStyles';
import { ClapIcon } from '../../components/icons/ClapIcon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { PagedList } from '../../components/List';
import { AthleteRow } from '../../components/people/AthleteRow';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

/** The athletes who reacted to an activity. */
export function ReactionsScreen({ route }: ScreenProps<'Reactions'>): ReactElement {
  const { t } = useTranslation();
  const reactions = useApiList(
    feedRoutes.listReactions,
    { params: { id: route.params.activityId }, query: {} },
    { persistence: 'none', staleTimeMs: 0 },
  );

  function renderRow({ athlete, types }: AthleteReactions): ReactElement {
    const label = types.map(type => t(`feed.reactions.types.${type}`)).join(', ');
    const icons = (
      <Row accessible role="img" aria-label={label} $gap={space.x1}>
        {types.map(type => (
          <IconTile key={type} {...REACTION_STYLES[type]} size={36} />
        ))}
      </Row>
    );
    return <AthleteRow athlete={athlete} trailing={icons} />;
  }

  return (
    <Screen title={t('feed.reactions.title')}>
      <PagedList
        query={reactions}
        gap={space.x4}
        getKey={({ athlete }) => athlete.id}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon={ClapIcon}
            title={t('feed.reactions.emptyTitle')}
            message={t('feed.reactions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
