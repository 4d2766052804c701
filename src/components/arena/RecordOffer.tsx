import type { WorkoutSet } from '@traction/core/api/sessions';
import { MAX_PENDING_RECORDS } from '@traction/core/skills/recordLimits';
import { listSuggestedRecords } from '@traction/core/skills/recordOffer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useOwnBests, useOwnRecords } from '../../api/records';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { VideoIcon } from '../icons/VideoIcon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { TierEmblem } from './TierEmblem';
import { useSkillFormatters } from './useSkillFormatters';

interface Props {
  sets: WorkoutSet[];
  /** The place of the workout, which prefills the record's park. */
  placeId?: string;
}

/** Offers to film the sets that would earn a higher tier than any validated or pending record. */
export function RecordOffer({ sets, placeId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatSkillName, formatValue, formatTier } = useSkillFormatters();
  const bests = useOwnBests().data?.items;
  const pendingRecords =
    useOwnRecords().data?.items.filter(({ status }) => status === 'pending') ?? [];
  // Highest first, because `listSuggestedRecords` reads the first value of each skill.
  const claimedValues = bests && [...bests, ...pendingRecords].sort((a, b) => b.value - a.value);
  const suggestions = claimedValues
    ? listSuggestedRecords(sets, claimedValues).slice(0, MAX_PENDING_RECORDS)
    : [];
  if (suggestions.length === 0) return null;

  return (
    <Card glowColor="record" gap={space.x4}>
      <Text role="heading" variant="eyebrow" color="record">
        {t('arena.offer.title')}
      </Text>
      {suggestions.map(({ skill, value, tier }) => (
        <Row key={skill.id} $wrap $gap={space.x2}>
          <Description $gap={space.x3}>
            <TierEmblem tier={tier} />
            <Column $fill $gap={2}>
              <Text variant="bodyStrong">{formatSkillName(skill.id)}</Text>
              <Text variant="caption" color="quiet">
                {t('arena.offer.message', {
                  value: formatValue(skill, value),
                  tier: formatTier(tier),
                })}
              </Text>
            </Column>
          </Description>
          <Button
            label={t('arena.offer.action')}
            aria-label={t('arena.offer.actionLabel', { skill: formatSkillName(skill.id) })}
            icon={VideoIcon}
            variant="secondary"
            isCompact
            onPress={() =>
              navigation.navigate('SubmitRecord', { skillId: skill.id, value, placeId })
            }
          />
        </Row>
      ))}
    </Card>
  );
}

// The minimum width moves the button to its own line on a narrow phone or with large text.
const Description = styled(Row)`
  flex: 1;
  min-width: 200px;
`;
