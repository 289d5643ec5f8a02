import { z } from 'zod';

export const localeSchema = z.enum(['en', 'es', 'fr', 'de', 'pt-BR', 'ar']).meta({ id: 'Locale' });
export type Locale = z.infer<typeof localeSchema>;

export const weightUnitSchema = z.enum(['kg', 'lb']).meta({ id: 'WeightUnit' });

export const difficultySchema = z
  .enum(['beginner', 'intermediate', 'advanced'])
  .meta({ id: 'Difficulty' });

export const muscleSchema = z
  .enum([
    'chest',
    'shoulders',
    'triceps',
    'biceps',
    'forearms',
    'lats',
    'upper_back',
    'traps',
    'lower_back',
    'abs',
    'obliques',
    'glutes',
    'quads',
    'hamstrings',
    'adductors',
    'calves',
  ])
  .meta({ id: 'Muscle' });

export const equipmentSchema = z
  .enum([
    'barbell',
    'dumbbell',
    'kettlebell',
    'ez_bar',
    'trap_bar',
    'plate',
    'cable',
    'machine',
    'smith_machine',
    'band',
    'bench',
    'box',
    'pull_up_bar',
    'dip_bars',
    'ab_wheel',
    'bodyweight',
  ])
  .meta({ id: 'Equipment' });

export const trackingTypeSchema = z
  .enum(['weight_reps', 'bodyweight_reps', 'assisted_reps', 'duration'])
  .meta({ id: 'TrackingType' });

export const setTypeSchema = z
  .enum(['normal', 'warmup', 'drop', 'failure'])
  .meta({ id: 'SetType' });

export const enrollmentStatusSchema = z
  .enum(['active', 'completed', 'stopped'])
  .meta({ id: 'EnrollmentStatus' });

export const sessionStatusSchema = z
  .enum(['in_progress', 'completed', 'abandoned'])
  .meta({ id: 'SessionStatus' });

export const feedbackCategorySchema = z.enum(['question', 'idea']).meta({ id: 'FeedbackCategory' });

export const identityProviderSchema = z.enum(['apple', 'google']).meta({ id: 'IdentityProvider' });
export type IdentityProvider = z.infer<typeof identityProviderSchema>;
