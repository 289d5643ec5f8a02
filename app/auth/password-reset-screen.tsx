import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

import { ResetCodeForm } from './reset-code-form';
import { ResetEmailForm } from './reset-email-form';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  return (
    <Screen>
      <Header title={t('auth.reset.title')} />
      {codeRecipient === null ? (
        <ResetEmailForm initialEmail={route.params.email} onCodeSent={setCodeRecipient} />
      ) : (
        <ResetCodeForm email={codeRecipient} />
      )}
    </Screen>
  );
}
