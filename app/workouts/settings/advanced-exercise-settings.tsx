import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { StepperRow } from '@/components/ui/stepper-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useExercises } from '@/hooks/use-exercises';

import type { ExerciseSettingsFormState } from './use-exercise-settings-form';

interface AdvancedExerciseSettingsProps {
  form: ExerciseSettingsFormState;
  previousExerciseId: string | undefined;
}

function AdvancedFields({ form, previousExerciseId }: AdvancedExerciseSettingsProps) {
  const { t } = useTranslation();
  const { getExercise } = useExercises();
  const supersetHint = previousExerciseId
    ? t('workouts.settings.supersetHint', { name: getExercise(previousExerciseId).name })
    : t('workouts.settings.supersetUnavailable');
  return (
    <>
      {!form.isTimed && (
        <StepperRow
          label={t('workouts.settings.repsMax')}
          hint={t('workouts.settings.repsMaxHint')}
          placeholder="–"
          {...form.getStepperProps('repsMax')}
        />
      )}
      {!form.isTimed && (
        <StepperRow
          label={t('workouts.settings.warmupSets')}
          hint={t('workouts.settings.warmupSetsHint')}
          {...form.getStepperProps('warmupSetCount')}
        />
      )}
      <SwitchRow
        title={t('workouts.settings.superset')}
        subtitle={supersetHint}
        isOn={form.values.joinsPrevious}
        isDisabled={!previousExerciseId}
        onChange={(isOn) => form.setValue('joinsPrevious', isOn)}
      />
      <Divider />
      <SwitchRow
        title={t('workouts.settings.progression')}
        subtitle={t('workouts.settings.progressionHint')}
        isOn={form.values.progressionEnabled}
        onChange={(isOn) => form.setValue('progressionEnabled', isOn)}
      />
      <Divider />
      <View className="pt-3">
        <TextField
          label={t('workouts.settings.note')}
          placeholder={t('workouts.settings.notePlaceholder')}
          value={form.values.note}
          error={form.noteError}
          onChangeText={(note) => form.setValue('note', note)}
        />
      </View>
    </>
  );
}

export function AdvancedExerciseSettings(props: AdvancedExerciseSettingsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // An error opens the section, and it then stays open while the value is corrected.
  if (props.form.hasAdvancedError && !isExpanded) setIsExpanded(true);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('workouts.settings.advanced')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <Text color="secondary" className="flex-1">
          {t('workouts.settings.advanced')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Pressable>
      {isExpanded && <AdvancedFields {...props} />}
    </>
  );
}
