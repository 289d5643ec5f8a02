import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { readNumberInput, stepNumber, type NumberRange } from '@/lib/domain/number-input';

import { mergeClassNames } from './class-names';
import { StepperButton } from './stepper-button';
import { TextInput } from './text-input';

export interface StepperProps {
  label: string;
  /** `null` is an empty field, and `NaN` text that is not a number. */
  value: number | null;
  /** Receives typed values as they are, so check them with `isInRange` before saving. */
  onChange: (value: number | null) => void;
  range: NumberRange;
  step?: number;
  placeholder?: string;
  size?: 'regular' | 'large';
  className?: string;
}

/** The font shrinks for a value with more characters than this, such as 102.25. */
const MAX_FULL_SIZE_LENGTH = 4;

export function Stepper({
  label,
  value,
  onChange,
  range,
  step = 1,
  placeholder,
  size = 'regular',
  className,
}: StepperProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatInputNumber } = useFormatters();
  // Shown while it still stands for `value`, so that typing "62," keeps its comma.
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedTextCurrent = typedText !== null && Object.is(readNumberInput(typedText), value);
  const text = isTypedTextCurrent ? typedText : formatInputNumber(value);

  function applyStep(delta: number) {
    haptics.play('selection');
    setTypedText(null);
    onChange(stepNumber(value, delta, range));
  }

  function applyTypedText(newText: string) {
    setTypedText(newText);
    onChange(readNumberInput(newText));
  }

  const variants =
    size === 'large' ? (['numberLarge', 'number'] as const) : (['number', 'numberSmall'] as const);
  return (
    <View className={mergeClassNames('flex-row items-center', className)}>
      <StepperButton
        icon="minus"
        label={t('common.decrease', { label })}
        isDisabled={Object.is(stepNumber(value, -step, range), value)}
        onStep={() => applyStep(-step)}
      />
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={applyTypedText}
        placeholder={placeholder}
        variant={variants[text.length > MAX_FULL_SIZE_LENGTH ? 1 : 0]}
        inputMode={range.allowsFraction ? 'decimal' : 'numeric'}
        enterKeyHint="done"
        maxLength={8}
        selectTextOnFocus
        style={{ flex: 1, minHeight: 48, textAlign: 'center' }}
      />
      <StepperButton
        icon="plus"
        label={t('common.increase', { label })}
        isDisabled={value === range.max}
        onStep={() => applyStep(step)}
      />
    </View>
  );
}
