import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

const textFontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  BarlowCondensed_700Bold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
};

export const fontAssets = { ...textFontAssets, ...MaterialCommunityIcons.font };

export type FontWeight = 'regular' | 'semiBold' | 'bold' | 'extraBold' | 'numeric';
type FontFamilies = Record<FontWeight, keyof typeof textFontAssets>;

const LATIN_FAMILIES: FontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  numeric: 'BarlowCondensed_700Bold',
};

const ARABIC_FAMILIES: FontFamilies = {
  regular: 'IBMPlexSansArabic_400Regular',
  semiBold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
  extraBold: 'IBMPlexSansArabic_700Bold',
  numeric: 'BarlowCondensed_700Bold',
};

/** On a phone each weight is a font family of its own, so `fontWeight` is never set. */
export function getFontFamily(weight: FontWeight, isArabic: boolean): string {
  return (isArabic ? ARABIC_FAMILIES : LATIN_FAMILIES)[weight];
}
