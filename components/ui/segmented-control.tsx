import { Pressable, View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Text } from './text';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** A "tab" switches the view below it; a "radio" sets a value. */
  role?: 'tab' | 'radio';
  className?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = 'tab',
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      className={mergeClassNames('flex-row rounded-field border border-border bg-card', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={role}
            aria-label={option.label}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-1 active:opacity-70"
          >
            <View
              className={mergeClassNames(
                'grow justify-center rounded-lg px-1',
                isSelected && 'bg-control',
              )}
            >
              <Text
                variant="control"
                color={isSelected ? 'foreground' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
