import { defaultLimits, type Limits } from '../src/limits.ts';

/** Browser tests and benchmarks send in a minute what a real address sends in a year. */
export const devLimits: Limits = {
  ...defaultLimits,
  requestsPerMinutePerAddress: 1_000_000,
  requestsPerMinutePerUser: 1_000_000,
};
