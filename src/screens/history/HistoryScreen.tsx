import { getMonthOfDay, shiftMonth } from '@traction/core/history/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { HistoryTools } from '../../components/history/HistoryTools';
import { InsightLinks } from '../../components/history/InsightLinks';
import { MonthCalendar } from '../../components/history/MonthCalendar';
import { MonthChart } from '../../components/history/MonthChart';
import { SessionCard } from '../../components/history/SessionCard';
import { SyncNotices } from '../../components/history/SyncNotices';
import { useToday } from '../../components/history/useToday';
import { IconButton } from '../../components/IconButton';
import { CalendarIcon } from '../../components/icons/CalendarIcon';
import { ChevronLeftIcon } from '../../components/icons/ChevronLeftIcon';
import { ChevronRightIcon } from '../../components/icons/ChevronRightIcon';
import { Column } from '../../components/Layout';
import { List } from '../../components/List';
import { Screen, ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { useHistory, useHistoryPull } from '../../context/HistoryContext';
import { useMonthEntries } from '../../context/useHistoryEntries';
import { useStartWorkout } from '../../context/useStartWorkout';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** After a break of more than a month, History opens on the last trained month. */
function getDefaultMonth(currentMonth: string, lastTrainedMonth = currentMonth): string {
  return lastTrainedMonth < shiftMonth(currentMonth, -1) ? lastTrainedMonth : currentMonth;
}

/** One month of workouts: calendar, charts and list. */
export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { startQuickWorkout } = useStartWorkout();
  const { isRestoring, hasRestoreFailed, refetch } = useHistoryPull();
  const today = useToday();
  const currentMonth = getMonthOfDay(today);
  const lastTrainedMonth = Object.keys(useHistory().digest.months).sort().at(-1);
  const [chosenMonth, setMonth] = useState<string | null>(null);
  const month = chosenMonth ?? getDefaultMonth(currentMonth, lastTrainedMonth);
  const entries = useMonthEntries(month);

  function addSession(): void {
    navigation.navigate('AddSession', {
      day: chosenMonth && chosenMonth < currentMonth ? `${chosenMonth}-01` : today,
    });
  }

  const restoreNotice = hasRestoreFailed && (
    <Banner
      color="data"
      message={t('history.restoreFailed')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );

  if (lastTrainedMonth === undefined) {
    return (
      <ScrollScreen title={t('history.title')} onRefresh={refetch}>
        <SyncNotices />
        {restoreNotice}
        {isRestoring ? (
          <Skeleton heights={[240, 260]} />
        ) : (
          <EmptyState
            icon={CalendarIcon}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{ label: t('history.empty.action'), onPress: startQuickWorkout }}
          />
        )}
        <HistoryTools canExport={false} onAddSession={addSession} />
      </ScrollScreen>
    );
  }

  const monthArrows = (
    <>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('history.previousMonth')}
        color="action"
        onPress={() => setMonth(shiftMonth(month, -1))}
      />
      <IconButton
        icon={ChevronRightIcon}
        label={t('history.nextMonth')}
        color="action"
        disabled={month >= currentMonth && month >= lastTrainedMonth}
        onPress={() => setMonth(shiftMonth(month, 1))}
      />
    </>
  );
  const header = (
    <Column $gap={space.x3}>
      <SyncNotices />
      {restoreNotice}
      <MonthCalendar month={month} entries={entries ?? []} />
      <MonthChart month={month} />
      <InsightLinks month={month} />
      <SectionLabel title={t('history.workouts')} count={entries?.length} />
    </Column>
  );
  const emptyMonth = (
    <EmptyState
      icon={CalendarIcon}
      title={t('history.emptyMonth.title')}
      action={{ label: t('history.emptyMonth.latest'), onPress: () => setMonth(lastTrainedMonth) }}
    />
  );

  return (
    <Screen
      eyebrow={month.slice(0, 4)}
      title={capitalizeText(formatDate(`${month}-01`, 'month', 0))}
      actions={monthArrows}
    >
      <List
        data={entries && [...entries].reverse()}
        keyExtractor={entry => entry.session.id}
        renderItem={({ item }) => <SessionCard entry={item} />}
        onRefresh={refetch}
        ListHeaderComponent={header}
        ListEmptyComponent={entries ? emptyMonth : <Skeleton />}
        ListFooterComponent={<HistoryTools canExport onAddSession={addSession} />}
        // The header fills the first screen, so the cards can mount after it.
        initialNumToRender={2}
      />
    </Screen>
  );
}
