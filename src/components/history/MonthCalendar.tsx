import {
  getDayOfMonth,
  getMonthOfDay,
  getSessionDay,
  listMonthWeeks,
  listWeekDays,
} from '@traction/core/history/calendar';
import type { HistoryEntry } from '@traction/core/history/digest';
import { groupBy } from '@traction/core/history/groupBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { radius, space, type ColorName } from '../../theme';
import { ClockIcon } from '../icons/ClockIcon';
import { Column, Row } from '../Layout';
import { MenuSheet } from '../MenuSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useSessionTitle } from './useSessionTitle';
import { useToday } from './useToday';

const DISC_SIZE = 34;

interface DayCellProps {
  day: string;
  today: string;
  entries: HistoryEntry[];
  onPress(): void;
}

function DayCell({ day, today, entries, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isTrained = entries.length > 0;
  const bestCount = entries.flatMap(entry => entry.bestSetIndexes).length;
  const label = [
    formatDate(day, 'weekdayDate', 0),
    isTrained
      ? t('history.workoutCount', { count: entries.length })
      : day <= today && t('history.addPast'),
    bestCount > 0 && t('history.bestCount', { count: bestCount }),
  ];
  const todayRingColor = day === today ? 'quiet' : null;

  return (
    <Cell
      aria-label={label.filter(Boolean).join(', ')}
      disabled={day > today && !isTrained}
      onPress={onPress}
    >
      <Ring $color={bestCount > 0 ? 'record' : todayRingColor}>
        <Disc $isFilled={isTrained}>
          <Text
            variant={isTrained ? 'bodyStrong' : 'body'}
            color={isTrained ? 'onAction' : 'text'}
            tabular
            maxFontSizeMultiplier={1.3}
          >
            {getDayOfMonth(day)}
          </Text>
        </Disc>
      </Ring>
    </Cell>
  );
}

interface Props {
  month: string;
  entries: HistoryEntry[];
}

/** A month of days. A trained day opens its workout, and an empty one adds a past workout. */
export function MonthCalendar({ month, entries }: Props): ReactElement {
  const { formatDate } = useFormatters();
  const getSessionTitle = useSessionTitle();
  const navigation = useStackNavigation();
  const today = useToday();
  const [menuDay, setMenuDay] = useState<string | null>(null);
  const entriesByDay = groupBy(entries, entry => getSessionDay(entry.session));

  function openDay(day: string): void {
    const dayEntries = entriesByDay.get(day);
    if (!dayEntries) navigation.navigate('AddSession', { day });
    else if (dayEntries.length > 1) setMenuDay(day);
    else navigation.navigate('Session', { sessionId: dayEntries[0].session.id });
  }

  return (
    <Grid>
      <WeekdayRow aria-hidden>
        {listWeekDays(today).map(day => (
          <Text
            key={day}
            variant="micro"
            color="quiet"
            align="center"
            maxFontSizeMultiplier={1.3}
            fill
          >
            {formatDate(day, 'weekdayInitial', 0)}
          </Text>
        ))}
      </WeekdayRow>
      {listMonthWeeks(month).map(days => (
        <Row key={days[0]}>
          {days.map(day => (
            <Column key={day} $fill>
              {getMonthOfDay(day) === month && (
                <DayCell
                  day={day}
                  today={today}
                  entries={entriesByDay.get(day) ?? []}
                  onPress={() => openDay(day)}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
      {menuDay !== null && (
        <MenuSheet
          title={formatDate(menuDay, 'date', 0)}
          items={(entriesByDay.get(menuDay) ?? []).map(({ session }) => ({
            label: `${formatDate(session.startedAt, 'time', session.utcOffsetMin)} · ${getSessionTitle(session)}`,
            icon: ClockIcon,
            onPress: () => navigation.navigate('Session', { sessionId: session.id }),
          }))}
          onClose={() => setMenuDay(null)}
        />
      )}
    </Grid>
  );
}

// The negative margin keeps seven 44-point targets on a 320-point screen.
const Grid = styled.View`
  margin: 0 -10px;
`;

const WeekdayRow = styled(Row)`
  padding-bottom: ${space.x1}px;
`;

const Cell = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;

const Ring = styled.View<{ $color: ColorName | null }>`
  padding: 2px;
  border-radius: ${radius.full}px;
  border: 2px solid ${({ theme, $color }) => ($color ? theme.colors[$color] : 'transparent')};
`;

const Disc = styled.View<{ $isFilled: boolean }>`
  width: ${DISC_SIZE}px;
  height: ${DISC_SIZE}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $isFilled }) => ($isFilled ? theme.colors.action : 'transparent')};
`;
