import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useUpdateUser, useUser } from '@/hooks/use-user';
import { inferWeightUnit } from '@/lib/domain/history/logged-unit';
import type { ImportPreview } from '@/lib/import/import-preview';

const RECENT_SESSION_COUNT = 10;

/** A backup gives none, since it has a unit setting of its own. */
function listRecentLoadsKg({ content }: ImportPreview): number[] {
  if (content.kind === 'backup') return [];
  return content.log.sessions
    .slice(-RECENT_SESSION_COUNT)
    .flatMap(({ entries }) => entries)
    .flatMap(({ sets }) => sets)
    .flatMap(({ loadKg }) => loadKg ?? []);
}

/** Offers the unit that the imported loads were lifted in, if the app shows the other. */
export function UnitBanner({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const weightUnit = inferWeightUnit(listRecentLoadsKg(preview));
  if (weightUnit === null || weightUnit === user.weightUnit) return null;
  return (
    <Banner
      icon="scale-balance"
      tone="accent"
      message={t(`transfer.result.otherUnit.${weightUnit}`)}
      action={{
        label: t(`transfer.result.useUnit.${weightUnit}`),
        onPress: () => updateUser.mutate({ weightUnit }),
      }}
    />
  );
}
