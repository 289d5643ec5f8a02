import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from './class-names';
import { FieldError } from './field-error';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Drawn inside the field, after the text. */
  endAccessory?: ReactNode;
}

const ONE_LINE_STYLE = { flex: 1, minHeight: 50, paddingHorizontal: 14 };
const MULTILINE_STYLE = {
  ...ONE_LINE_STYLE,
  minHeight: 104,
  paddingVertical: 12,
  textAlignVertical: 'top',
} as const;

export function TextField({
  label,
  error,
  hint,
  endAccessory,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="gap-2">
      <Text aria-hidden variant="label" color="muted">
        {label}
      </Text>
      <View
        className={mergeClassNames(
          'flex-row items-center rounded-field border border-border-strong bg-raised',
          isFocused && 'border-accent',
          error && 'border-error',
        )}
      >
        <TextInput
          aria-label={label}
          variant={props.multiline ? 'row' : 'rowCompact'}
          weight="regular"
          style={[props.multiline ? MULTILINE_STYLE : ONE_LINE_STYLE, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {endAccessory}
      </View>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
