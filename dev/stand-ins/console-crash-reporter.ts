import type { CrashReporter } from '@/lib/crash-reports/crash-reporter';

/** A `CrashReporter` that writes to the console instead of Sentry. */
export function createConsoleCrashReporter(): CrashReporter {
  return {
    reportError: (error) => console.error('Crash report:', error),
  };
}
