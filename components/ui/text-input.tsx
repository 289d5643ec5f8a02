import { createContext, use, type Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';

import { useIsRightToLeft } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import { toStorableText } from '@/lib/domain/storable-text';
import { textStyles } from '@/theme.config';

import type { FontWeight } from './fonts';
import { useActiveColorScheme, usePalette } from './theme';
import { useTextStyle, type TextVariant } from './use-text-style';

export const IsInsideSheetContext = createContext(false);

export interface TextInputProps extends Omit<NativeProps, 'className'> {
  ref?: Ref<NativeTextInput>;
  variant?: TextVariant;
  weight?: FontWeight;
}

/** The bare input behind every field. Inside a sheet it is one that the sheet follows. */
export function TextInput({
  variant = 'rowCompact',
  weight,
  style,
  onChangeText,
  ...props
}: TextInputProps) {
  const { SheetTextInput } = useServices();
  const Input = use(IsInsideSheetContext) ? SheetTextInput : NativeTextInput;
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  // A line height would shift the text of a one-line input on iOS.
  const { fontFamily, fontSize } = useTextStyle(variant, weight);
  // Unlike that of Text, an input's alignment is not mirrored.
  const textAlign = useIsRightToLeft() ? 'right' : 'left';
  return (
    <Input
      placeholderTextColor={palette.muted}
      // Android paints the selection in exactly this colour, where iOS makes it translucent.
      selectionColor={Platform.OS === 'android' ? `${palette.accent}55` : palette.accent}
      selectionHandleColor={palette.accent}
      cursorColor={palette.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={textStyles[variant].maxScale}
      style={[
        { fontFamily, fontSize, textAlign, color: palette.foreground },
        { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
        style,
      ]}
      // Pasted text, or an emoji cut in half by `maxLength`, would make every save fail.
      onChangeText={(text) => onChangeText?.(toStorableText(text))}
      {...props}
    />
  );
}
