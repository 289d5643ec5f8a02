import { z } from 'zod';
import { localeSchema, weightUnitSchema } from './enums.ts';
import {
  createIntegerSchema,
  createTextSchema,
  datetimeSchema,
  defaultToNull,
  idSchema,
} from './primitives.ts';

export const displayNameSchema = createTextSchema(60);

const plateSetSchema = z
  .object({
    barLoad: z.number().min(0).max(100),
    plates: z
      .array(
        z.object({ load: z.number().min(0.1).max(100), pairCount: createIntegerSchema(0, 20) }),
      )
      .max(16),
  })
  .meta({ id: 'PlateSet' });

const plateSettingsSchema = z
  .object({ kg: plateSetSchema, lb: plateSetSchema })
  .meta({ id: 'PlateSettings' });
export type PlateSettings = z.infer<typeof plateSettingsSchema>;

export const accountSettingsSchema = z
  .object({
    displayName: defaultToNull(displayNameSchema),
    locale: localeSchema,
    weightUnit: weightUnitSchema,
    soundOn: z.boolean(),
    remindersEnabled: z.boolean().default(true),
    plateSettings: defaultToNull(plateSettingsSchema),
    updatedAt: datetimeSchema,
  })
  .meta({ id: 'AccountSettings' });
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    ...accountSettingsSchema.shape,
    createdAt: datetimeSchema,
  })
  .meta({ id: 'User' });
