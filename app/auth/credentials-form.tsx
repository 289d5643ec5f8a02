import { useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { useAuth } from '@/hooks/use-auth';
import { usePreference } from '@/hooks/use-preferences';

import { EmailField, PasswordField } from './credential-fields';
import { createFieldValidators } from './field-validators';
import type { AuthRequest } from './use-auth-request';

interface CredentialsFormProps {
  isNewAccount: boolean;
  request: AuthRequest;
}

export function CredentialsForm({ isNewAccount, request }: CredentialsFormProps) {
  const { t } = useTranslation();
  const auth = useAuth();
  const navigation = useNavigation();
  const locale = usePreference('locale');
  const weightUnit = usePreference('weightUnit');
  const passwordRef = useRef<TextInput>(null);
  const { validateEmail, validatePassword, validateNewPassword } = createFieldValidators(t);

  const form = useForm({
    defaultValues: { email: '', password: '' },
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => {
      const credentials = { ...value, email: value.email.trim() };
      return request.sendRequest('credentials', () =>
        isNewAccount
          ? auth.signUp({ ...credentials, locale, weightUnit })
          : auth.signIn(credentials),
      );
    },
  });

  return (
    <View className="gap-3">
      <form.Field name="email" validators={{ onDynamic: validateEmail }}>
        {(field) => (
          <EmailField
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field
        name="password"
        validators={{ onDynamic: isNewAccount ? validateNewPassword : validatePassword }}
      >
        {(field) => (
          <PasswordField
            ref={passwordRef}
            label={t('auth.password')}
            isNew={isNewAccount}
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      {!isNewAccount && (
        <Button
          label={t('auth.forgotPassword')}
          variant="text"
          size="small"
          className="-my-2.5 -me-2 self-end"
          onPress={() => navigation.navigate('PasswordReset', { email: form.state.values.email })}
        />
      )}
      <Button
        label={t(isNewAccount ? 'auth.createAccount' : 'auth.signIn')}
        // Gives both modes the same height, so that switching between them moves nothing.
        className={isNewAccount ? 'mt-2.5' : undefined}
        isLoading={request.pendingName === 'credentials'}
        onPress={() => form.handleSubmit()}
      />
    </View>
  );
}
