import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';

export function FormCues({ cues }: { cues: readonly string[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (cues.length === 0) return null;
  return (
    <View className="gap-2.5">
      <SectionLabel title={t('catalog.detail.formCues')} />
      {cues.map((cue, index) => (
        <View key={index} accessible className="flex-row items-start gap-2.5">
          <View className="h-6 w-6 items-center justify-center rounded-full bg-accent/tint">
            <Text variant="caption" color="accent">
              {formatNumber(index + 1)}
            </Text>
          </View>
          <Text className="flex-1">{cue}</Text>
        </View>
      ))}
    </View>
  );
}
