import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'validation_failed',
    'unauthorized',
    'invalid_credentials',
    'email_taken',
    'invalid_reset_code',
    'invalid_identity_token',
    'provider_unavailable',
    'not_found',
    'payload_too_large',
    'row_limit_exceeded',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ])
  .meta({ id: 'ApiErrorCode' });
export type ErrorCode = z.infer<typeof errorCodeSchema>;

const apiErrorSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ApiError' });

export const errorResponses = { '4xx': apiErrorSchema, '5xx': apiErrorSchema };

export const noContentSchema = z.undefined().describe('No content');

/** A route that declares this `security` is authenticated by plugins/authentication.ts. */
export const bearerSecurity = [{ bearerAuth: [] }];
