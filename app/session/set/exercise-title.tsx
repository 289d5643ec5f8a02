import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';
import { getNextPosition, getPreviousPosition } from '@/lib/domain/session/navigation-transitions';
import type { SessionState } from '@/lib/domain/session/session-state';

import { useSessionRunner } from '../use-session';

/** A longer name takes a smaller font. */
const MAX_HEADING_LENGTH = 22;

interface ExerciseTitleProps {
  state: SessionState;
  entry: SessionPlanEntry;
  subtitle: string;
}

export function ExerciseTitle({ state, entry, subtitle }: ExerciseTitleProps) {
  const { t } = useTranslation();
  const { dispatch } = useSessionRunner();
  const { name } = useExercise(entry.exerciseId);
  const isCompact = useIsShortScreen() || name.length > MAX_HEADING_LENGTH;
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="skip-previous"
        label={t('session.previousExercise')}
        isDisabled={getPreviousPosition(state) === null}
        onPress={() => dispatch({ type: 'go_to_previous' })}
      />
      <View className="flex-1">
        <Text
          role="heading"
          variant={isCompact ? 'subheading' : 'heading'}
          numberOfLines={3}
          className="text-center"
        >
          {name}
        </Text>
        <Text variant="control" color="accent" className="text-center">
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon="skip-next"
        label={t('session.nextExercise')}
        isDisabled={getNextPosition(state) === null}
        onPress={() => dispatch({ type: 'go_to_next' })}
      />
    </View>
  );
}
