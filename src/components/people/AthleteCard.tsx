import type { AthleteProfile } from '@traction/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { AthleteName } from '../AthleteName';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { LevelProgress } from '../profile/LevelProgress';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { FollowButton } from './FollowButton';
import { FollowCounts } from './FollowCounts';

interface Props {
  profile: AthleteProfile;
}

/** The head of an athlete's profile: who they are, their level and the follow button. */
export function AthleteCard({ profile }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card glowColor="action" gap={space.x4}>
      <Row $gap={space.x4}>
        <Avatar athlete={profile} size={72} />
        <Column $fill $gap={space.x1}>
          <AthleteName athlete={profile} variant="headline" numberOfLines={3} />
          <Text variant="caption" color="quiet">
            {t('people.memberSince', { date: formatDate(profile.createdAt, 'monthYear') })}
          </Text>
          <Row $gap={space.x1} $wrap>
            <Tag label={t(`common.levels.${profile.level}`)} />
            {profile.isFollower && <Tag label={t('people.followsYou')} color="action" />}
          </Row>
        </Column>
      </Row>
      <LevelProgress xp={profile.xp} />
      <Column $gap={space.x2}>
        <FollowCounts userId={profile.id} />
        <FollowButton person={profile} />
      </Column>
    </Card>
  );
}
