import { useMemo, useState } from 'react';

import { useSyncStatus } from './use-account';
import { useServices } from './use-services';

interface MediaSource {
  uri: string;
  onError: () => void;
}

/**
 * Returns the downloaded copy of a media path if there is one, else its address on the server.
 * After `onError` it returns null until a sync succeeds, which shows that the server is reachable.
 */
export function useMediaSource(path: string | null): MediaSource | null {
  const { mediaStore, api } = useServices();
  const lastSyncedAt = useSyncStatus('lastSyncedAt');
  // The key names the path, because a list recycles its rows for other exercises.
  const attemptKey = `${path} ${lastSyncedAt}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const loadablePath = failedAttemptKey === attemptKey ? null : path;

  // Memoized, so that a download that finishes later does not reload a visible image.
  const uri = useMemo(
    () => loadablePath && (mediaStore.getLocalUri(loadablePath) ?? api.baseUrl + loadablePath),
    [loadablePath, mediaStore, api],
  );

  return uri ? { uri, onError: () => setFailedAttemptKey(attemptKey) } : null;
}
