import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/query-view';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';

import { MissingProgram } from '../missing-program';
import { useProgramLibrary } from '../use-program-library';
import { ProgramForm } from './program-form';

export function ProgramEditorScreen({ route }: ScreenProps<'ProgramEditor'>) {
  const { t } = useTranslation();
  const programId = route.params?.programId;
  const query = useProgramLibrary();
  const library = query.data;
  const program = library?.programs.find(({ id }) => id === programId) ?? null;

  return (
    <Screen>
      <Header
        title={t(programId ? 'programs.editProgram' : 'programs.newProgram')}
        dismissal="close"
      />
      {library && (program || !programId) ? (
        <ProgramForm program={program} library={library} />
      ) : (
        <ScreenBody>
          <QueryView query={query}>{() => <MissingProgram />}</QueryView>
        </ScreenBody>
      )}
    </Screen>
  );
}
