import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useAuth } from '@/hooks/use-auth';

import { AuthFailureBanner } from './auth-failure-banner';
import { PasswordField } from './credential-fields';
import { createFieldValidators } from './field-validators';
import { ResetIntroduction } from './reset-introduction';
import { useAuthRequest } from './use-auth-request';

export function ResetCodeForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const auth = useAuth();
  const { sendRequest, pendingName, failure } = useAuthRequest();
  const { validateCode, validateNewPassword } = createFieldValidators(t);
  const form = useForm({
    defaultValues: { code: '', password: '' },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value: { code, password } }) =>
      sendRequest('confirm', () =>
        auth.confirmPasswordReset({ email, code: code.trim(), password }),
      ),
  });

  async function resendCode() {
    const isSent = await sendRequest('resend', () => auth.requestPasswordReset(email));
    if (isSent) showToast(t('auth.reset.resent'));
  }

  return (
    <>
      <ScreenBody>
        <ResetIntroduction icon="email-check-outline" message={t('auth.reset.sent', { email })} />
        <AuthFailureBanner failure={failure} />
        <form.Field name="code" validators={{ onDynamic: validateCode }}>
          {(field) => (
            <TextField
              label={t('auth.reset.code')}
              inputMode="numeric"
              autoComplete="one-time-code"
              value={field.state.value}
              error={field.state.meta.errors[0]}
              onChangeText={field.handleChange}
            />
          )}
        </form.Field>
        <form.Field name="password" validators={{ onDynamic: validateNewPassword }}>
          {(field) => (
            <PasswordField
              label={t('auth.newPassword')}
              isNew
              value={field.state.value}
              error={field.state.meta.errors[0]}
              onChangeText={field.handleChange}
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.Field>
        <Button
          label={t('auth.reset.resend')}
          variant="text"
          isLoading={pendingName === 'resend'}
          onPress={resendCode}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('auth.reset.confirm')}
          isLoading={pendingName === 'confirm'}
          onPress={() => form.handleSubmit()}
        />
      </ScreenFooter>
    </>
  );
}
