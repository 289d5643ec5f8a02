import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlateStack } from '@/components/loaded-bar';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { SectionLabel } from '@/components/ui/section-label';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useRangeError } from '@/hooks/use-range-error';
import type { WeightUnit } from '@/lib/api/generated/types.gen';
import {
  PAIR_COUNT_RANGE,
  removePlateSize,
  setPairCount,
  type PlateSetDraft,
} from '@/lib/domain/load/plate-editing';

interface PlateListProps {
  unit: WeightUnit;
  draft: PlateSetDraft;
  onChange: (draft: PlateSetDraft) => void;
}

function PlateRow({
  plate,
  unit,
  draft,
  onChange,
}: PlateListProps & { plate: PlateSetDraft['plates'][number] }) {
  const { t } = useTranslation();
  const load = useFormatters().formatDisplayLoad(plate.load, unit);
  const error = useRangeError(plate.pairCount, PAIR_COUNT_RANGE);
  return (
    <View className="gap-1 py-1.5">
      <View className="flex-row items-center gap-2">
        <PlateStack plates={[plate.load, plate.load]} unit={unit} />
        <Text variant="row" className="ms-1 flex-1">
          {load}
        </Text>
        <Stepper
          label={t('profile.plates.pairsOf', { load })}
          value={plate.pairCount}
          range={PAIR_COUNT_RANGE}
          className="w-[132px]"
          onChange={(pairCount) => onChange(setPairCount(draft, plate.load, pairCount))}
        />
        <IconButton
          icon="close"
          label={t('profile.plates.remove', { load })}
          color="muted"
          className="-me-3 bg-transparent"
          onPress={() => onChange(removePlateSize(draft, plate.load))}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function PlateList(props: PlateListProps) {
  const { t } = useTranslation();
  const { plates } = props.draft;
  return (
    <View className="gap-2">
      <SectionLabel title={t('profile.plates.plates')} detail={t('profile.plates.pairs')} />
      <ListGroup>
        {plates.map((plate) => (
          <PlateRow key={plate.load} plate={plate} {...props} />
        ))}
        {plates.length === 0 && (
          <Text color="muted" className="py-4 text-center">
            {t('profile.plates.none')}
          </Text>
        )}
      </ListGroup>
    </View>
  );
}
