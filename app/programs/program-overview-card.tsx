import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercise-thumbnail';
import { PressableCard } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { useIsLargeText } from '@/hooks/use-font-scale';
import type { ProgramOverview } from '@/lib/domain/program/program-overview';
import type { ProgramProgress } from '@/lib/domain/program/program-progress';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { LevelTag } from './level-tag';
import { ProgramProgressBar, useProgressText } from './program-progress-summary';
import { useProgramFacts } from './use-program-facts';

const COVER_SIZE = 88;

function ProgressFooter({ progress }: { progress: ProgramProgress }) {
  return (
    <View className="gap-2 px-1 pb-1">
      <Text variant="control" color="accent">
        {useProgressText(progress)}
      </Text>
      <ProgramProgressBar progress={progress} />
    </View>
  );
}

interface ProgramOverviewCardProps {
  overview: ProgramOverview;
  /** Given for the active program, and for the latest one once it has an outcome. */
  progress?: ProgramProgress;
}

export function ProgramOverviewCard({ overview, progress }: ProgramOverviewCardProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const coverExercise = useExercise(overview.coverExerciseId ?? '');
  const { length, frequency, level, setup } = useProgramFacts(overview);
  return (
    <PressableCard
      label={joinDetails(overview.name, length, frequency, level, setup)}
      className={mergeClassNames('gap-3 p-3', progress && !progress.outcome && 'border-accent')}
      onPress={() => navigation.navigate('ProgramDetail', { programId: overview.id })}
    >
      <View className="flex-row items-center gap-3">
        {!isLargeText && <ExerciseThumbnail exercise={coverExercise} size={COVER_SIZE} />}
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{overview.name}</Text>
          <Text variant="secondary" color="muted">
            {joinDetails(length, frequency)}
          </Text>
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            <LevelTag level={overview.level} />
            <Tag label={setup} />
          </View>
        </View>
      </View>
      {progress && <ProgressFooter progress={progress} />}
    </PressableCard>
  );
}
