import type { ScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/query-view';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { Skeleton } from '@/components/ui/skeleton';

import { MissingProgram } from '../missing-program';
import { useProgramLibrary } from '../use-program-library';
import { GuidedPlanDetail } from './guided-plan-detail';
import { OwnProgramDetail } from './own-program-detail';

export function ProgramDetailScreen({ route }: ScreenProps<'ProgramDetail'>) {
  const { programId } = route.params;
  const query = useProgramLibrary(programId);
  const library = query.data;
  const plan = library?.plans.find(({ id }) => id === programId);
  const program = library?.programs.find(({ id }) => id === programId);

  return (
    <Screen>
      {library && plan && <GuidedPlanDetail plan={plan} library={library} />}
      {library && program && <OwnProgramDetail program={program} library={library} />}
      {!plan && !program && (
        <>
          <Header />
          <ScreenBody>
            <QueryView query={query} skeleton={<Skeleton heroHeight={120} />}>
              {() => <MissingProgram />}
            </QueryView>
          </ScreenBody>
        </>
      )}
    </Screen>
  );
}
