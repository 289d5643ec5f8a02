import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import type { ImportCounts } from '@/lib/import/import-rows';

import { CountTiles } from './count-tiles';
import { StepHeading } from './step-heading';
import { useUndoImport } from './use-undo-import';

interface ImportResultStepProps {
  counts: ImportCounts;
  onUndone: () => void;
}

export function ImportResultStep({ counts, onUndone }: ImportResultStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmUndo, isUndoing } = useUndoImport(onUndone);
  return (
    <>
      <ScreenBody>
        <View className="grow justify-center gap-3">
          <StepHeading
            icon="check-bold"
            tone="success"
            title={t('transfer.result.title')}
            message={t('transfer.result.message')}
          />
          <CountTiles counts={counts} />
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('transfer.result.viewHistory')}
          onPress={() => navigation.dispatch(StackActions.replace('History'))}
        />
        <Button
          label={t('transfer.import.undo')}
          variant="text"
          isLoading={isUndoing}
          onPress={confirmUndo}
        />
      </ScreenFooter>
    </>
  );
}
