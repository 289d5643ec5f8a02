import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';

import { StepHeading } from '../step-heading';
import { CenteredBody } from './centered-body';
import type { ProgressState } from './import-state';

const TASK_ICONS = {
  syncing: 'cloud-sync-outline',
  reading: 'file-search-outline',
  storing: 'tray-arrow-down',
} as const;

export function ImportProgressStep({ state: { task, fraction } }: { state: ProgressState }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const title = t(`transfer.progress.${task}`);
  return (
    <CenteredBody>
      <StepHeading
        icon={TASK_ICONS[task]}
        title={title}
        message={t(`transfer.progress.${task}Hint`)}
      />
      <ProgressBar label={title} fractions={[fraction]} className="mx-6 h-2" />
      <Text variant="number" className="text-center">
        {formatPercent(fraction)}
      </Text>
    </CenteredBody>
  );
}
