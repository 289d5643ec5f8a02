import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ProgramProgressBar, useProgressText } from '@/app/programs/program-progress-summary';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { addLocalDays, DAYS_PER_WEEK } from '@/lib/domain/local-date';
import type { ProgramProgress } from '@/lib/domain/program/program-progress';
import { joinDetails } from '@/lib/i18n/set-formatters';

/** Shows the active program, and a completed one for a week after its last date. */
export function ProgramCard({ progress, today }: { progress: ProgramProgress; today: string }) {
  const navigation = useNavigation();
  const progressText = useProgressText(progress);
  const { program, status, lastDate } = progress;
  if (status === 'stopped' || today > addLocalDays(lastDate, DAYS_PER_WEEK)) return null;

  return (
    <PressableCard
      label={joinDetails(program.name, progressText)}
      className="gap-2.5 py-3.5"
      onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
    >
      <View className="flex-row items-center gap-3">
        {status === 'completed' && <Icon name="trophy" size={26} color="warning" />}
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
