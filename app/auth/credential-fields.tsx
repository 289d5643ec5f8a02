import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { limits } from '@/lib/api/limits';

interface CredentialFieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export function EmailField(props: CredentialFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

interface PasswordFieldProps extends CredentialFieldProps {
  ref?: Ref<TextInput>;
  label: string;
  isNew: boolean;
}

export function PasswordField({ isNew, ...props }: PasswordFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      hint={isNew ? t('auth.passwordHint', { min: limits.account.passwordLength.min }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      endAccessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          color="muted"
          className="me-1 bg-transparent"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
