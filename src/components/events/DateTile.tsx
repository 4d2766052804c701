import { getLocalStartTime, type EventStart } from '@traction/core/events';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { radius, type ColorName } from '../../theme';
import { Text } from '../Text';

interface Props {
  event: EventStart;
  color: ColorName;
}

/** An event's date, drawn as a calendar page. */
export function DateTile({ event, color }: Props): ReactElement {
  const { formatDate } = useFormatters();
  const { startsAt, utcOffsetMin } = event;
  return (
    <Tile>
      <MonthBand $color={color}>
        <Text variant="micro" color="onAction" allowFontScaling={false}>
          {formatDate(startsAt, 'shortMonth', utcOffsetMin).toUpperCase()}
        </Text>
      </MonthBand>
      <Text variant="headline" align="center" tabular allowFontScaling={false}>
        {parseISO(getLocalStartTime(event)).getDate()}
      </Text>
      <Text variant="micro" color="quiet" align="center" allowFontScaling={false}>
        {formatDate(startsAt, 'weekday', utcOffsetMin)}
      </Text>
    </Tile>
  );
}

const Tile = styled.View`
  width: 56px;
  padding-bottom: 5px;
  overflow: hidden;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;

const MonthBand = styled.View<{ $color: ColorName }>`
  align-items: center;
  padding: 2px 0;
  margin-bottom: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
