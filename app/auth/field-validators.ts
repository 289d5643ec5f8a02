import type { TFunction } from 'i18next';

import { zConfirmPasswordResetBody } from '@/lib/api/generated/zod.gen';
import { limits } from '@/lib/api/limits';

const { shape } = zConfirmPasswordResetBody;

type Field = { value: string };

/** Each validator returns the message for an invalid value, and otherwise `undefined`. */
export function createFieldValidators(t: TFunction) {
  return {
    validateEmail: ({ value }: Field) =>
      shape.email.safeParse(value.trim()).success ? undefined : t('auth.emailInvalid'),
    validatePassword: ({ value }: Field) => (value ? undefined : t('auth.passwordRequired')),
    validateNewPassword: ({ value }: Field) =>
      shape.password.safeParse(value).success
        ? undefined
        : t('auth.passwordLength', { ...limits.account.passwordLength }),
    validateCode: ({ value }: Field) =>
      shape.code.safeParse(value.trim()).success ? undefined : t('auth.reset.codeInvalid'),
  };
}
