import type { BoardScope } from '@traction/core/api/skills';
import { getTierPoints, TIERS } from '@traction/core/tiers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategoryBoard } from '../../api/skills';
import { BoardList } from '../../components/arena/BoardList';
import { BoardRow } from '../../components/arena/BoardRow';
import { TierScale } from '../../components/arena/TierScale';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';

const SCOPES: BoardScope[] = ['everyone', 'friends'];

/** Athletes ranked by the sum of their tier points in one category. */
export function CategoryRankingScreen({ route }: ScreenProps<'CategoryRanking'>): ReactElement {
  const { category } = route.params;
  const { t } = useTranslation();
  const [scope, setScope] = useState<BoardScope>('everyone');
  const query = useCategoryBoard(category, scope);
  const ownEntry = query.data?.firstPage.ownEntry;
  const formatPoints = (count: number) => t('arena.points', { count });

  return (
    <Screen
      eyebrow={t('arena.board.rankingEyebrow')}
      title={t(`common.categories.${category}`)}
      footer={
        ownEntry && <BoardRow entry={ownEntry} valueText={formatPoints(ownEntry.value)} isPinned />
      }
    >
      <BoardList query={query} isFriendsBoard={scope === 'friends'} formatValue={formatPoints}>
        <Card glowColor={category}>
          <TierScale
            cells={TIERS.map(tier => ({ tier, value: formatPoints(getTierPoints(tier)) }))}
          />
          <Text variant="caption" color="quiet">
            {t('arena.board.rankingRule')}
          </Text>
        </Card>
        <SegmentedControl<BoardScope>
          label={t('arena.board.rankingEyebrow')}
          options={SCOPES.map(value => ({ value, label: t(`arena.board.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </BoardList>
    </Screen>
  );
}
