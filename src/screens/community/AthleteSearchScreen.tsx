import { MAX_ATHLETE_QUERY_LENGTH, peopleRoutes } from '@traction/core/api/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { EmptyState } from '../../components/EmptyState';
import { MagnifierIcon } from '../../components/icons/MagnifierIcon';
import { PersonRow } from '../../components/people/PersonRow';
import { SuggestedAthletes } from '../../components/people/SuggestedAthletes';
import { useShareProfile } from '../../components/people/useShareProfile';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useUser } from '../../context/AuthContext';
import { space } from '../../theme';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const SEARCH_DELAY_MS = 250;

function SearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const shareOwnProfile = useShareProfile(useUser());
  const results = useApiList(
    peopleRoutes.searchAthletes,
    { query: { q: text } },
    { persistence: 'none', keepsPreviousData: true },
  );
  return (
    <QueryView query={results} skeletonHeights={[48, 48, 48]}>
      {({ items }) =>
        items.length > 0 ? (
          items.map(person => <PersonRow key={person.id} person={person} />)
        ) : (
          <EmptyState
            icon={MagnifierIcon}
            title={t('people.search.emptyTitle', { query: text })}
            message={t('people.search.emptyMessage')}
            action={{ label: t('people.search.shareOwnProfile'), onPress: shareOwnProfile }}
          />
        )
      }
    </QueryView>
  );
}

/** Finds athletes by name, and suggests some until a name is typed. */
export function AthleteSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return (
    <ScrollScreen
      title={t('people.search.title')}
      gap={space.x4}
      toolbar={
        <SearchField
          label={t('people.search.field')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_ATHLETE_QUERY_LENGTH}
          autoFocus
        />
      }
    >
      {searchText === '' ? <SuggestedAthletes /> : <SearchResults text={searchText} />}
    </ScrollScreen>
  );
}
