import { useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useSheetDiscardGuard } from '@/components/ui/discard-changes';
import { SheetBody, SheetFooter } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useTextValidators } from '@/hooks/use-text-validators';
import { useUpdateUser, useUser } from '@/hooks/use-user';
import { limits } from '@/lib/api/limits';

export function DisplayNameForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const { validateOptionalText } = useTextValidators(limits.account.displayNameLength);
  const form = useForm({
    defaultValues: { displayName: user.displayName ?? '' },
    onSubmit: ({ value }) =>
      updateUser.mutate({ displayName: value.displayName.trim() || null }, { onSuccess: onSaved }),
  });
  useSheetDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));
  return (
    <>
      <SheetBody>
        <form.Field name="displayName" validators={{ onChange: validateOptionalText }}>
          {(field) => (
            <TextField
              label={t('profile.name.label')}
              value={field.state.value}
              error={field.state.meta.errors[0]}
              onChangeText={field.handleChange}
              onSubmitEditing={() => form.handleSubmit()}
              autoCapitalize="words"
              autoComplete="name"
              enterKeyHint="done"
            />
          )}
        </form.Field>
      </SheetBody>
      <SheetFooter>
        <Button label={t('common.save')} className="flex-1" onPress={() => form.handleSubmit()} />
      </SheetFooter>
    </>
  );
}
