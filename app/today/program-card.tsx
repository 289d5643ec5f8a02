import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import {
  OutcomeIcon,
  ProgramProgressBar,
  useProgressText,
} from '@/app/programs/program-progress-summary';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ProgramProgress } from '@/lib/domain/program/program-progress';
import { joinDetails } from '@/lib/i18n/set-formatters';

export function ProgramCard({ progress }: { progress: ProgramProgress }) {
  const navigation = useNavigation();
  const progressText = useProgressText(progress);
  const { program, outcome } = progress;

  return (
    <PressableCard
      label={joinDetails(program.name, progressText)}
      className="gap-2.5 py-3.5"
      onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
    >
      <View className="flex-row items-center gap-3">
        {outcome && <OutcomeIcon progress={progress} size={26} />}
        <View className="flex-1">
          <Text variant="row" numberOfLines={2}>
            {program.name}
          </Text>
          <Text variant="secondary" color="muted">
            {progressText}
          </Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </View>
      <ProgramProgressBar progress={progress} />
    </PressableCard>
  );
}
