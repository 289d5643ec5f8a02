import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';

export interface ChipOptions<Value extends string> {
  options: readonly Value[];
  selected: readonly Value[];
  getLabel: (value: Value) => string;
}

interface OptionChipsProps<Value extends string> extends ChipOptions<Value> {
  role?: 'checkbox' | 'radio';
  onPress: (value: Value) => void;
}

export function OptionChips<Value extends string>({
  options,
  selected,
  getLabel,
  role,
  onPress,
}: OptionChipsProps<Value>) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map((value) => (
        <Chip
          key={value}
          role={role}
          label={getLabel(value)}
          isSelected={selected.includes(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}
