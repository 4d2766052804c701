import type { Athlete } from '@traction/core/api/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { css } from 'styled-components/native';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { AthleteName } from '../AthleteName';
import { Avatar } from '../Avatar';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  athlete: Athlete;
  /** Defaults to the athlete's XP level. */
  subtitle?: string;
  /** Drawn beside the pressable area, so it can be a control. */
  trailing?: ReactNode;
  /** False for an athlete whose profile is hidden from the viewer. */
  opensProfile?: boolean;
}

/** An athlete's avatar and name, which open their profile. It has no padding of its own. */
export function AthleteRow({
  athlete,
  subtitle,
  trailing,
  opensProfile = true,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const identity = (
    <>
      <Avatar athlete={athlete} size={44} />
      <Column $fill>
        <AthleteName athlete={athlete} numberOfLines={2} />
        <Text variant="caption" color="quiet">
          {subtitle ?? t('common.xpLevel', { level: athlete.xpLevel })}
        </Text>
      </Column>
    </>
  );
  return (
    <Row $gap={space.x2} $justify="flex-end" $wrap>
      {opensProfile ? (
        <TouchableIdentity onPress={() => navigation.push('Athlete', { userId: athlete.id })}>
          {identity}
        </TouchableIdentity>
      ) : (
        <StaticIdentity>{identity}</StaticIdentity>
      )}
      {trailing}
    </Row>
  );
}

// Under this width, a wide trailing control moves to its own line instead of squeezing the name.
const identityStyle = css`
  flex: 1 1 160px;
  flex-direction: row;
  align-items: center;
  gap: ${space.x3}px;
`;

const TouchableIdentity = styled(Touchable)`
  ${identityStyle}
`;

const StaticIdentity = styled.View`
  ${identityStyle}
`;
