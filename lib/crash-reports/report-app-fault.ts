import { getFirebaseErrorCode } from '@/lib/errors/firebase-error-code';

import type { CrashReporter } from './crash-reporter';

/** Reports `error` unless it is Firebase's, which stands for a network or server failure. */
export function reportAppFault(crashReporter: CrashReporter, error: unknown): void {
  if (!getFirebaseErrorCode(error)) crashReporter.reportError(error);
}
