import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ProgramEditorScreen() {
  return (
    <Screen>
      <Header title="ProgramEditor" />
    </Screen>
  );
}
