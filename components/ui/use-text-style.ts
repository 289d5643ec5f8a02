import type { TextStyle } from 'react-native';

import { usePreference } from '@/hooks/use-preferences';
import { textStyles } from '@/theme.config';

import { getFontFamily, type FontWeight } from './fonts';

export type TextVariant = keyof typeof textStyles;

/** Arabic letters rise and descend further than Latin ones, and clip in a tighter line. */
const ARABIC_MIN_LINE_HEIGHT_RATIO = 1.5;
/** Arabic has no capitals to carry a small label, and its dots merge below this size. */
const ARABIC_MIN_FONT_SIZE = 12;

export function useTextStyle(variant: TextVariant, weightOverride?: FontWeight): TextStyle {
  const isArabic = usePreference('locale') === 'ar';
  const { fontSize, lineHeight, tracking, weight } = textStyles[variant];
  const fontFamily = getFontFamily(weightOverride ?? weight, isArabic);

  if (weight === 'numeric') {
    return { fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
  }
  if (isArabic) {
    const arabicFontSize = Math.max(fontSize, ARABIC_MIN_FONT_SIZE);
    const minLineHeight = Math.round(arabicFontSize * ARABIC_MIN_LINE_HEIGHT_RATIO);
    return {
      fontFamily,
      fontSize: arabicFontSize,
      lineHeight: Math.max(lineHeight, minLineHeight),
    };
  }
  const textTransform = variant === 'label' ? 'uppercase' : 'none';
  return { fontFamily, fontSize, lineHeight, letterSpacing: tracking, textTransform };
}
