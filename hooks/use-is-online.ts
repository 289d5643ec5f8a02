import { useEffect, useState } from 'react';

import { useServices } from './use-services';

/** Returns whether the device has a network. It says nothing of whether the API answers. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    void connectivity.isOnline().then(setIsOnline);
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);

  return isOnline;
}
