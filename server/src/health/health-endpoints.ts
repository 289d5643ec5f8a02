import { z } from 'zod';
import { errorResponses } from '../schemas/responses.ts';

export const getHealthEndpoint = {
  method: 'GET',
  url: '/health',
  schema: {
    operationId: 'getHealth',
    summary: 'Report whether the server can query PostgreSQL',
    response: { 200: z.object({ status: z.literal('ok') }), ...errorResponses },
  },
};
