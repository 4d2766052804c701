import type { Athlete, User } from '@traction/core/api/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { AthleteName } from '../AthleteName';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Column, Divider, Row } from '../Layout';
import { FollowCounts } from '../people/FollowCounts';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { LevelProgress } from './LevelProgress';

interface Props {
  athlete: Athlete & Pick<User, 'level' | 'xp' | 'createdAt'>;
  /** Shown beside the level tag. */
  tags?: ReactNode;
  /** Actions at the bottom of the card. */
  children?: ReactNode;
}

/** The head of a profile: photo, name, XP and follower counts. */
export function ProfileCard({ athlete, tags, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card glowColor="action" gap={space.x4}>
      <Row $gap={space.x4}>
        <Avatar athlete={athlete} size={72} />
        <Column $fill $gap={space.x1}>
          <AthleteName athlete={athlete} variant="heading" numberOfLines={5} />
          <Text variant="caption" color="quiet">
            {t('profile.memberSince', { date: formatDate(athlete.createdAt, 'monthYear') })}
          </Text>
          <Row $gap={space.x1} $wrap>
            <Tag label={t(`common.levels.${athlete.level}`)} color="action" />
            {tags}
          </Row>
        </Column>
      </Row>
      <LevelProgress xp={athlete.xp} />
      <Divider />
      <FollowCounts userId={athlete.id} />
      {children}
    </Card>
  );
}
