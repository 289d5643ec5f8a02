import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { ExerciseHistory } from '@/app/progress/exercise-history';
import { ExerciseProgress } from '@/app/progress/exercise-progress';
import { ExerciseAnimation } from '@/components/exercise-animation';
import { ExerciseThumbnail } from '@/components/exercise-thumbnail';
import { Banner } from '@/components/ui/banner';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { ExerciseDetailFooter } from './exercise-detail-footer';
import { ExerciseHowTo } from './exercise-how-to';
import { ExerciseTags } from './exercise-tags';
import { SimilarExercises } from './similar-exercises';

const TABS = ['howTo', 'progress', 'history'] as const;

export function ExerciseDetailScreen({ navigation, route }: ScreenProps<'ExerciseDetail'>) {
  const { t } = useTranslation();
  const { exerciseId, isReadOnly = false } = route.params;
  const exercise = useExercise(exerciseId);
  const [tab, setTab] = useState(route.params.tab ?? 'howTo');
  const animationHeight = useIsShortScreen() ? 'h-52' : 'h-72';
  // The animation would push a chart or a list out of view.
  const isCompact = tab !== 'howTo';

  const editButton = exercise.isCustom && !isReadOnly && (
    <IconButton
      icon="pencil-outline"
      label={t('catalog.editor.editTitle')}
      onPress={() => navigation.navigate('CustomExerciseEditor', { exerciseId })}
    />
  );

  return (
    <Screen>
      <Header action={editButton} />
      <ScreenBody>
        {!exercise.isCustom && !isCompact && (
          <ExerciseAnimation exercise={exercise} className={animationHeight} />
        )}
        <View className="gap-2">
          <View className="flex-row items-center gap-3">
            {isCompact && <ExerciseThumbnail exercise={exercise} size={56} />}
            <Text role="heading" variant="heading" className="flex-1">
              {exercise.name}
            </Text>
          </View>
          {!isCompact && <ExerciseTags exercise={exercise} />}
        </View>
        {!exercise.isListed && (
          <Banner
            icon="archive-outline"
            message={t(`catalog.detail.${exercise.isCustom ? 'archived' : 'deactivated'}`)}
          />
        )}
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`catalog.detail.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'howTo' && <ExerciseHowTo exercise={exercise} />}
        {tab === 'howTo' && !isReadOnly && (
          <SimilarExercises
            exercise={exercise}
            onOpen={(similarId) => navigation.push('ExerciseDetail', { exerciseId: similarId })}
          />
        )}
        {tab === 'progress' && <ExerciseProgress exerciseId={exerciseId} />}
        {tab === 'history' && <ExerciseHistory exerciseId={exerciseId} />}
      </ScreenBody>
      {!isReadOnly && <ExerciseDetailFooter exercise={exercise} />}
    </Screen>
  );
}
