import type { TFunction } from 'i18next';
import { createContext, use, useEffect } from 'react';

import { askConfirmation } from './dialog';

export function confirmDiscard(t: TFunction): Promise<boolean> {
  return askConfirmation({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}

export const SetSheetHasChangesContext = createContext<((hasChanges: boolean) => void) | null>(
  null,
);

/** While `hasChanges` holds, the enclosing sheet asks before the backdrop or hardware back closes it. */
export function useSheetDiscardGuard(hasChanges: boolean): void {
  const setHasChanges = use(SetSheetHasChangesContext);
  useEffect(() => {
    setHasChanges?.(hasChanges);
    return () => setHasChanges?.(false);
  }, [hasChanges, setHasChanges]);
}
