import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { SESSION_ALERT_ID } from '@/lib/session/device-effects';

import { useSessionRunner } from './use-session';

/** Opens the session when the app starts with one, and when its alert is tapped. */
export function SessionLauncher() {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const { store } = useSessionRunner();

  useEffect(() => {
    function openSession() {
      if (store.getState()) navigation.navigate('GuidedSession', undefined, { pop: true });
    }
    openSession();
    return notifier.subscribeToTaps((id) => id === SESSION_ALERT_ID && openSession());
  }, [navigation, notifier, store]);

  return null;
}
