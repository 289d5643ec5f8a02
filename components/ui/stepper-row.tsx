import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/use-font-scale';
import { useRangeError } from '@/hooks/use-range-error';

import { FieldError } from './field-error';
import { Stepper, type StepperProps } from './stepper';
import { Text } from './text';

interface StepperRowProps extends Omit<StepperProps, 'className' | 'size'> {
  hint?: string;
  /** Shown while the value is within its range. */
  error?: string;
}

/** A labelled stepper, which shows its range while its value is outside it. */
export function StepperRow({ hint, error, ...stepperProps }: StepperRowProps) {
  const rangeError = useRangeError(stepperProps.value, stepperProps.range);
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-1 border-b border-border py-2">
      <View className={isLargeText ? 'gap-2' : 'flex-row items-center gap-3'}>
        <View className={isLargeText ? undefined : 'flex-1'}>
          <Text variant="row">{stepperProps.label}</Text>
          {hint && (
            <Text variant="secondary" color="muted">
              {hint}
            </Text>
          )}
        </View>
        <Stepper {...stepperProps} className={isLargeText ? undefined : 'w-[168px]'} />
      </View>
      <FieldError message={rangeError ?? error} />
    </View>
  );
}
