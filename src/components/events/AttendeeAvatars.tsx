import type { Athlete } from '@traction/core/api/users';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { radius } from '../../theme';
import { Avatar } from '../Avatar';
import { Row } from '../Layout';

interface Props {
  attendees: Athlete[];
}

/** A row of overlapping avatars. */
export function AttendeeAvatars({ attendees }: Props): ReactElement {
  return (
    <Row>
      {attendees.map((attendee, index) => (
        <Ring key={attendee.id} $isFirst={index === 0}>
          <Avatar athlete={attendee} size={28} />
        </Ring>
      ))}
    </Row>
  );
}

const Ring = styled.View<{ $isFirst: boolean }>`
  margin-left: ${({ $isFirst }) => ($isFirst ? -2 : -7)}px;
  padding: 2px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
