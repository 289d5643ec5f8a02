import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet, SheetBody, SheetFooter } from '@/components/ui/sheet';
import { useFormatters } from '@/hooks/use-formatters';
import { toggleValue } from '@/lib/collections';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { OptionChips, type ChipOptions } from '../option-chips';

interface FilterChipProps<Value extends string> extends ChipOptions<Value> {
  title: string;
  resultCount: number;
  onChange: (selected: Value[]) => void;
}

/** A chip that opens a sheet of options. Each choice applies at once. */
export function FilterChip<Value extends string>({
  title,
  resultCount,
  onChange,
  ...chipOptions
}: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { selected, getLabel } = chipOptions;
  const hasSelection = selected.length > 0;
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Chip
        role="button"
        label={joinDetails(title, hasSelection && formatNumber(selected.length))}
        accessibilityLabel={joinDetails(title, ...selected.map(getLabel))}
        isSelected={hasSelection}
        endIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={title}>
        <SheetBody>
          <View className="py-2">
            <OptionChips
              {...chipOptions}
              onPress={(value) => onChange(toggleValue(selected, value))}
            />
          </View>
        </SheetBody>
        <SheetFooter>
          <Button
            variant="secondary"
            label={t('catalog.filters.clear')}
            isDisabled={!hasSelection}
            onPress={() => onChange([])}
          />
          <Button
            label={t('catalog.filters.showResults', { count: resultCount })}
            onPress={closeSheet}
            className="flex-1"
          />
        </SheetFooter>
      </Sheet>
    </>
  );
}
