import { useState } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { assertFileSize, decodeFileText } from '@/lib/import/file-text';
import { ImportError } from '@/lib/import/import-error';
import { copyMatches, previewImport } from '@/lib/import/import-preview';
import { isEmptyImport } from '@/lib/import/import-rows';
import { storeImport } from '@/lib/import/store-import';

import type { ImportFile, ImportState, PreviewState, ProgressState } from './import-state';

export function useImportFlow() {
  const { database, sync } = useAccount();
  const { filePicker, crashReporter } = useServices();
  const [state, setState] = useState<ImportState>({ step: 'start' });

  /** Shows `task` at 0, and returns the listener for its progress. */
  function startProgress(task: ProgressState['task']) {
    const showProgress = (fraction: number) => setState({ step: 'progress', task, fraction });
    showProgress(0);
    return showProgress;
  }

  function showRefusal(error: unknown) {
    if (error instanceof ImportError && error.code !== 'unitRequired') {
      setState({ step: 'refusal', code: error.code, ...error.location });
    } else {
      crashReporter.captureError(error);
      setState({ step: 'refusal', code: 'unreadableFile' });
    }
  }

  async function previewFile(file: ImportFile, unit?: WeightUnit, previous?: PreviewState) {
    try {
      const onProgress = startProgress('reading');
      const preview = await previewImport(database, file.text, { unit, onProgress });
      setState(
        previous
          ? { ...previous, unit, preview: copyMatches(previous.preview, preview) }
          : { step: 'preview', file, unit, preview },
      );
    } catch (error) {
      const needsUnit = error instanceof ImportError && error.code === 'unitRequired';
      if (needsUnit) setState({ step: 'unit', file });
      else showRefusal(error);
    }
  }

  async function pickFile() {
    try {
      const pickedFile = await filePicker.pick();
      if (!pickedFile) return;
      assertFileSize(pickedFile.size);
      startProgress('syncing');
      const text = decodeFileText(await pickedFile.readBytes());
      // Another device may have imported this log already. Offline, this returns at once.
      await sync.syncNow();
      // Sessions that have not arrived would count as new: overwritten now, and deleted by undo.
      if (sync.store.getState().lastSyncedAt !== null)
        await previewFile({ name: pickedFile.name, text });
      else setState({ step: 'refusal', code: 'notSynced' });
    } catch (error) {
      showRefusal(error);
    }
  }

  async function confirmImport(previewState: PreviewState) {
    try {
      const counts = await storeImport(database, previewState.preview, startProgress('storing'));
      // A sync added the same rows after the preview, which then shows that nothing is new.
      if (isEmptyImport(counts)) await previewFile(previewState.file, previewState.unit);
      else setState({ step: 'result', preview: previewState.preview, counts });
    } catch (error) {
      crashReporter.captureError(error);
      setState({ ...previewState, hasFailed: true });
    }
  }

  return { state, setState, pickFile, previewFile, confirmImport };
}
