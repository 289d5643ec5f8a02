import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

import { ImportPreviewStep } from './import-preview-step';
import { ImportProgressStep } from './import-progress-step';
import { ImportRefusalStep } from './import-refusal-step';
import { ImportResultStep } from './import-result-step';
import { ImportStartStep } from './import-start-step';
import { ImportUnitStep } from './import-unit-step';
import { useImportFlow } from './use-import-flow';

export function ImportScreen() {
  const { t } = useTranslation();
  const { state, setState, pickFile, previewFile, confirmImport } = useImportFlow();
  useDiscardGuard(state.step === 'preview' && state.hasChangedMatch === true);

  return (
    <Screen>
      <Header title={t('transfer.import.title')} />
      {state.step === 'start' && <ImportStartStep onPickFile={pickFile} />}
      {state.step === 'progress' && <ImportProgressStep state={state} />}
      {state.step === 'refusal' && <ImportRefusalStep state={state} onPickFile={pickFile} />}
      {state.step === 'unit' && (
        <ImportUnitStep
          initialUnit={state.previous?.unit}
          onConfirm={(unit) => previewFile(state.file, unit, state.previous)}
        />
      )}
      {state.step === 'preview' && (
        <ImportPreviewStep
          state={state}
          onChange={(preview) => setState({ ...state, preview, hasChangedMatch: true })}
          onChangeUnit={() => setState({ step: 'unit', file: state.file, previous: state })}
          onPickFile={pickFile}
          onConfirm={() => confirmImport(state)}
        />
      )}
      {state.step === 'result' && (
        <ImportResultStep state={state} onUndone={() => setState({ step: 'start' })} />
      )}
    </Screen>
  );
}
