import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseAnimation } from '@/components/exercise-animation';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { WorkoutPreviewSheet } from '@/components/workout-preview-sheet';
import { useDatabaseMutation } from '@/hooks/use-database';
import { useExercise } from '@/hooks/use-exercises';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { usePreference } from '@/hooks/use-preferences';
import type { CuratedProgram } from '@/lib/api/generated/types.gen';
import { describePlan, type WorkoutOutline } from '@/lib/domain/program/program-overview';
import { startGuidedPlan } from '@/lib/programs/program-commands';

import type { Library } from '../use-program-library';
import { OutlineTimeline } from './outline-timeline';
import { ProgramHeading } from './program-heading';
import { useStartPrompt } from './use-start-prompt';

export function GuidedPlanDetail({ plan, library }: { plan: CuratedProgram; library: Library }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overview = describePlan(plan, usePreference('locale'));
  const coverExercise = useExercise(plan.coverExerciseId);
  const coverHeight = useIsShortScreen() ? 'h-32' : 'h-48';
  const [previewedWorkout, setPreviewedWorkout] = useState<WorkoutOutline | null>(null);
  const askForStartDate = useStartPrompt(library);
  const start = useDatabaseMutation(startGuidedPlan);

  async function startPlan() {
    const startDate = await askForStartDate();
    if (startDate === null) return;
    start.mutate(
      { plan, startDate },
      {
        onSuccess: ({ programId }) =>
          navigation.dispatch(StackActions.replace('ProgramDetail', { programId })),
      },
    );
  }

  return (
    <>
      <Header title={t('programs.guidedPlan')} />
      <ScreenBody>
        <ExerciseAnimation exercise={coverExercise} className={coverHeight} />
        <ProgramHeading overview={overview} />
        <OutlineTimeline overview={overview} onPreview={setPreviewedWorkout} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('programs.startProgram')}
          isLoading={start.isPending}
          onPress={startPlan}
        />
      </ScreenFooter>
      <WorkoutPreviewSheet workout={previewedWorkout} onClose={() => setPreviewedWorkout(null)} />
    </>
  );
}
