import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function CatalogScreen() {
  return (
    <Screen isTab>
      <TabHeader title="Catalog" />
    </Screen>
  );
}
