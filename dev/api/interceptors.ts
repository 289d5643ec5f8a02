import { createNetworkError } from './adapter-errors';
import type { InMemoryApi } from './in-memory-api';

/** Runs `task` once, after `api` has handled `targetRoute` and before its response arrives. */
export function runDuringRequest(
  api: InMemoryApi,
  targetRoute: string,
  task: () => Promise<unknown>,
): void {
  api.setInterceptor(async ({ route, forward }) => {
    const response = await forward();
    if (route !== targetRoute) return response;
    api.setInterceptor(null);
    await task();
    return response;
  });
}

/** Lets `api` handle the next request to `targetRoute`, and fails it as a network error. */
export function loseNextResponse(api: InMemoryApi, targetRoute: string): void {
  api.setInterceptor(async ({ config, route, forward }) => {
    const response = await forward();
    if (route !== targetRoute) return response;
    api.setInterceptor(null);
    throw createNetworkError(config);
  });
}
