import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useIsRightToLeft } from '@/hooks/use-preferences';
import { setParagraphDirection } from '@/lib/i18n/bidi';
import { bindDetailNumbers } from '@/lib/i18n/line-breaks';
import { textStyles } from '@/theme.config';

import { mergeClassNames } from './class-names';
import type { FontWeight } from './fonts';
import { usePalette, type ColorName } from './theme';
import { useTextStyle, type TextVariant } from './use-text-style';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
}

function prepareText(text: string, isRightToLeft: boolean): string {
  const boundText = bindDetailNumbers(text);
  return isRightToLeft ? setParagraphDirection(boundText) : boundText;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  weight,
  className,
  style,
  children,
  ...props
}: TextProps) {
  const textStyle = useTextStyle(variant, weight);
  const palette = usePalette();
  const isRightToLeft = useIsRightToLeft();
  return (
    <NativeText
      // React Native mirrors "left" in a right-to-left layout; without it, iOS never does.
      className={mergeClassNames('text-left', className)}
      style={[textStyle, { color: palette[color] }, style]}
      maxFontSizeMultiplier={textStyles[variant].maxScale}
      {...props}
    >
      {typeof children === 'string' ? prepareText(children, isRightToLeft) : children}
    </NativeText>
  );
}
