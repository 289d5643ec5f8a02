import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HISTORY_TABLES } from '@/app/progress/history-tables';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-today';
import { listCalendarSessions } from '@/lib/db/history/history-repository';
import { getMonth, getMonthWeeks } from '@/lib/domain/history/calendar-month';
import { WEEKDAYS } from '@/lib/domain/local-date';
import { capitalizeDate } from '@/lib/i18n/date-formatters';

import { CalendarDay } from './calendar-day';

interface MonthSwitcherProps {
  /** The month's first date. */
  month: string;
  onChangeMonth: (month: string) => void;
}

function MonthSwitcher({ month, onChangeMonth }: MonthSwitcherProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentMonth = getMonth(useToday());
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={t('history.calendar.previousMonth')}
        onPress={() => onChangeMonth(getMonth(month, -1))}
        className="bg-transparent"
      />
      <Text role="heading" aria-live="polite" variant="rowCompact" className="flex-1 text-center">
        {capitalizeDate(formatDate(month, 'monthYear'))}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('history.calendar.nextMonth')}
        isDisabled={month >= currentMonth}
        onPress={() => onChangeMonth(getMonth(month, 1))}
        className="bg-transparent"
      />
    </View>
  );
}

function WeekdayLabels() {
  const { formatWeekday } = useFormatters();
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          weight="regular"
          color="muted"
          numberOfLines={1}
          className="flex-1 text-center"
        >
          {formatWeekday(weekday, 'compact')}
        </Text>
      ))}
    </View>
  );
}

interface MonthCalendarProps extends MonthSwitcherProps {
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
}

/** One month, with the days that have a session marked. */
export function MonthCalendar(props: MonthCalendarProps) {
  const { month, onChangeMonth, selectedDate, onSelectDate } = props;
  const today = useToday();
  const { data: sessions = [] } = useDatabaseQuery({
    key: ['calendar-sessions', month],
    tables: HISTORY_TABLES,
    read: (db) => listCalendarSessions(db, month),
  });
  return (
    <View>
      <MonthSwitcher month={month} onChangeMonth={onChangeMonth} />
      <WeekdayLabels />
      {getMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} className="flex-1" />
            ) : (
              <CalendarDay
                key={date}
                date={date}
                today={today}
                sessions={sessions.filter(({ localDate }) => localDate === date)}
                isSelected={date === selectedDate}
                onPress={() => onSelectDate(date)}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
