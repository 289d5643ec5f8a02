import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { askConfirmation } from '@/components/ui/dialog';
import { useDatabaseMutation } from '@/hooks/use-database';
import type { Program } from '@/lib/api/generated/types.gen';
import { getNextSlot, type ProgramProgress } from '@/lib/domain/program/program-progress';
import { startProgram, stopEnrollment } from '@/lib/programs/enrollment-commands';

import type { Library } from '../use-program-library';
import { useStartWorkout } from '../use-start-workout';
import { useStartPrompt } from './use-start-prompt';

export function ActiveProgramFooter({
  progress,
  today,
}: {
  progress: ProgramProgress;
  today: string;
}) {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const stop = useDatabaseMutation(stopEnrollment);
  const nextSlot = getNextSlot(progress, today);

  async function confirmStop() {
    const isConfirmed = await askConfirmation({
      title: t('programs.stop.title', { name: progress.program.name }),
      message: t('programs.stop.message'),
      confirmLabel: t('programs.stop.action'),
      isDestructive: true,
    });
    if (isConfirmed) stop.mutate(progress.enrollment.id);
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label={t('programs.stop.action')}
        variant="destructive"
        className="shrink grow px-2"
        onPress={confirmStop}
      />
      {nextSlot && (
        <Button
          label={t('today.startWorkout')}
          className="shrink grow px-2"
          onPress={() => startWorkout(nextSlot.workoutId, nextSlot)}
        />
      )}
    </View>
  );
}

export function InactiveProgramFooter({
  program,
  library,
}: {
  program: Program;
  library: Library;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askForStartDate = useStartPrompt(library);
  const start = useDatabaseMutation(startProgram);
  const { ownProgress } = library;

  async function confirmStart() {
    const startDate = await askForStartDate();
    if (startDate !== null) start.mutate({ programId: program.id, startDate });
  }

  // Deleting workouts can leave a program without slots.
  if (program.slots.length === 0) {
    const openEditor = () => navigation.navigate('ProgramEditor', { programId: program.id });
    return <Button label={t('programs.addWorkouts')} icon="plus" onPress={openEditor} />;
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      {ownProgress?.outcome && (
        <Button
          label={t('programs.finished.choosePlan')}
          variant="secondary"
          className="shrink grow px-2"
          onPress={() => navigation.navigate('Tabs', { screen: 'Programs' }, { pop: true })}
        />
      )}
      <Button
        label={t(ownProgress ? 'programs.restartProgram' : 'programs.startProgram')}
        isLoading={start.isPending}
        className="shrink grow px-2"
        onPress={confirmStart}
      />
    </View>
  );
}
