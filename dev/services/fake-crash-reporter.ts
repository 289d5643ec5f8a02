import type { CrashReporter } from '@/lib/services/crash-reporter';

export interface FakeCrashReporter extends CrashReporter {
  getErrors(): unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = [];
  return {
    captureError: (error) => void errors.push(error),
    getErrors: () => [...errors],
  };
}
