import { CATEGORIES, type Category } from '@traction/core/categories';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnBests, useOwnRecords } from '../../api/records';
import { CategorySection } from '../../components/arena/CategorySection';
import { TierSummary } from '../../components/arena/TierSummary';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { HistoryIcon } from '../../components/icons/HistoryIcon';
import { VideoIcon } from '../../components/icons/VideoIcon';
import { Column } from '../../components/Layout';
import { List } from '../../components/List';
import { Pill, PillScroller } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { describeError } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

/** The skills by category, with the athlete's tier in each. The list itself needs no connection. */
export function ArenaScreen({ navigation }: ScreenProps<'Arena'>): ReactElement {
  const { t, i18n } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<Category | null>(null);
  const bestsQuery = useOwnBests();
  const recordsQuery = useOwnRecords();
  const bests = bestsQuery.data?.items;
  const pendingCount = recordsQuery.data?.firstPage.pendingCount ?? 0;

  function renderSummary(): ReactElement {
    if (bests) return <TierSummary bests={bests} />;
    if (!bestsQuery.error) return <Skeleton heights={[136]} />;
    return (
      <Banner
        message={describeError(bestsQuery.error, i18n)}
        action={{ label: t('common.retry'), onPress: () => bestsQuery.refetch() }}
      />
    );
  }

  const actions = (
    <>
      <IconButton
        icon={HistoryIcon}
        label={
          pendingCount > 0
            ? t('arena.records.ownWithPending', { count: pendingCount })
            : t('arena.records.own')
        }
        count={pendingCount}
        onPress={() => navigation.navigate('OwnRecords')}
      />
      <IconButton
        icon={VideoIcon}
        label={t('arena.submit')}
        variant="primary"
        onPress={() => navigation.navigate('SubmitRecord')}
      />
    </>
  );
  const categoryFilter = (
    <PillScroller>
      <Pill
        role="radio"
        label={t('common.all')}
        isSelected={selectedCategory === null}
        onPress={() => setSelectedCategory(null)}
      />
      {CATEGORIES.map(category => (
        <Pill
          key={category}
          role="radio"
          label={t(`common.categories.${category}`)}
          color={category}
          isSelected={category === selectedCategory}
          onPress={() => setSelectedCategory(category)}
        />
      ))}
    </PillScroller>
  );

  return (
    <Screen
      eyebrow={t('arena.eyebrow')}
      title={t('common.tabs.arena')}
      actions={actions}
      toolbar={categoryFilter}
    >
      <List
        // A new key resets the scroll position when the filter changes.
        key={selectedCategory}
        data={selectedCategory ? [selectedCategory] : CATEGORIES}
        extraData={bests}
        keyExtractor={category => category}
        // One category fills the first screen.
        initialNumToRender={1}
        renderItem={({ item }) => (
          <Column $gap={space.x3}>
            <CategorySection category={item} bests={bests ?? []} />
          </Column>
        )}
        ListHeaderComponent={
          selectedCategory ? undefined : <Column $gap={space.x3}>{renderSummary()}</Column>
        }
        onRefresh={() => Promise.all([bestsQuery.refetch(), recordsQuery.refetch()])}
      />
    </Screen>
  );
}
