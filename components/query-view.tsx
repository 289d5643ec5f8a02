import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ui/error-state';
import { Skeleton } from './ui/skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a query's loading and error states, and `children` once it has data. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  return skeleton;
}
