import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { changeMatch, hasNewRows, type ImportPreview } from '@/lib/import/import-preview';
import type { ExerciseMatch } from '@/lib/import/matching/exercise-matches';

import { CenteredBody } from './centered-body';
import type { PreviewState } from './import-state';
import { MatchSheet } from './match-sheet';
import { PreviewList } from './preview-list';
import { PreviewSummary } from './preview-summary';
import { useCountOptions } from './use-count-options';

interface ImportPreviewStepProps {
  state: PreviewState;
  onChange: (preview: ImportPreview) => void;
  onChangeUnit: () => void;
  onPickFile: () => void;
  onConfirm: () => void;
}

export function ImportPreviewStep(props: ImportPreviewStepProps) {
  const { state, onChange, onChangeUnit, onPickFile, onConfirm } = props;
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  // The match outlives `isOpen`, so that the sheet keeps its title while it closes.
  const [sheet, setSheet] = useState({ isOpen: false, match: null as ExerciseMatch | null });
  const { preview } = state;
  const { content } = preview;
  const summary = <PreviewSummary state={state} onChangeUnit={onChangeUnit} />;
  const confirmLabel =
    content.kind === 'backup'
      ? t('transfer.preview.restore')
      : t('transfer.preview.confirm', getCountOptions(preview.counts.sessions));

  return (
    <>
      {content.kind === 'log' && (hasNewRows(preview) || content.log.skippedRows.length > 0) ? (
        <PreviewList
          summary={summary}
          log={content.log}
          matches={content.matches}
          onPressMatch={(match) => setSheet({ isOpen: true, match })}
        />
      ) : (
        <CenteredBody>{summary}</CenteredBody>
      )}
      <ScreenFooter>
        {state.hasFailed && (
          <Banner icon="alert-circle-outline" tone="error" message={t('transfer.preview.failed')} />
        )}
        {hasNewRows(preview) ? (
          <Button label={confirmLabel} onPress={onConfirm} />
        ) : (
          <Button label={t('transfer.import.chooseAnotherFile')} onPress={onPickFile} />
        )}
      </ScreenFooter>
      <MatchSheet
        {...sheet}
        onClose={() => setSheet((current) => ({ ...current, isOpen: false }))}
        onChange={(name, exerciseId) => onChange(changeMatch(preview, name, exerciseId))}
      />
    </>
  );
}
