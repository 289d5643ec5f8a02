import { toWesternDigits } from '@/lib/domain/parse-number';

/** Replaces Arabic digits and number signs in Intl's output: Hermes on iOS ignores "-nu-latn". */
export function toWesternNumerals(text: string): string {
  return toWesternDigits(text)
    .replaceAll('\u066b', '.')
    .replaceAll('\u066c', ',')
    .replaceAll('\u066a', '%');
}
