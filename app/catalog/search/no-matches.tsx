import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ScreenBody } from '@/components/ui/screen-body';
import { limits } from '@/lib/api/limits';

import type { ExerciseSearch } from './use-exercise-search';

interface NoMatchesProps {
  search: ExerciseSearch;
  onCreate: () => void;
}

export function NoMatches({ search, onCreate }: NoMatchesProps) {
  const { t } = useTranslation();
  const name = search.text.trim();
  const isValidName = name !== '' && name.length <= limits.customExercise.nameLength.max;
  return (
    <ScreenBody>
      <EmptyState
        picture={{ icon: 'magnify' }}
        title={t('catalog.noMatchTitle')}
        message={t('catalog.noMatchMessage')}
        action={{ label: t('catalog.filters.clearAll'), onPress: search.clearAll }}
        secondaryAction={{
          label: isValidName ? t('catalog.createNamed', { name }) : t('catalog.createExercise'),
          icon: 'plus',
          onPress: onCreate,
        }}
      />
    </ScreenBody>
  );
}
