import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { PlateStack } from '@/components/loaded-bar';
import { Text } from '@/components/ui/text';
import type { CurrentSet } from '@/lib/domain/session/current-set';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { PlatesSheet } from './plates-sheet';
import { useBarLoading } from './use-bar-loading';

interface PlatesLineProps {
  set: CurrentSet;
  /** Receives a load in the lifter's unit. */
  onChangeLoad: (load: number) => void;
}

/** The plates on each side of a barbell, which open the calculator. Draws nothing for other lifts. */
export function PlatesLine({ set, onChangeLoad }: PlatesLineProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const loading = useBarLoading(set);
  if (!loading) return null;

  const { platesPerSide, platesText, isExact, totalText } = loading;
  const nearestText = !isExact && t('session.plates.nearest', { load: totalText });
  return (
    <>
      <Pressable
        role="button"
        aria-label={joinDetails(t('session.plates.title'), nearestText, platesText)}
        onPress={() => setIsSheetOpen(true)}
        className="-my-1.5 min-h-11 flex-row items-center justify-center gap-2 active:opacity-60"
      >
        {(nearestText || platesPerSide.length > 0) && (
          <Text variant="control" weight="regular" color={isExact ? 'muted' : 'warning'}>
            {nearestText || t('session.plates.eachSide')}
          </Text>
        )}
        {platesPerSide.length > 0 && <PlateStack plates={platesPerSide} />}
        <Text variant="control" color="secondary" numberOfLines={1} className="shrink">
          {platesText}
        </Text>
      </Pressable>
      <PlatesSheet
        isOpen={isSheetOpen}
        loading={loading}
        onClose={() => setIsSheetOpen(false)}
        onUseNearest={() => onChangeLoad(loading.totalLoad)}
        onOpenSettings={() => navigation.navigate('PlateSettings')}
      />
    </>
  );
}
