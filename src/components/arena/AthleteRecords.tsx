import type { SkillBest } from '@traction/core/api/records';
import { findSkill } from '@traction/core/skills/index';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBests, useOwnRecords } from '../../api/records';
import { useAccount } from '../../context/AccountContext';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { TrophyIcon } from '../icons/TrophyIcon';
import { Column } from '../Layout';
import { ListGroup } from '../ListRow';
import { QueryView } from '../QueryView';
import { SectionLabel } from '../SectionLabel';
import { EmblemRow } from './EmblemRow';
import { NoOwnRecords } from './NoOwnRecords';
import { RecordCard } from './RecordCard';
import { useSkillFormatters } from './useSkillFormatters';

const COLLAPSED_BEST_COUNT = 4;
// A rejected record shows on the profile while it is among this many latest submissions.
const RECENT_SUBMISSION_COUNT = 3;

interface Props {
  userId: string;
}

function BestList({ userId, empty }: Props & { empty: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate } = useFormatters();
  const { formatSkillName, formatValue, formatTier } = useSkillFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useBests(userId);

  function renderBests(bests: SkillBest[]): ReactElement {
    const visibleBests = isExpanded ? bests : bests.slice(0, COLLAPSED_BEST_COUNT);
    return (
      <ListGroup>
        {visibleBests.map(({ skillId, tier, value, createdAt, recordId }) => (
          <EmblemRow
            key={skillId}
            tier={tier}
            title={formatSkillName(skillId)}
            value={formatValue(findSkill(skillId), value)}
            subtitle={`${formatTier(tier)} · ${formatDate(createdAt)}`}
            onPress={() => navigation.navigate('Record', { recordId })}
          />
        ))}
        {visibleBests.length < bests.length && (
          <Button
            label={t('arena.records.showAll', { count: bests.length })}
            variant="plain"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    );
  }

  return (
    <QueryView query={query} skeletonHeights={[64, 64]}>
      {({ items }) => (items.length === 0 ? empty : renderBests(items))}
    </QueryView>
  );
}

function OwnRecordsSection({ userId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const records = useOwnRecords().data?.items ?? [];
  const unvalidatedRecords = records.filter(
    ({ status }, index) =>
      status === 'pending' || (status === 'rejected' && index < RECENT_SUBMISSION_COUNT),
  );
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('OwnRecords'),
  };
  return (
    <Column $gap={space.x3}>
      <SectionLabel
        title={t('arena.records.title')}
        action={records.length > 0 ? seeAllAction : undefined}
      />
      <BestList userId={userId} empty={unvalidatedRecords.length === 0 && <NoOwnRecords />} />
      {unvalidatedRecords.map(record => (
        <RecordCard
          key={record.id}
          record={record}
          onPress={() => navigation.navigate('Record', { recordId: record.id })}
        />
      ))}
    </Column>
  );
}

/** An athlete's bests. The signed-in athlete also sees their pending and rejected records. */
export function AthleteRecords({ userId }: Props): ReactElement {
  const { t } = useTranslation();
  if (useAccount().userId === userId) return <OwnRecordsSection userId={userId} />;
  const empty = (
    <EmptyState
      icon={TrophyIcon}
      color="record"
      title={t('arena.records.emptyTitle')}
      message={t('arena.records.emptyOtherMessage')}
    />
  );
  return (
    <Column $gap={space.x3}>
      <SectionLabel title={t('arena.records.title')} />
      <BestList userId={userId} empty={empty} />
    </Column>
  );
}
