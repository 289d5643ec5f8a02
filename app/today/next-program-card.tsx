import { useTranslation } from 'react-i18next';

import { InactiveProgramFooter } from '@/app/programs/detail/program-footer';
import { useProgramLibrary } from '@/app/programs/use-program-library';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Program } from '@/lib/api/generated/types.gen';

/** Offers a new plan, or a restart of `program`, which has ended. */
export function NextProgramCard({ program }: { program: Program }) {
  const { t } = useTranslation();
  const { data: library } = useProgramLibrary(program.id);
  if (!library) return null;
  return (
    <Card className="gap-3">
      <Text color="secondary">{t('programs.finished.message')}</Text>
      <InactiveProgramFooter program={program} library={library} />
    </Card>
  );
}
