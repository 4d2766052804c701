import type { Skill } from '@traction/core/skills/index';
import { findSkillLadder } from '@traction/core/skills/skillLadder';
import { getSkillStanding } from '@traction/core/skills/standing';
import { listTierSteps } from '@traction/core/tiers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnBests } from '../../api/records';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { PinIcon } from '../icons/PinIcon';
import { StepsIcon } from '../icons/StepsIcon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { SkillGuide } from './SkillGuide';
import { TierEmblem } from './TierEmblem';
import { TierScale } from './TierScale';
import { useSkillFormatters } from './useSkillFormatters';

interface Props {
  skill: Skill;
}

/** The athlete's standing in a skill, its thresholds and standard, and where to train for it. */
export function SkillOverview({ skill }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatSkillName, formatValue, describeNextTier } = useSkillFormatters();
  const bests = useOwnBests().data?.items;
  const standing = getSkillStanding(skill, bests ?? []);
  const ladder = findSkillLadder(skill);
  const needsEquipment = skill.equipment.length > 0;
  const cells = listTierSteps(skill.tierThresholds).map(({ tier, minValue }) => ({
    tier,
    value: skill.unit === 'reps' ? String(minValue) : formatValue(skill, minValue),
    isDimmed: standing.value < minValue,
  }));

  return (
    <>
      <Card glowColor={skill.category} gap={space.x4}>
        {bests && (
          <Row $gap={space.x3}>
            <TierEmblem tier={standing.tier} size={56} />
            <Column $fill>
              <Text variant="eyebrow" color="quiet">
                {t('arena.skill.best')}
              </Text>
              <Text variant={standing.value > 0 ? 'headline' : 'subheading'} tabular>
                {standing.value > 0
                  ? formatValue(skill, standing.value)
                  : t('arena.skill.noRecord')}
              </Text>
              <Text variant="caption" color="quiet">
                {describeNextTier(skill, standing)}
              </Text>
            </Column>
          </Row>
        )}
        <TierScale cells={cells} />
      </Card>
      <SkillGuide skill={skill} topics={['standard']} />
      {(ladder || needsEquipment) && (
        <Row $wrap $gap={space.x2}>
          {ladder && (
            <Button
              label={t('arena.skill.ladder')}
              icon={StepsIcon}
              variant="secondary"
              isCompact
              fill
              onPress={() => navigation.navigate('Ladder', { ladderId: ladder.id })}
            />
          )}
          {needsEquipment && (
            <Button
              label={t('arena.skill.nearbyParks')}
              icon={PinIcon}
              variant="secondary"
              isCompact
              fill
              onPress={() =>
                navigation.navigate('NearbyParks', {
                  equipment: skill.equipment,
                  title: formatSkillName(skill.id),
                })
              }
            />
          )}
        </Row>
      )}
    </>
  );
}
