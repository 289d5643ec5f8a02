import { useEffect } from 'react';

import { NavigationRoot } from '@/app/navigation/navigation-root';
import { SignedOutStack } from '@/app/navigation/signed-out-stack';
import { usePreferencesStore } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import { getDeviceDefaults } from '@/lib/preferences';

export function SignedOutApp() {
  const services = useServices();
  const preferencesStore = usePreferencesStore();

  // Nothing of the previous account outlives its sign-in, however that ended.
  useEffect(() => {
    preferencesStore.setState(getDeviceDefaults(services));
    services.notifier.cancelAll().catch(services.crashReporter.captureError);
  }, [services, preferencesStore]);

  return (
    <NavigationRoot>
      <SignedOutStack />
    </NavigationRoot>
  );
}
