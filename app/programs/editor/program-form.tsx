import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { StepperButton } from '@/components/ui/stepper-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useFormatters } from '@/hooks/use-formatters';
import { useTextValidators } from '@/hooks/use-text-validators';
import type { Program } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';

import type { Library } from '../use-program-library';
import { SlotGrid } from './slot-grid';
import { useProgramForm } from './use-program-form';

/** The count cannot be typed, because the "1" on the way to "12" would ask to drop slots. */
function WeekCountRow({ weeks, onChange }: { weeks: number; onChange: (weeks: number) => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = t('programs.editor.weeks');
  const { min, max } = limits.program.weeks;
  return (
    <View className="flex-row items-center border-b border-border pb-3">
      <Text variant="row" className="flex-1">
        {label}
      </Text>
      <StepperButton
        icon="minus"
        label={t('common.decrease', { label })}
        isDisabled={weeks <= min}
        onStep={() => onChange(weeks - 1)}
      />
      <Text aria-live="polite" variant="number" className="min-w-16 text-center">
        {formatNumber(weeks)}
      </Text>
      <StepperButton
        icon="plus"
        label={t('common.increase', { label })}
        isDisabled={weeks >= max}
        onStep={() => onChange(weeks + 1)}
      />
    </View>
  );
}

export function ProgramForm({ program, library }: { program: Program | null; library: Library }) {
  const { t } = useTranslation();
  const { activeProgress } = library;
  const ownWeek = activeProgress?.program.id === program?.id ? activeProgress?.currentWeek : null;
  const { form, changeWeekCount, isSaving } = useProgramForm(program, ownWeek?.week ?? null);
  const { validateName } = useTextValidators(limits.program.nameLength);
  const { validateOptionalText } = useTextValidators(limits.program.descriptionLength);
  const weeks = useStore(form.store, (state) => state.values.weeks);
  const slotError = useStore(form.store, (state) => state.fieldMeta.slots?.errors[0]);

  return (
    <>
      <ScreenBody>
        <form.Field name="name" validators={{ onDynamic: validateName }}>
          {(field) => (
            <TextField
              label={t('programs.editor.name')}
              placeholder={t('programs.editor.namePlaceholder')}
              value={field.state.value}
              error={field.state.meta.errors[0]}

              onChangeText={field.handleChange}
            />
          )}
        </form.Field>
        <form.Field name="description" validators={{ onDynamic: validateOptionalText }}>
          {(field) => (
            <TextField
              label={t('programs.editor.description')}
              multiline
              value={field.state.value}
              error={field.state.meta.errors[0]}
              onChangeText={field.handleChange}
            />
          )}
        </form.Field>
        <WeekCountRow weeks={weeks} onChange={changeWeekCount} />
        <form.Field
          name="slots"
          validators={{
            onDynamic: ({ value }) =>
              value.length > 0 ? undefined : t('programs.editor.slotRequired'),
          }}
        >
          {(field) => (
            <SlotGrid
              weeks={weeks}
              slots={field.state.value}
              programId={program?.id ?? null}
              library={library}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      </ScreenBody>
      <ScreenFooter>
        <FieldError message={slotError} />
        <Button label={t('common.save')} isLoading={isSaving} onPress={() => form.handleSubmit()} />
      </ScreenFooter>
    </>
  );
}
