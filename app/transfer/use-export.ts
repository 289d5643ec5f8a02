import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { createExportFile, type ExportFileType } from '@/lib/export/export-file';

/** Builds the file from this phone's data and opens the share sheet. */
export function useExport() {
  const { database } = useAccount();
  const { clock, fileSharer, crashReporter } = useServices();
  return useMutation({
    mutationFn: async (type: ExportFileType) =>
      fileSharer.share(await createExportFile(database, type, clock.getNow())),
    onError: (error) => crashReporter.captureError(error),
  });
}
