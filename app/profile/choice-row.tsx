import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface ChoiceRowProps<Value extends string> {
  title: string;
  icon: IconName;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting with its options as chips, which wrap below the title when they do not fit beside it. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 py-2.5">
      <View className="shrink flex-row items-center gap-3">
        <Icon name={icon} color="accent" />
        <Text variant="row" className="shrink">
          {title}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title} className="shrink flex-row flex-wrap gap-1.5">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            className="min-w-12"
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
