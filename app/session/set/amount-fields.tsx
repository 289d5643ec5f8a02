import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { FieldError } from '@/components/ui/field-error';
import { Stepper, type StepperProps } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import { useRangeError } from '@/hooks/use-range-error';
import type { CurrentSet } from '@/lib/domain/session/current-set';
import { joinDetails } from '@/lib/i18n/set-formatters';

import type { AmountInputs } from '../use-amount-inputs';

/** The narrower card has room for two large digits. */
const MAX_LARGE_EFFORT = 99;

interface AmountCardProps {
  title: string;
  stepper: StepperProps;
  target: string | number | null;
  last: string | number | null;
  hasError: boolean;
  className: string;
}

function AmountCard({ title, stepper, target, last, hasError, className }: AmountCardProps) {
  const { t } = useTranslation();
  return (
    <Card
      className={mergeClassNames('gap-0.5 px-[5px] py-2', hasError && 'border-error', className)}
    >
      <Text
        aria-hidden
        variant="label"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className="text-center"
      >
        {title}
      </Text>
      <Stepper size="large" {...stepper} />
      <Text variant="caption" weight="regular" color="muted" className="min-h-4 text-center">
        {joinDetails(
          target !== null && t('session.target', { value: target }),
          last !== null && t('session.last', { value: last }),
        )}
      </Text>
    </Card>
  );
}

/** The errors stand above the cards, so that the cards do not move under the lifter's finger. */
export function AmountFields({ set, inputs }: { set: CurrentSet; inputs: AmountInputs }) {
  const { formatLoadValue, formatLoadHint, formatTargetEffort, formatHold, unitLabel } =
    useFormatters();
  const { load, effort } = inputs;
  const { entry, target, lastSet } = set;
  const loadHint = formatLoadHint(useExercise(entry.exerciseId));
  const loadError = useRangeError(load.value, load.range);
  const effortError = useRangeError(effort.value, effort.range);
  const hasEffortTarget = target && (target.reps !== null || target.targetSec !== null);

  return (
    <>
      <FieldError message={loadError} />
      <FieldError message={effortError} />
      <View className="flex-row gap-2">
        <AmountCard
          title={loadHint === unitLabel ? joinDetails(load.label, unitLabel) : loadHint}
          stepper={load}
          target={target?.loadKg ? formatLoadValue(target.loadKg) : null}
          last={lastSet?.loadKg ? formatLoadValue(lastSet.loadKg) : null}
          hasError={Boolean(loadError)}
          className="flex-[1.2]"
        />
        <AmountCard
          title={effort.label}
          stepper={{
            ...effort,
            size: (effort.value ?? 0) > MAX_LARGE_EFFORT ? 'regular' : 'large',
          }}
          target={hasEffortTarget ? formatTargetEffort(target) : null}
          last={lastSet && (lastSet.actualReps ?? formatHold(lastSet.actualSec ?? 0))}
          hasError={Boolean(effortError)}
          className="flex-1"
        />
      </View>
    </>
  );
}
