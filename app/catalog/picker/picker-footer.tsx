import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useExercises } from '@/hooks/use-exercises';

interface PickerFooterProps {
  selectedIds: readonly string[];
  isMultiSelect: boolean;
  onConfirm: () => void;
}

/** A single-select picker has a selection only after a custom exercise was created in it. */
export function PickerFooter({ selectedIds, isMultiSelect, onConfirm }: PickerFooterProps) {
  const { t } = useTranslation();
  const { getExercise } = useExercises();
  const [firstId] = selectedIds;
  if (!isMultiSelect && firstId === undefined) return null;

  function getLabel() {
    if (firstId === undefined) return t('catalog.picker.selectPrompt');
    if (isMultiSelect) return t('catalog.picker.add', { count: selectedIds.length });
    return t('catalog.picker.choose', { name: getExercise(firstId).name });
  }

  return (
    <ScreenFooter>
      <Button label={getLabel()} isDisabled={firstId === undefined} onPress={onConfirm} />
    </ScreenFooter>
  );
}
