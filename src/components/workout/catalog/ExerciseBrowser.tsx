import type { Exercise } from '@traction/core/api/training';
import { searchExercises } from '@traction/core/catalog/search';
import { CATEGORIES, type Category } from '@traction/core/categories';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useTraining } from '../../../context/TrainingContext';
import { useFormatters } from '../../../i18n/format';
import { space } from '../../../theme';
import { EmptyState } from '../../EmptyState';
import { MagnifierIcon } from '../../icons/MagnifierIcon';
import { Column } from '../../Layout';
import { List } from '../../List';
import { Pill, PillScroller } from '../../Pill';
import { SearchField } from '../../SearchField';
import { SectionLabel } from '../../SectionLabel';
import { ExerciseFormSheet } from './ExerciseFormSheet';
import { ExerciseRow } from './ExerciseRow';

type Scope = 'all' | 'own' | 'archived';
type Filter = Scope | Category;

export interface ExerciseSuggestions {
  title: string;
  exercises: Exercise[];
}

interface Props {
  /** Shown first, until the athlete searches or filters. */
  suggestions?: ExerciseSuggestions;
  includesArchived?: boolean;
  /** Also called with an exercise that the athlete has just created. */
  onSelect(exercise: Exercise): void;
}

function matchesFilter(exercise: Exercise, filter: Filter): boolean {
  return (
    filter === 'all' ||
    filter === exercise.category ||
    (filter === 'own' && exercise.ownerId !== null)
  );
}

/** The searchable list of exercises, with category filters and "New exercise". */
export function ExerciseBrowser({
  suggestions,
  includesArchived = false,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { exercises, archivedExercises } = useTraining();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [isCreating, setIsCreating] = useState(false);

  const results = useMemo(() => {
    const candidates =
      filter === 'archived'
        ? archivedExercises
        : exercises.filter(exercise => matchesFilter(exercise, filter));
    return searchExercises(candidates, query, locale);
  }, [exercises, archivedExercises, filter, query, locale]);

  function renderScopePill(scope: Scope): ReactElement {
    return (
      <Pill
        role="radio"
        label={t(`training.catalog.scopes.${scope}`)}
        isSelected={filter === scope}
        onPress={() => setFilter(scope)}
      />
    );
  }

  const createAction = {
    label: t('training.catalog.newExercise'),
    onPress: () => setIsCreating(true),
  };
  const isUnfiltered = query === '' && filter === 'all';
  const header = (
    <Column $gap={space.x2}>
      {isUnfiltered && suggestions && suggestions.exercises.length > 0 && (
        <>
          <SectionLabel title={suggestions.title} />
          {suggestions.exercises.map(exercise => (
            <ExerciseRow key={exercise.id} exercise={exercise} onSelect={onSelect} />
          ))}
        </>
      )}
      {results.length > 0 && (
        <SectionLabel
          title={t('training.exerciseCount', { count: results.length })}
          action={createAction}
        />
      )}
    </Column>
  );

  return (
    <>
      <Toolbar $gap={space.x1}>
        <SearchField label={t('training.catalog.search')} value={query} onChangeText={setQuery} />
        <PillScroller>
          {renderScopePill('all')}
          {CATEGORIES.map(category => (
            <Pill
              key={category}
              role="radio"
              label={t(`common.categories.${category}`)}
              color={category}
              isSelected={filter === category}
              onPress={() => setFilter(category)}
            />
          ))}
          {renderScopePill('own')}
          {includesArchived && renderScopePill('archived')}
        </PillScroller>
      </Toolbar>
      <List
        data={results}
        gap={space.x2}
        keyExtractor={exercise => exercise.id}
        renderItem={({ item }) => <ExerciseRow exercise={item} onSelect={onSelect} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={MagnifierIcon}
            title={t('training.catalog.emptyTitle')}
            message={t('training.catalog.emptyMessage')}
            action={createAction}
          />
        }
      />
      {isCreating && (
        <ExerciseFormSheet
          initialName={query}
          onSaved={onSelect}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const Toolbar = styled(Column)`
  padding: 0 ${space.x4}px;
`;
