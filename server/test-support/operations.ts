import { readFileSync } from 'node:fs';
import type { InjectOptions } from 'fastify';

type Paths = Record<
  string,
  Record<string, { operationId: string; security?: unknown[]; requestBody?: object }>
>;

const { paths }: { paths: Paths } = JSON.parse(
  readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'),
);

/** Every route of openapi.json, so that a new route is tested without being listed. */
export const operations = Object.entries(paths).flatMap(([url, methods]) =>
  Object.entries(methods).map(([method, { operationId, security, requestBody }]) => ({
    operationId,
    method: method.toUpperCase() as InjectOptions['method'],
    url,
    isAuthenticated: security !== undefined,
    hasBody: requestBody !== undefined,
  })),
);
