import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import {
  createNetworkError,
  createResponseError,
  type ErrorResponse,
} from '@/dev/api/adapter-errors';

import type { Random } from './random';

const FAULT_PROBABILITY = 0.03;
const SERVER_FAULTS: ErrorResponse[] = [
  { status: 429, code: 'rate_limited', retryAfterSec: 30 },
  { status: 500, code: 'internal_error' },
  { status: 503, code: 'service_unavailable' },
];

/** Loses, fails, delays and duplicates requests. `whileInFlight` runs before and after delivery. */
export function createFaultyNetwork(
  transport: AxiosAdapter,
  random: Random,
  whileInFlight: () => Promise<void>,
) {
  const delayedRequests: InternalAxiosRequestConfig[] = [];
  const hasFault = () => random.hasChance(FAULT_PROBABILITY);

  function injectFailure(config: InternalAxiosRequestConfig): void {
    if (hasFault()) throw createNetworkError(config);
    const serverFault = hasFault() && random.pickItem(SERVER_FAULTS);
    if (serverFault) throw createResponseError(config, serverFault);
  }

  const adapter: AxiosAdapter = async (config) => {
    if (config.method === 'put' && random.hasChance(0.1)) delayedRequests.push(config);
    await whileInFlight();
    injectFailure(config);
    if (hasFault()) await transport(config);
    const response = await transport(config);
    await whileInFlight();
    injectFailure(config);
    return response;
  };

  /** Delivers a copy of an earlier request, whose response nobody awaits. */
  async function deliverDelayedRequest(): Promise<void> {
    const config = delayedRequests.shift();
    if (config) await transport(config).catch(() => undefined);
  }

  return { adapter, deliverDelayedRequest };
}
