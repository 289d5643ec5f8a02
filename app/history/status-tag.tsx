import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/tag';
import type { SessionStatus } from '@/lib/api/generated/types.gen';

/** Marks a session that is not completed. */
export function StatusTag({ status }: { status: SessionStatus }) {
  const { t } = useTranslation();
  if (status === 'completed') return null;
  const tone = status === 'abandoned' ? 'warning' : 'accent';
  return <Tag label={t(`history.statuses.${status}`)} tone={tone} />;
}
