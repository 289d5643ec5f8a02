import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabParams } from '@/app/navigation/routes';
import { StreakTag } from '@/app/progress/streak-tag';
import { ResumeCard } from '@/app/session/resume-card';
import { QueryView } from '@/components/query-view';
import { SyncBanner } from '@/components/sync-banner';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { Skeleton } from '@/components/ui/skeleton';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useFormatters } from '@/hooks/use-formatters';
import { useSyncRefreshControl } from '@/hooks/use-sync-refresh-control';
import { useToday } from '@/hooks/use-today';
import { PROGRAM_PROGRESS_TABLES } from '@/lib/db/planning/enrolled-program-repository';
import { getSchedule } from '@/lib/db/planning/schedule-repository';
import { getWeekPlan } from '@/lib/domain/program/day-plan';
import { capitalizeDate } from '@/lib/i18n/date-formatters';

import { DayView } from './day-view';
import { WeekStrip } from './week-strip';

/** Returns the day on screen, which goes back to `today` on a new date or a tab press. */
function useSelectedDate(today: string) {
  const [selection, setSelection] = useState({ today, date: today });
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  useEffect(
    () => navigation.addListener('tabPress', () => setSelection({ today, date: today })),
    [navigation, today],
  );
  const selectedDate = selection.today === today ? selection.date : today;
  return [selectedDate, (date: string) => setSelection({ today, date })] as const;
}

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const refreshControl = useSyncRefreshControl();
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today);
  const query = useDatabaseQuery({
    key: ['schedule', today],
    tables: PROGRAM_PROGRESS_TABLES,
    read: (db) => getSchedule(db, today),
  });

  return (
    <Screen isTab>
      <TabHeader
        overline={capitalizeDate(
          formatDate(date, date === today ? 'weekdayDayMonth' : 'dayMonthYear'),
        )}
        title={
          date === today ? t('common.tabs.Today') : capitalizeDate(formatDate(date, 'longWeekday'))
        }
        action={<StreakTag />}
      />
      <ScreenBody refreshControl={refreshControl}>
        <ResumeCard />
        <SyncBanner />
        <QueryView query={query} skeleton={<Skeleton heroHeight={92} />}>
          {(schedule) => (
            <>
              <WeekStrip
                days={getWeekPlan(schedule, today)}
                today={today}
                selectedDate={date}
                onSelect={selectDate}
              />
              <DayView schedule={schedule} date={date} today={today} />
            </>
          )}
        </QueryView>
      </ScreenBody>
    </Screen>
  );
}
