import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercise-thumbnail';
import { OptionRow } from '@/components/ui/option-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet, SheetBody } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useExercises } from '@/hooks/use-exercises';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import type { TrainedExercise } from '@/lib/db/history/progress-overview-repository';

import { useExerciseMatches } from './use-exercise-matches';

interface ExerciseChoicesProps {
  exercises: readonly TrainedExercise[];
  selectedId: string;
  onSelect: (exerciseId: string) => void;
}

function ExerciseChoices({ exercises, selectedId, onSelect }: ExerciseChoicesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getExercise } = useExercises();
  const isLargeText = useIsLargeText();
  const [searchText, setSearchText] = useState('');
  const matchingIds = useExerciseMatches(searchText);
  const matches = exercises.filter(({ exerciseId }) => matchingIds?.includes(exerciseId) ?? true);
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          label={t('progress.searchExercises')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <SheetBody>
        {matches.length === 0 && (
          <Text color="muted" className="py-6 text-center">
            {t('progress.noMatchingExercises')}
          </Text>
        )}
        {matches.map(({ exerciseId, lastDate }) => (
          <OptionRow
            key={exerciseId}
            title={getExercise(exerciseId).name}
            subtitle={formatDate(lastDate, 'dayMonthYear')}
            startAccessory={
              !isLargeText && <ExerciseThumbnail exercise={getExercise(exerciseId)} size={44} />
            }
            isSelected={exerciseId === selectedId}
            onPress={() => onSelect(exerciseId)}
          />
        ))}
      </SheetBody>
    </>
  );
}

interface ExerciseChooserSheetProps extends ExerciseChoicesProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ExerciseChooserSheet({ isOpen, onClose, ...props }: ExerciseChooserSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('progress.chooser.title')}>
      <ExerciseChoices {...props} />
    </Sheet>
  );
}
