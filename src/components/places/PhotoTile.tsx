import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { radius, space, type ColorName } from '../../theme';
import type { Icon } from '../icons/IconFrame';
import { Touchable, type TouchableProps } from '../Touchable';

export const PHOTO_TILE_SIZE = 82;

interface Props extends TouchableProps {
  uri: string;
  badgeIcon: Icon;
  borderColor: ColorName;
}

/** A square thumbnail that is a control, with an icon on its corner. */
export function PhotoTile({
  uri,
  badgeIcon: BadgeIcon,
  borderColor,
  ...props
}: Props): ReactElement {
  return (
    <Frame $borderColor={borderColor} {...props}>
      <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      <Badge>
        <BadgeIcon size={14} color="onMedia" />
      </Badge>
    </Frame>
  );
}

const Frame = styled(Touchable)<{ $borderColor: ColorName }>`
  width: ${PHOTO_TILE_SIZE}px;
  height: ${PHOTO_TILE_SIZE}px;
  overflow: hidden;
  border-radius: ${radius.button}px;
  border: 2px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.raised};
`;

const Badge = styled.View`
  position: absolute;
  top: ${space.x1}px;
  right: ${space.x1}px;
  padding: ${space.x1}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;
