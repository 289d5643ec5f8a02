import { useTranslation } from 'react-i18next';

import { DifficultyBars } from '@/components/difficulty-bars';
import { Tag } from '@/components/ui/tag';
import type { Difficulty } from '@/lib/api/generated/types.gen';

export function LevelTag({ level }: { level: Difficulty | null }) {
  const { t } = useTranslation();
  if (!level) return null;
  return (
    <Tag label={t(`common.difficulties.${level}`)}>
      <DifficultyBars difficulty={level} />
    </Tag>
  );
}
