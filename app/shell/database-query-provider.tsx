import { QueryCache, QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import type { TableName } from '@/lib/db/database';
import type { CrashReporter } from '@/lib/services/crash-reporter';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

function createQueryClient(crashReporter: CrashReporter) {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => crashReporter.captureError(error) }),
    defaultOptions: {
      // A result is dropped with its last reader, so an editor never opens on outdated rows.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Caches reads of the account's database, and repeats each when one of its tables changes. */
export function DatabaseQueryProvider({ children }: { children: ReactNode }) {
  const { database } = useAccount();
  const { crashReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(crashReporter));

  useEffect(
    () =>
      database.subscribe(async (changedTables) => {
        const filters = {
          predicate: ({ meta }: Query) =>
            meta?.tables.some((table) => changedTables.has(table)) ?? false,
        };
        // A first read that is under way would otherwise be kept, although it precedes the write.
        await queryClient.cancelQueries(filters);
        await queryClient.invalidateQueries(filters);
      }),
    [database, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
