import { groupBy } from '@traction/core/history/groupBy';
import { isLadderStarted, type LadderStanding } from '@traction/core/history/ladderStanding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LadderCard } from '../../components/history/ladders/LadderCard';
import { useLadderStandings } from '../../components/history/ladders/useLadderStandings';
import { Column } from '../../components/Layout';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { space } from '../../theme';

const SECTIONS = ['started', 'finished', 'notStarted'] as const;

function getSection(standing: LadderStanding): (typeof SECTIONS)[number] {
  if (standing.currentIndex === standing.steps.length) return 'finished';
  return isLadderStarted(standing) ? 'started' : 'notStarted';
}

/** Every ladder, with where the athlete stands on it. */
export function LaddersScreen(): ReactElement {
  const { t } = useTranslation();
  const standings = [...useLadderStandings()].sort((a, b) => b.currentIndex - a.currentIndex);
  const standingsBySection = groupBy(standings, getSection);
  return (
    <ScrollScreen title={t('progression.ladders')}>
      <Text color="quiet">{t('progression.rule')}</Text>
      {SECTIONS.filter(section => standingsBySection.has(section)).map(section => (
        <Column key={section} $gap={space.x3}>
          <SectionLabel
            title={t(`progression.${section}`)}
            count={standingsBySection.get(section)?.length}
          />
          {standingsBySection.get(section)?.map(standing => (
            <LadderCard key={standing.ladder.id} standing={standing} />
          ))}
        </Column>
      ))}
    </ScrollScreen>
  );
}
