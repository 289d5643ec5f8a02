import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import { accountRoutes } from './account-routes';
import { createResponseError, getRouteName } from './adapter-errors';
import type { ApiState } from './api-state';
import { authRoutes } from './auth-routes';
import { RouteError, type Routes } from './route';
import { syncRoutes } from './sync-routes';

const MAX_BODY_BYTES = 512 * 1024;

const routes: Routes = { ...authRoutes, ...accountRoutes, ...syncRoutes };

function handleRequest(state: ApiState, config: InternalAxiosRequestConfig): unknown {
  const handler = routes[getRouteName(config)];
  if (!handler) throw new RouteError(404, 'not_found');
  const bodyText: string = config.data ?? 'null';
  if (Buffer.byteLength(bodyText) > MAX_BODY_BYTES) throw new RouteError(413, 'payload_too_large');
  return handler({
    state,
    token: String(config.headers.get('Authorization')).replace('Bearer ', ''),
    query: Object.fromEntries(new URL(config.url ?? '').searchParams),
    body: JSON.parse(bodyText),
  });
}

export function createInMemoryAdapter(state: ApiState): AxiosAdapter {
  return async (config) => {
    try {
      const body = handleRequest(state, config);
      const status = body === undefined ? 204 : 200;
      return { status, statusText: '', headers: {}, config, data: JSON.stringify(body) ?? '' };
    } catch (error) {
      throw error instanceof RouteError ? createResponseError(config, error) : error;
    }
  };
}
