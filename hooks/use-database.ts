import { keepPreviousData, useMutation, useQuery, type QueryKey } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import type { DatabaseReader, TableName, WriteTransaction } from '@/lib/db/database';
import { InvalidRowError } from '@/lib/db/validation';

import { useAccount } from './use-account';
import { useServices } from './use-services';

interface DatabaseQueryOptions<Data> {
  /** Holds every value that `read` depends on. */
  key: QueryKey;
  /** The query runs again after each committed write to one of these. */
  tables: readonly TableName[];
  /** Resolves to `null`, never `undefined`, for a missing row. */
  read: (db: DatabaseReader) => Promise<Data>;
  isEnabled?: boolean;
  /** Shows the previous key's data while the next loads, instead of a skeleton. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Data>(options: DatabaseQueryOptions<Data>) {
  const { database } = useAccount();
  return useQuery({
    queryKey: options.key,
    queryFn: () => database.read(options.read),
    meta: { tables: options.tables },
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Returns a function that tells the lifter about a failed write and reports it. */
export function useWriteErrorHandler() {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  return (error: unknown) => {
    crashReporter.captureError(error);
    const isInvalid = error instanceof InvalidRowError;
    showToast(t(isInvalid ? 'common.saveInvalid' : 'common.saveFailed'), 'error');
  };
}

/** Runs `write` in one transaction. A failure rolls it back and shows a message. */
export function useDatabaseMutation<Input = void, Result = unknown>(
  write: (tx: WriteTransaction, input: Input) => Promise<Result>,
) {
  const { database } = useAccount();
  return useMutation({
    mutationFn: (input: Input) => database.write((tx) => write(tx, input)),
    onError: useWriteErrorHandler(),
  });
}
