import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTextValidators } from '@/hooks/use-text-validators';

import { Button } from './ui/button';
import { useSheetDiscardGuard } from './ui/discard-changes';
import { Sheet, SheetBody, SheetFooter } from './ui/sheet';
import { TextField } from './ui/text-field';

interface NoteFormProps {
  initialText: string;
  placeholder: string;
  hint?: string;
  maxLength: number;
  /** Receives every edit within `maxLength`, so that dismissing the sheet loses nothing. */
  onChange: (text: string) => void;
  onClose: () => void;
}

function NoteForm({ initialText, maxLength, onChange, onClose, ...fieldProps }: NoteFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const { validateOptionalText } = useTextValidators({ max: maxLength });
  const error = validateOptionalText({ value: text });
  useSheetDiscardGuard(error !== undefined);

  function changeText(newText: string) {
    setText(newText);
    if (!validateOptionalText({ value: newText })) onChange(newText);
  }

  return (
    <>
      <SheetBody>
        <TextField
          {...fieldProps}
          label={t('session.notes.label')}
          value={text}
          onChangeText={changeText}
          error={error}
          multiline
        />
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('common.done')}
          isDisabled={error !== undefined}
          onPress={onClose}
          className="flex-1"
        />
      </SheetFooter>
    </>
  );
}

export function NoteSheet({
  isOpen,
  title,
  ...formProps
}: NoteFormProps & { isOpen: boolean; title: string }) {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <NoteForm {...formProps} />
    </Sheet>
  );
}
