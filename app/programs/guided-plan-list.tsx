import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotLoadedView } from '@/components/not-loaded-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { zDifficulty } from '@/lib/api/generated/zod.gen';
import { EMPTY_PLAN_FILTER, EQUIPMENT_SETUPS, filterPlans } from '@/lib/domain/program/plan-filter';
import { getWeeklyFrequency, type ProgramOverview } from '@/lib/domain/program/program-overview';

import { PlanFilterChip } from './plan-filter-chip';
import { ProgramOverviewCard } from './program-overview-card';

export function GuidedPlanList({ plans }: { plans: readonly ProgramOverview[] }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_PLAN_FILTER);
  if (plans.length === 0) {
    return (
      <NotLoadedView
        title={t('programs.noPlansTitle')}
        message={t('programs.noPlansMessage')}
        skeleton={<Skeleton />}
      />
    );
  }

  const matchingPlans = filterPlans(plans, filter);
  const dayCounts = [...new Set(plans.map((plan) => getWeeklyFrequency(plan).max))].sort();
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <PlanFilterChip
          title={t('programs.filters.level')}
          options={zDifficulty.options.map((value) => ({
            value,
            label: t(`common.difficulties.${value}`),
          }))}
          value={filter.level}
          onChange={(level) => setFilter({ ...filter, level })}
        />
        <PlanFilterChip
          title={t('programs.filters.equipment')}
          options={EQUIPMENT_SETUPS.map((value) => ({
            value,
            label: t(`programs.setups.${value}`),
          }))}
          value={filter.setup}
          onChange={(setup) => setFilter({ ...filter, setup })}
        />
        <PlanFilterChip
          title={t('programs.filters.days')}
          options={dayCounts.map((count) => ({
            value: count,
            label: t('programs.filters.daysPerWeek', { count }),
          }))}
          value={filter.daysPerWeek}
          onChange={(daysPerWeek) => setFilter({ ...filter, daysPerWeek })}
        />
      </View>
      {matchingPlans.map((plan) => (
        <ProgramOverviewCard key={plan.id} overview={plan} />
      ))}
      {matchingPlans.length === 0 && (
        <EmptyState
          picture={{ icon: 'filter-variant-remove' }}
          title={t('programs.filters.noMatchTitle')}
          message={t('programs.filters.noMatchMessage')}
          action={{
            label: t('programs.filters.clear'),
            onPress: () => setFilter(EMPTY_PLAN_FILTER),
          }}
        />
      )}
    </>
  );
}
