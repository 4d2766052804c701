import type { SkillRecord } from '@traction/core/api/records';
import { findSkill } from '@traction/core/skills/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAccount } from '../../context/AccountContext';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { AthleteName } from '../AthleteName';
import { Avatar } from '../Avatar';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ChevronRightIcon } from '../icons/ChevronRightIcon';
import { ClockIcon } from '../icons/ClockIcon';
import { PinIcon } from '../icons/PinIcon';
import { TrophyIcon } from '../icons/TrophyIcon';
import { Column, Row } from '../Layout';
import { ListGroup, ListRow } from '../ListRow';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RecordStatusTag } from './RecordStatusTag';
import { RecordVideo } from './RecordVideo';
import { TierEmblem } from './TierEmblem';
import { usePlayback } from './usePlayback';
import { useSkillFormatters } from './useSkillFormatters';

interface Props {
  record: SkillRecord;
}

function DecisionBanner({ record }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatReason } = useFormatters();
  const { formatValue } = useSkillFormatters();
  const isOwner = useAccount().userId === record.userId;

  if (record.status === 'pending') {
    return isOwner ? (
      <Banner icon={ClockIcon} color="data" message={t('arena.record.pendingMessage')} />
    ) : null;
  }
  if (record.status === 'rejected') {
    return (
      <Banner
        color="destructive"
        title={t('arena.record.reason')}
        message={formatReason(record.rejectReason) || t('arena.record.noReason')}
      />
    );
  }
  const showsLowering =
    record.value < record.claimedValue && (isOwner || record.loweringReason !== null);
  if (!showsLowering) return null;
  return (
    <Banner
      title={t('arena.record.lowered', {
        value: formatValue(findSkill(record.skillId), record.claimedValue),
      })}
      message={formatReason(record.loweringReason) || t('arena.record.noReason')}
    />
  );
}

/** A record's decision, video, result, and links to its athlete, park and board. */
export function RecordDetails({ record }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate, formatPlaceName } = useFormatters();
  const { formatValue, formatTier } = useSkillFormatters();
  const playback = usePlayback();
  const { skillId, userId, place, athlete } = record;
  const earnedTier = record.status === 'validated' ? record.tier : null;

  return (
    <>
      <Card glowColor={earnedTier ?? undefined}>
        <Row $gap={space.x3}>
          <Column $fill $gap={space.x1}>
            <Text variant="display" tabular>
              {formatValue(findSkill(skillId), record.value)}
            </Text>
            <Row $wrap $gap={space.x2}>
              <RecordStatusTag record={record} />
              {earnedTier && <Tag label={formatTier(earnedTier)} color={earnedTier} />}
            </Row>
          </Column>
          {earnedTier && <TierEmblem tier={earnedTier} size={68} />}
        </Row>
      </Card>
      <DecisionBanner record={record} />
      <RecordVideo record={record} playback={playback} />
      <ListGroup>
        <AthleteLink onPress={() => navigation.navigate('Athlete', { userId })}>
          <Avatar athlete={athlete} size={36} />
          <Column $fill $gap={2}>
            <AthleteName athlete={athlete} />
            <Text variant="caption" color="quiet">
              {formatDate(record.createdAt)}
            </Text>
          </Column>
          <ChevronRightIcon size={18} color="quiet" />
        </AthleteLink>
        {place && (
          <ListRow
            icon={PinIcon}
            title={formatPlaceName(place)}
            onPress={() => navigation.navigate('Place', { placeId: place.id })}
          />
        )}
        <ListRow
          icon={TrophyIcon}
          title={t('arena.board.title')}
          onPress={() => navigation.navigate('Skill', { skillId })}
        />
      </ListGroup>
    </>
  );
}

const AthleteLink = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.x3}px;
  padding: 10px ${space.x4}px;
`;
