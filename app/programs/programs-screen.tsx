import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/sync-banner';
import { QueryView } from '@/components/query-view';
import { Button } from '@/components/ui/button';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { SectionLabel } from '@/components/ui/section-label';
import { useExercises } from '@/hooks/use-exercises';
import { usePreference } from '@/hooks/use-preferences';
import { useSyncRefreshControl } from '@/hooks/use-sync-refresh-control';
import { describePlan, describeProgram } from '@/lib/domain/program/program-overview';

import { GuidedPlanList } from './guided-plan-list';
import { ProgramOverviewCard } from './program-overview-card';
import { useProgramLibrary, type Library } from './use-program-library';

function ProgramSections({ library }: { library: Library }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = usePreference('locale');
  const sources = { ...library, getExercise: useExercises().getExercise };
  const { activeProgress, latestProgress, programs, plans } = library;
  const endedProgress = latestProgress?.outcome ? latestProgress : undefined;
  const otherPrograms = programs.filter(({ id }) => id !== activeProgress?.program.id).reverse();
  return (
    <>
      {activeProgress && (
        <>
          <SectionLabel title={t('programs.activeProgram')} />
          <ProgramOverviewCard
            overview={describeProgram(activeProgress.program, sources)}
            progress={activeProgress}
          />
        </>
      )}
      <SectionLabel title={t('programs.myPrograms')} />
      {otherPrograms.map((program) => (
        <ProgramOverviewCard
          key={program.id}
          overview={describeProgram(program, sources)}
          progress={program.id === endedProgress?.program.id ? endedProgress : undefined}
        />
      ))}
      <Button
        label={t('programs.newProgram')}
        icon="plus"
        variant="dashed"
        onPress={() => navigation.navigate('ProgramEditor')}
      />
      <SectionLabel title={t('programs.guidedPlans')} />
      <GuidedPlanList plans={plans.map((plan) => describePlan(plan, locale))} />
    </>
  );
}

export function ProgramsScreen() {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const query = useProgramLibrary();
  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Programs')} />
      <ScreenBody refreshControl={refreshControl}>
        <SyncBanner />
        <QueryView query={query}>{(library) => <ProgramSections library={library} />}</QueryView>
      </ScreenBody>
    </Screen>
  );
}
