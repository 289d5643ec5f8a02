import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';
import type { Limits } from '../limits.ts';

const MINUTE_MS = 60_000;
const TRACKED_KEY_COUNT = 100_000;

/** An IPv6 client controls a whole /64, so that counts as one address. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** A signed-in user has their own budget, so nobody behind the same address can exhaust it. */
export async function registerRateLimit(app: FastifyInstance, limits: Limits): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    cache: TRACKED_KEY_COUNT,
    allowList: (request) => !request.routeOptions.url?.startsWith('/v1/'),
    keyGenerator: (request) => request.authSession?.userId ?? getClientAddress(request),
    max: ({ authSession }) =>
      authSession ? limits.requestsPerMinutePerUser : limits.requestsPerMinutePerAddress,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `The limit is ${max} requests per minute`),
  });
}
