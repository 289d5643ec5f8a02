import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDiscard } from '@/components/ui/discard-changes';

/**
 * Asks before an editor with unsaved changes is left by button, gesture or hardware back.
 * Returns a function to call after saving, which lets the next navigation through.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
