import { useMemo } from 'react';

import { useServices } from './use-services';

/** Returns the downloaded copy of a media path if there is one, else its address on the server. */
export function useMediaUri(path: string | null): string | null {
  const { mediaStore, api } = useServices();
  return useMemo(
    () => (path === null ? null : (mediaStore.getLocalUri(path) ?? api.baseUrl + path)),
    [path, mediaStore, api],
  );
}
