import type { BoardEntry } from '@traction/core/api/skills';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { BoardQueryResult } from '../../api/skills';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { EmptyState } from '../EmptyState';
import { PeopleIcon } from '../icons/PeopleIcon';
import { TrophyIcon } from '../icons/TrophyIcon';
import { Column } from '../Layout';
import { PagedList } from '../List';
import { BoardRow } from './BoardRow';
import { Podium } from './Podium';

const PODIUM_SIZE = 3;

interface Props {
  query: BoardQueryResult;
  isFriendsBoard: boolean;
  formatValue(value: number): string;
  /** The content above the podium. */
  children: ReactNode;
}

/** A paged board: a podium, then one row per position. */
export function BoardList({ query, isFriendsBoard, formatValue, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function renderEntry(entry: BoardEntry, index: number): ReactElement | null {
    if (index === 0) return <Podium entries={query.data?.items ?? []} formatValue={formatValue} />;
    if (index < PODIUM_SIZE) return null;
    return (
      <RowSpacing>
        <BoardRow entry={entry} valueText={formatValue(entry.value)} />
      </RowSpacing>
    );
  }

  const empty = isFriendsBoard ? (
    <EmptyState
      icon={PeopleIcon}
      title={t('arena.board.emptyFriendsTitle')}
      message={t('arena.board.emptyFriendsMessage')}
      action={{
        label: t('arena.board.findAthletes'),
        onPress: () => navigation.navigate('AthleteSearch'),
      }}
    />
  ) : (
    <EmptyState
      icon={TrophyIcon}
      color="record"
      title={t('arena.board.emptyTitle')}
      message={t('arena.board.emptyMessage')}
    />
  );

  return (
    <PagedList
      query={query}
      gap={0}
      getKey={entry => `${entry.rank}:${entry.userId}`}
      renderItem={renderEntry}
      header={<Header $gap={space.x3}>{children}</Header>}
      empty={empty}
    />
  );
}

const Header = styled(Column)`
  padding-bottom: ${space.x3}px;
`;

const RowSpacing = styled.View`
  padding-top: ${space.x2}px;
`;
