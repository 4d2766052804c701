import { peopleRoutes, type FollowList } from '@traction/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { useAthleteProfile } from '../../api/people';
import { EmptyState } from '../../components/EmptyState';
import { PeopleIcon } from '../../components/icons/PeopleIcon';
import { PagedList } from '../../components/List';
import { PersonRow } from '../../components/people/PersonRow';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../context/AccountContext';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

const LISTS: FollowList[] = ['followers', 'following'];
const LIST_ROUTES = {
  followers: peopleRoutes.listFollowers,
  following: peopleRoutes.listFollowing,
};

/** An athlete's followers, and the athletes they follow. */
export function FollowsScreen({ navigation, route }: ScreenProps<'Follows'>): ReactElement {
  const { t } = useTranslation();
  const { userId, list } = route.params;
  const isOwnList = useAccount().userId === userId;
  const { data: profile } = useAthleteProfile(userId);
  const people = useApiList(LIST_ROUTES[list], { params: { id: userId }, query: {} });
  const searchAction = {
    label: t('people.search.title'),
    onPress: () => navigation.push('AthleteSearch'),
  };

  return (
    <Screen
      title={profile?.displayName ?? t('people.athlete')}
      toolbar={
        <SegmentedControl
          label={t('people.lists.label')}
          options={LISTS.map(value => ({ value, label: t(`people.lists.${value}`) }))}
          value={list}
          onChange={value => navigation.setParams({ list: value })}
        />
      }
    >
      <PagedList
        key={list}
        query={people}
        gap={space.x4}
        getKey={person => person.id}
        renderItem={person => <PersonRow person={person} />}
        empty={
          <EmptyState
            icon={PeopleIcon}
            title={t(`people.lists.empty.${list}`)}
            message={isOwnList ? t('people.lists.emptyMessage') : undefined}
            action={isOwnList ? searchAction : undefined}
          />
        }
      />
    </Screen>
  );
}
