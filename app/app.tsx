import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/ui/dialog';
import { fontAssets } from '@/components/ui/fonts';
import { ToastHost } from '@/components/ui/toast';
import { ServicesContext } from '@/hooks/use-services';
import { loadPreferencesStore, type PreferencesStore } from '@/lib/preferences';
import type { Services } from '@/lib/services/services';

import { AuthGate } from './shell/auth-gate';
import { PreferencesProvider } from './shell/preferences-provider';

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [preferencesStore, setPreferencesStore] = useState<PreferencesStore | null>(null);

  useEffect(() => {
    void loadPreferencesStore(services).then(setPreferencesStore);
  }, [services]);

  if (!preferencesStore || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider store={preferencesStore}>
              <AuthGate />
              <DialogHost />
              <ToastHost />
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
