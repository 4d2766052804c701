import type { SkillBest } from '@traction/core/api/records';
import { findSkillNearestToNextTier } from '@traction/core/skills/standing';
import { TIERS } from '@traction/core/tiers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ListGroup } from '../ListRow';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { SkillRow } from './SkillRow';
import { TierEmblem } from './TierEmblem';
import { TierScale } from './TierScale';

interface Props {
  bests: SkillBest[];
}

/** The head of the Arena: the athlete's count of each tier, and the skill nearest to its next one. */
export function TierSummary({ bests }: Props): ReactElement {
  const { t } = useTranslation();
  const nearestSkill = findSkillNearestToNextTier(bests);
  const cells = TIERS.map(tier => {
    const count = bests.filter(best => best.tier === tier).length;
    return { tier, value: String(count), isDimmed: count === 0 };
  });

  if (bests.length === 0) {
    return (
      <Card glowColor="record">
        <Row $gap={space.x2}>
          {TIERS.map(tier => (
            <TierEmblem key={tier} tier={tier} size={36} />
          ))}
        </Row>
        <Column $gap={space.x1}>
          <Text variant="heading">{t('arena.home.introTitle')}</Text>
          <Text color="quiet">{t('arena.home.introMessage')}</Text>
        </Column>
      </Card>
    );
  }
  return (
    <>
      <Card glowColor="record">
        <Text role="heading" variant="eyebrow" color="record">
          {t('arena.home.tiers')}
        </Text>
        <TierScale cells={cells} />
      </Card>
      {nearestSkill && (
        <>
          <SectionLabel title={t('arena.home.withinReach')} />
          <ListGroup>
            <SkillRow skill={nearestSkill} bests={bests} />
          </ListGroup>
        </>
      )}
    </>
  );
}
