import { pgEnum } from 'drizzle-orm/pg-core';
import * as schemas from '../../schemas/enums.ts';

export const localeEnum = pgEnum('locale', schemas.localeSchema.enum);
export const weightUnitEnum = pgEnum('weight_unit', schemas.weightUnitSchema.enum);
export const difficultyEnum = pgEnum('difficulty', schemas.difficultySchema.enum);
export const muscleEnum = pgEnum('muscle', schemas.muscleSchema.enum);
export const equipmentEnum = pgEnum('equipment', schemas.equipmentSchema.enum);
export const trackingTypeEnum = pgEnum('tracking_type', schemas.trackingTypeSchema.enum);
export const setTypeEnum = pgEnum('set_type', schemas.setTypeSchema.enum);
export const enrollmentStatusEnum = pgEnum(
  'enrollment_status',
  schemas.enrollmentStatusSchema.enum,
);
export const sessionStatusEnum = pgEnum('session_status', schemas.sessionStatusSchema.enum);
export const feedbackCategoryEnum = pgEnum(
  'feedback_category',
  schemas.feedbackCategorySchema.enum,
);
export const identityProviderEnum = pgEnum(
  'identity_provider',
  schemas.identityProviderSchema.enum,
);
