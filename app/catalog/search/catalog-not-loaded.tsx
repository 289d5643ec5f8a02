import { useTranslation } from 'react-i18next';

import { NotLoadedView } from '@/components/not-loaded-view';
import { ScreenBody } from '@/components/ui/screen-body';
import { Skeleton } from '@/components/ui/skeleton';

/** Shown until the first sync has delivered the catalog. */
export function CatalogNotLoaded() {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <NotLoadedView
        title={t('catalog.notLoadedTitle')}
        message={t('catalog.notLoadedMessage')}
        skeleton={<Skeleton rowCount={7} />}
      />
    </ScreenBody>
  );
}
