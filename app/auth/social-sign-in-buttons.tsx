import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAuth } from '@/hooks/use-auth';
import { usePreference } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import type { SocialProvider } from '@/lib/services/social-sign-in';

import type { AuthRequest } from './use-auth-request';

export function SocialSignInButtons({ request }: { request: AuthRequest }) {
  const { t } = useTranslation();
  const { socialSignIn } = useServices();
  const auth = useAuth();
  const locale = usePreference('locale');
  const weightUnit = usePreference('weightUnit');
  const providers = socialSignIn.getProviders();

  async function signIn(provider: SocialProvider) {
    const credential = await socialSignIn.signIn(provider);
    if (credential) await auth.signInWithProvider({ ...credential, provider, locale, weightUnit });
  }

  if (providers.length === 0) return null;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="secondary" color="muted">
          {t('auth.or')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {providers.map((provider) => (
        <Button
          key={provider}
          label={t(`auth.continueWith.${provider}`)}
          icon={provider}
          variant={provider === 'apple' ? 'inverse' : 'secondary'}
          isLoading={request.pendingName === provider}
          onPress={() => request.sendRequest(provider, () => signIn(provider))}
        />
      ))}
    </View>
  );
}
