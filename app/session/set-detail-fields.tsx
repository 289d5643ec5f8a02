import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { zSetType } from '@/lib/api/generated/zod.gen';
import type { SetValues } from '@/lib/domain/set/set-values';

const RPE_CHOICES = [6, 7, 7.5, 8, 8.5, 9, 9.5, 10];

export type SetDetails = Pick<SetValues, 'setType' | 'rpe'>;

interface SetDetailFieldsProps {
  details: SetDetails;
  onChange: (details: Partial<SetDetails>) => void;
}

/** The optional part of a set: its type and its RPE. Pressing the selected RPE clears it. */
export function SetDetailFields({ details, onChange }: SetDetailFieldsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  // An imported set can have an RPE that is not among the choices.
  const rpes = [...new Set([...RPE_CHOICES, details.rpe ?? 10])].sort((a, b) => a - b);
  return (
    <View className="gap-2 pt-2">
      <SectionLabel title={t('session.setType')} />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {zSetType.options.map((setType) => (
          <Chip
            key={setType}
            role="radio"
            label={t(`common.setTypes.${setType}`)}
            isSelected={setType === details.setType}
            onPress={() => onChange({ setType })}
            className="grow basis-[45%]"
          />
        ))}
      </View>
      <SectionLabel title={t('session.effort')} />
      <View className="flex-row flex-wrap gap-2">
        {rpes.map((rpe) => (
          <Chip
            key={rpe}
            label={formatNumber(rpe)}
            accessibilityLabel={t('session.rpe', { value: formatNumber(rpe) })}
            isSelected={rpe === details.rpe}
            onPress={() => onChange({ rpe: rpe === details.rpe ? null : rpe })}
            className="grow basis-[22%]"
          />
        ))}
      </View>
      <Text variant="secondary" color="muted">
        {t('session.effortHint')}
      </Text>
    </View>
  );
}
