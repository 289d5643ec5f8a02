import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useAuth } from '@/hooks/use-auth';

import { AuthFailureBanner } from './auth-failure-banner';
import { EmailField } from './credential-fields';
import { createFieldValidators } from './field-validators';
import { ResetIntroduction } from './reset-introduction';
import { useAuthRequest } from './use-auth-request';

interface ResetEmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetEmailForm({ initialEmail, onCodeSent }: ResetEmailFormProps) {
  const { t } = useTranslation();
  const auth = useAuth();
  const { sendRequest, pendingName, failure } = useAuthRequest();
  const form = useForm({
    defaultValues: { email: initialEmail },
    validationLogic: revalidateLogic(),
    onSubmit: async ({ value }) => {
      const email = value.email.trim();
      if (await sendRequest('send', () => auth.requestPasswordReset(email))) onCodeSent(email);
    },
  });

  return (
    <>
      <ScreenBody>
        <ResetIntroduction icon="lock-reset" message={t('auth.reset.intro')} />
        <AuthFailureBanner failure={failure} />
        <form.Field name="email" validators={{ onDynamic: createFieldValidators(t).validateEmail }}>
          {(field) => (
            <EmailField
              value={field.state.value}
              error={field.state.meta.errors[0]}
              onChangeText={field.handleChange}
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.Field>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('auth.reset.sendCode')}
          isLoading={pendingName === 'send'}
          onPress={() => form.handleSubmit()}
        />
      </ScreenFooter>
    </>
  );
}
