import type { CrashReporter } from '@/lib/services/crash-reporter';

export const consoleCrashReporter: CrashReporter = {
  captureError: (error) => console.error(error),
};
