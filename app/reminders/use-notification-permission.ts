import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

const QUERY_KEY = ['notification-permission'];

/** `permission` is undefined until it is read, and is read again on return from system settings. */
export function useNotificationPermission() {
  const { notifier, appLifecycle, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationKey: QUERY_KEY,
    mutationFn: () => notifier.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(QUERY_KEY, answer),
    onError: (error) => crashReporter.captureError(error),
  });
  const isPrompting = useIsMutating({ mutationKey: QUERY_KEY }) > 0;

  useEffect(() => appLifecycle.subscribe(() => void refetch()), [appLifecycle, refetch]);

  return { permission, isPrompting, requestPermission, refreshPermission: refetch };
}
