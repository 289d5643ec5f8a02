import { z } from 'zod';
import { catalogSchema } from '../schemas/catalog.ts';
import { datetimeSchema } from '../schemas/primitives.ts';
import { bearerSecurity, errorResponses } from '../schemas/responses.ts';

export const getCatalogEndpoint = {
  method: 'GET',
  url: '/v1/catalog',
  schema: {
    operationId: 'getCatalog',
    summary: 'Get the exercises and curated programs changed after `since`, inactive ones included',
    security: bearerSecurity,
    querystring: z.object({ since: datetimeSchema.optional() }),
    response: { 200: catalogSchema, ...errorResponses },
  },
};
