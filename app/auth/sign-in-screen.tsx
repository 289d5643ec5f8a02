import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { mergeClassNames } from '@/components/ui/class-names';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAuth } from '@/hooks/use-auth';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { AuthFailureBanner } from './auth-failure-banner';
import { BrandHeading } from './brand-heading';
import { CredentialsForm } from './credentials-form';
import { SocialSignInButtons } from './social-sign-in-buttons';
import { useAuthRequest } from './use-auth-request';

const MODES = ['signIn', 'createAccount'] as const;

export function SignInScreen() {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const request = useAuthRequest();
  const isShortScreen = useIsShortScreen();
  const failure = useIsOnline() ? request.failure : 'network';
  const hasExpired = useStore(
    useAuth().store,
    (state) => state.status === 'signedOut' && state.reason === 'expired',
  );

  return (
    <Screen>
      <ScreenBody>
        <View
          className={mergeClassNames(
            'grow justify-center px-2',
            isShortScreen ? 'gap-3 pt-3' : 'gap-4 pt-6',
          )}
        >
          <BrandHeading isCompact={isShortScreen} />
          <SegmentedControl
            options={MODES.map((value) => ({ value, label: t(`auth.${value}`) }))}
            value={mode}
            onChange={(newMode) => {
              setMode(newMode);
              request.clearFailure();
            }}
          />
          {hasExpired && !failure && <Banner icon="lock-outline" message={t('auth.expired')} />}
          <AuthFailureBanner failure={failure} />
          <CredentialsForm isNewAccount={mode === 'createAccount'} request={request} />
          <SocialSignInButtons request={request} />
        </View>
      </ScreenBody>
    </Screen>
  );
}
