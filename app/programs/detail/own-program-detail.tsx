import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { WorkoutPreviewSheet } from '@/components/workout-preview-sheet';
import { useExercises } from '@/hooks/use-exercises';
import type { Program } from '@/lib/api/generated/types.gen';
import { describeProgram, type WorkoutOutline } from '@/lib/domain/program/program-overview';
import {
  isProgramActive,
  type ProgramProgress,
  type ScheduledSlot,
} from '@/lib/domain/program/program-progress';

import { useProgressText } from '../program-progress-summary';
import { RepeatWeekBanner } from '../repeat-week-banner';
import type { Library } from '../use-program-library';
import { useStartWorkout } from '../use-start-workout';
import { FinishedSummary } from './finished-summary';
import { OutlineTimeline } from './outline-timeline';
import { ActiveProgramFooter, InactiveProgramFooter } from './program-footer';
import { ProgramHeading } from './program-heading';
import { ProgramMenu } from './program-menu';
import { ProgressTimeline } from './progress-timeline';

interface Preview {
  workout: WorkoutOutline;
  slot?: ScheduledSlot;
}

function StatusNotice({ progress }: { progress: ProgramProgress }) {
  const progressText = useProgressText(progress);
  if (progress.outcome) return <FinishedSummary progress={progress} />;
  if (progress.status !== 'scheduled') return null;
  return <Banner icon="calendar-clock" tone="accent" message={progressText} />;
}

interface SlotPreviewSheetProps {
  preview: Preview | null;
  progress: ProgramProgress | null;
  onClose: () => void;
}

function SlotPreviewSheet({ preview, progress, onClose }: SlotPreviewSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const { workout = null, slot } = preview ?? {};
  return (
    <WorkoutPreviewSheet workout={workout} onClose={onClose}>
      <Button
        label={t('programs.editWorkout')}
        variant="secondary"
        className="shrink grow px-2"
        onPress={() => {
          onClose();
          navigation.navigate('WorkoutEditor', { workoutId: workout?.id });
        }}
      />
      {slot && slot.week === progress?.currentWeek?.week && (
        <Button
          label={t('today.startWorkout')}
          className="shrink grow px-2"
          onPress={() => {
            onClose();
            void startWorkout(slot.workoutId, slot);
          }}
        />
      )}
    </WorkoutPreviewSheet>
  );
}

export function OwnProgramDetail({ program, library }: { program: Program; library: Library }) {
  const overview = describeProgram(program, {
    ...library,
    getExercise: useExercises().getExercise,
  });
  const [preview, setPreview] = useState<Preview | null>(null);
  const { ownProgress, latestProgress, today } = library;
  const progress = ownProgress?.status === 'stopped' ? null : ownProgress;

  return (
    <>
      <Header action={<ProgramMenu program={program} library={library} />} />
      <ScreenBody>
        <ProgramHeading overview={overview} isCompact={progress !== null} />
        {progress && <StatusNotice progress={progress} />}
        {latestProgress?.program.id === program.id && (
          <RepeatWeekBanner progress={latestProgress} />
        )}
        {progress ? (
          <ProgressTimeline
            progress={progress}
            workouts={overview.workouts}
            today={today}
            onPreview={(workout, slot) => setPreview({ workout, slot })}
          />
        ) : (
          <OutlineTimeline overview={overview} onPreview={(workout) => setPreview({ workout })} />
        )}
      </ScreenBody>
      <ScreenFooter>
        {progress && isProgramActive(progress) && !progress.outcome ? (
          <ActiveProgramFooter progress={progress} today={today} />
        ) : (
          <InactiveProgramFooter program={program} library={library} />
        )}
      </ScreenFooter>
      <SlotPreviewSheet preview={preview} progress={progress} onClose={() => setPreview(null)} />
    </>
  );
}
