import type { Athlete } from '@traction/core/api/users';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { radius } from '../../theme';
import { Avatar } from '../Avatar';
import { PersonIcon } from '../icons/PersonIcon';

interface Props {
  /** Null for a blocked or suspended athlete. */
  athlete: Athlete | null;
  size: number;
}

/** The avatar of a board entry, or a neutral disc when its athlete is hidden. */
export function EntryAvatar({ athlete, size }: Props): ReactElement {
  if (athlete) return <Avatar athlete={athlete} size={size} />;
  return (
    <Disc $size={size}>
      <PersonIcon size={size / 2} color="quiet" />
    </Disc>
  );
}

const Disc = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;
