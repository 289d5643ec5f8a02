import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadedBar } from '@/components/loaded-bar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Sheet, SheetBody, SheetFooter } from '@/components/ui/sheet';
import { joinDetails } from '@/lib/i18n/set-formatters';

import type { BarLoading } from './use-bar-loading';

interface PlatesSheetProps {
  isOpen: boolean;
  loading: BarLoading;
  onClose: () => void;
  onUseNearest: () => void;
  onOpenSettings: () => void;
}

export function PlatesSheet({
  isOpen,
  loading,
  onClose,
  onUseNearest,
  onOpenSettings,
}: PlatesSheetProps) {
  const { t } = useTranslation();
  const { isExact, totalText, requestedText } = loading;

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={joinDetails(t('session.plates.title'), totalText)}
    >
      <SheetBody>
        <View className="gap-3 pt-1">
          {!isExact && (
            <Banner
              icon="alert-outline"
              tone="warning"
              message={t('session.plates.notExact', { load: requestedText, nearest: totalText })}
            />
          )}
          <LoadedBar plates={loading.platesPerSide} />
        </View>
        <ListRow title={loading.platesText} subtitle={t('session.plates.eachSide')} />
        <Divider />
        <ListRow
          title={t('session.plates.settings')}
          subtitle={t('session.plates.bar', { load: loading.barText })}
          onPress={() => closeAndRun(onOpenSettings)}
        />
      </SheetBody>
      <SheetFooter>
        <Button
          label={isExact ? t('common.done') : t('session.plates.useNearest', { load: totalText })}
          onPress={isExact ? onClose : () => closeAndRun(onUseNearest)}
          className="flex-1"
        />
      </SheetFooter>
    </Sheet>
  );
}
