import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AuthContext, useAuth } from '@/hooks/use-auth';
import { useServices } from '@/hooks/use-services';
import { createAuthController } from '@/lib/auth/auth-controller';

import { ErrorBoundary } from './error-boundary';
import { FailureScreen } from './failure-screen';
import { SignedInApp } from './signed-in-app';
import { SignedOutApp } from './signed-out-app';

function AuthStateSwitch() {
  const auth = useAuth();
  const state = useStore(auth.store);
  switch (state.status) {
    case 'restoring':
      return null;
    case 'failed':
      return <FailureScreen cause="openFailed" onRetry={() => auth.restore()} />;
    case 'signedOut':
      return <SignedOutApp />;
    case 'signedIn':
      return <SignedInApp key={state.account.userId} account={state.account} />;
  }
}

/** Restores the stored sign-in, and shows the screens that belong to the resulting state. */
export function AuthGate() {
  const services = useServices();
  const [auth] = useState(() => createAuthController(services));

  useEffect(() => {
    void auth.restore();
    return () => void auth.close();
  }, [auth]);

  return (
    <AuthContext value={auth}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        <AuthStateSwitch />
      </ErrorBoundary>
    </AuthContext>
  );
}
