import { writeFileSync } from 'node:fs';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import * as account from '../src/account/account-endpoints.ts';
import * as auth from '../src/auth/auth-endpoints.ts';
import { getCatalogEndpoint } from '../src/catalog/catalog-endpoints.ts';
import { sendFeedbackEndpoint } from '../src/feedback/feedback-endpoints.ts';
import { getHealthEndpoint } from '../src/health/health-endpoints.ts';
import { registerOpenApi } from '../src/plugins/openapi.ts';
import { getSyncStatusEndpoint, tableEndpoints } from '../src/sync/sync-endpoints.ts';
import { removeUnusedInputs, type OpenApiDocument } from './remove-unused-inputs.ts';

const app = Fastify()
  .setValidatorCompiler(validatorCompiler)
  .setSerializerCompiler(serializerCompiler);
await registerOpenApi(app);
const endpoints = [
  ...Object.values(auth).filter((value) => 'method' in value),
  ...Object.values(account),
  getCatalogEndpoint,
  getSyncStatusEndpoint,
  ...tableEndpoints.flatMap(({ pullEndpoint, pushEndpoint }) => [pullEndpoint, pushEndpoint]),
  sendFeedbackEndpoint,
  getHealthEndpoint,
];
for (const endpoint of endpoints) app.route({ ...endpoint, handler: () => undefined });
await app.ready();
const document = removeUnusedInputs(app.swagger() as OpenApiDocument);
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
