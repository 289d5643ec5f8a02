import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useExerciseMatches } from '@/app/progress/use-exercise-matches';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { getLastDateOfMonth, getMonth } from '@/lib/domain/history/calendar-month';
import { truncateText } from '@/lib/domain/truncate-text';

import { MonthCalendar } from './month-calendar';
import { SessionList } from './session-list';

/** Keeps the search's SQL within SQLite's limits, whatever is pasted. */
const MAX_SEARCH_LENGTH = 100;

function SessionsByDate() {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const [date, setDate] = useState<string | null>(null);
  const lastDate = month < currentMonth ? getLastDateOfMonth(month) : undefined;
  return (
    <SessionList
      filter={date ? { date } : { lastDate }}
      header={
        <Card className="mb-3 px-1.5 pb-2 pt-1">
          <MonthCalendar
            month={month}
            onChangeMonth={(newMonth) => {
              setMonth(newMonth);
              setDate(null);
            }}
            selectedDate={date}
            onSelectDate={(newDate) => setDate(newDate === date ? null : newDate)}
          />
          {date && (
            <Button
              label={t('history.showAllDays')}
              variant="text"
              size="small"
              onPress={() => setDate(null)}
            />
          )}
        </Card>
      }
      emptyView={
        <Text color="muted" className="py-6 text-center">
          {t(date ? 'history.noSessionsOnDay' : 'history.noEarlierSessions')}
        </Text>
      }
    />
  );
}

export function SessionsTab() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const text = truncateText(searchText, MAX_SEARCH_LENGTH);
  const exerciseIds = useExerciseMatches(text);
  return (
    <View className="flex-1 gap-3 px-4">
      <SearchField label={t('history.search')} value={searchText} onChangeText={setSearchText} />
      {exerciseIds ? (
        <SessionList
          filter={{ search: { text, exerciseIds } }}
          header={null}
          emptyView={
            <EmptyState
              picture={{ icon: 'magnify' }}
              title={t('history.noMatchesTitle')}
              message={t('history.noMatchesMessage')}
            />
          }
        />
      ) : (
        <SessionsByDate />
      )}
    </View>
  );
}
