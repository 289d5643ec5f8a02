import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { radii } from '@/theme.config';

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(radii) } },
});

/** Joins class names; where two set the same property, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
