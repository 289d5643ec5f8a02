import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

import type { AuthFailure } from './use-auth-request';

const EXPLAINED_FAILURES = [
  'invalid_credentials',
  'email_taken',
  'invalid_reset_code',
  'invalid_identity_token',
  'provider_unavailable',
  'validation_failed',
  'rate_limited',
] as const;

export function AuthFailureBanner({ failure }: { failure: AuthFailure | null }) {
  const { t } = useTranslation();
  if (failure === null) return null;
  if (failure === 'network') {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('auth.offlineTitle')}
        message={t('auth.offlineMessage')}
      />
    );
  }
  const messageKey = EXPLAINED_FAILURES.find((code) => code === failure) ?? 'unknown';
  return <Banner tone="error" icon="alert-circle" message={t(`auth.errors.${messageKey}`)} />;
}
