import type { FollowList } from '@traction/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAthleteProfile } from '../../api/people';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { radius, space } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  userId: string;
}

/** An athlete's follower and following counts, each of which opens its list. */
export function FollowCounts({ userId }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useStackNavigation();
  const { data: profile } = useAthleteProfile(userId);

  function renderCount(list: FollowList, count: number | undefined): ReactElement {
    return (
      <Count onPress={() => navigation.push('Follows', { userId, list })}>
        <Text variant="subheading" tabular>
          {count === undefined ? '–' : formatNumber(count)}
        </Text>
        <Text variant="caption" color="quiet">
          {t(`people.counts.${list}`, { count: count ?? 0 })}
        </Text>
      </Count>
    );
  }

  return (
    <Row $gap={space.x2} $wrap>
      {renderCount('followers', profile?.followerCount)}
      {renderCount('following', profile?.followingCount)}
    </Row>
  );
}

const Count = styled(Touchable)`
  flex-direction: row;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: ${space.x1}px ${space.x2}px;
  border-radius: ${radius.button}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;
