import { z } from 'zod';
import { feedbackCategorySchema } from '../schemas/enums.ts';
import { createTextSchema, datetimeSchema, idSchema } from '../schemas/primitives.ts';
import { bearerSecurity, errorResponses, noContentSchema } from '../schemas/responses.ts';

const feedbackMessageSchema = z
  .object({
    id: idSchema,
    category: feedbackCategorySchema,
    body: createTextSchema(2000),
    appVersion: createTextSchema(64),
    createdAt: datetimeSchema,
  })
  .meta({ id: 'FeedbackMessage' });
export type FeedbackMessage = z.infer<typeof feedbackMessageSchema>;

export const sendFeedbackEndpoint = {
  method: 'POST',
  url: '/v1/feedback',
  schema: {
    operationId: 'sendFeedback',
    summary: 'Send a question or an idea; idempotent by id',
    security: bearerSecurity,
    body: feedbackMessageSchema,
    response: { 204: noContentSchema, ...errorResponses },
  },
};
