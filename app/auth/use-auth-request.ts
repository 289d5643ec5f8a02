import { useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { ApiRequestError, type ApiRequestErrorCode } from '@/lib/api/api-request-error';

export type AuthFailure = ApiRequestErrorCode | 'unknown';

/** Tracks the one account request that a signed-out screen has under way, and why it failed. */
export function useAuthRequest() {
  const { crashReporter } = useServices();
  const [pendingName, setPendingName] = useState<string | null>(null);
  const [failure, setFailure] = useState<AuthFailure | null>(null);

  /** Resolves to whether `request` succeeded. `name` says which button shows the spinner. */
  async function sendRequest(name: string, request: () => Promise<unknown>): Promise<boolean> {
    if (pendingName !== null) return false;
    setPendingName(name);
    setFailure(null);
    try {
      await request();
      return true;
    } catch (error) {
      const isApiError = error instanceof ApiRequestError;
      if (!isApiError) crashReporter.captureError(error);
      setFailure(isApiError ? error.code : 'unknown');
      return false;
    } finally {
      setPendingName(null);
    }
  }

  return { pendingName, failure, sendRequest, clearFailure: () => setFailure(null) };
}

export type AuthRequest = ReturnType<typeof useAuthRequest>;
