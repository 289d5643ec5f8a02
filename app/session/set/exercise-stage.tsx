import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExerciseAnimation } from '@/components/exercise-animation';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';

import type { SessionViewProps } from '../session-view-props';

function Caption({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2 px-3 pb-2.5">
      <Icon name={icon} size={18} color="brand" />
      <Text variant="secondaryCompact" color="onStage" numberOfLines={2} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface ExerciseStageProps extends SessionViewProps {
  entry: SessionPlanEntry;
  cue?: string;
}

/** The animation with the form cue and the lifter's note. It takes the height that is left. */
export function ExerciseStage({ entry, cue, onOpenSheet }: ExerciseStageProps) {
  const { t } = useTranslation();
  const exercise = useExercise(entry.exerciseId);
  return (
    <ExerciseAnimation exercise={exercise} className="min-h-28 flex-1">
      {entry.note && <Caption icon="note-text-outline" text={entry.note} />}
      {cue && <Caption icon="lightbulb-on-outline" text={cue} />}
      <IconButton
        icon="dots-horizontal"
        label={t('session.options.open', { name: exercise.name })}
        color="onStage"
        onPress={() => onOpenSheet({ type: 'exercise_options', position: entry.position })}
        className="absolute end-2 top-2 bg-stage-control/60"
      />
    </ExerciseAnimation>
  );
}
