import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { completeExercisePick } from '@/hooks/use-exercise-picker';

import { ExerciseBrowser } from '../search/exercise-browser';
import { useExerciseSearch } from '../search/use-exercise-search';
import { PickerFooter } from './picker-footer';
import { PickerRow } from './picker-row';
import { usePickerItems } from './use-picker-items';
import { usePickerSelection } from './use-picker-selection';

export function ExercisePickerScreen({ navigation, route }: ScreenProps<'ExercisePicker'>) {
  const { t } = useTranslation();
  const { maxCount, similarToId, initialSearchText } = route.params;
  const search = useExerciseSearch({ initialText: initialSearchText });
  const items = usePickerItems(search, similarToId);
  const { selectedIds, toggleExercise, reserveExerciseId } = usePickerSelection(maxCount);
  const isMultiSelect = maxCount > 1;

  useEffect(
    () => navigation.addListener('beforeRemove', () => completeExercisePick([])),
    [navigation],
  );

  function confirmPick(exerciseIds: string[]) {
    // A second tap during the closing transition would close the caller's screen too.
    if (!navigation.isFocused()) return;
    completeExercisePick(exerciseIds);
    navigation.goBack();
  }

  const createExercise = () =>
    navigation.navigate('CustomExerciseEditor', {
      newExerciseId: reserveExerciseId(),
      initialName: search.text.trim(),
    });

  return (
    <Screen>
      <Header
        dismissal="close"
        title={t(isMultiSelect ? 'catalog.picker.addTitle' : 'catalog.picker.chooseTitle')}
        action={
          <IconButton icon="plus" label={t('catalog.createExercise')} onPress={createExercise} />
        }
      />
      <ExerciseBrowser
        search={search}
        onCreate={createExercise}
        data={items}
        getItemType={(item) => ('heading' in item ? 'heading' : 'exercise')}
        renderItem={({ item, index }) =>
          'heading' in item ? (
            <View className={index > 0 ? 'pt-5' : undefined}>
              <SectionLabel title={item.heading} />
            </View>
          ) : (
            <PickerRow
              exercise={item}
              isMultiSelect={isMultiSelect}
              selectionIndex={selectedIds.indexOf(item.id)}
              onPress={() => (isMultiSelect ? toggleExercise(item.id) : confirmPick([item.id]))}
              onShowDetail={() =>
                navigation.navigate('ExerciseDetail', { exerciseId: item.id, isReadOnly: true })
              }
            />
          )
        }
      />
      <PickerFooter
        selectedIds={selectedIds}
        isMultiSelect={isMultiSelect}
        onConfirm={() => confirmPick(selectedIds)}
      />
    </Screen>
  );
}
