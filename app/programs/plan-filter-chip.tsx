import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet, SheetBody } from '@/components/ui/sheet';
import { joinDetails } from '@/lib/i18n/set-formatters';

interface PlanFilterChipProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function PlanFilterChip<Value>({
  title,
  options,
  value,
  onChange,
}: PlanFilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        role="button"
        label={selectedLabel ?? title}
        accessibilityLabel={joinDetails(title, selectedLabel)}
        isSelected={value !== null}
        endIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <SheetBody>
          {[{ value: null, label: t('programs.filters.any') }, ...options].map((option) => (
            <OptionRow
              key={option.label}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </SheetBody>
      </Sheet>
    </>
  );
}
