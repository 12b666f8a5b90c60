import { captureException, init, type ErrorEvent } from '@sentry/react-native';
// Expo's tree shaking trims each module once, last import first. Unless it reaches this package before the one
// above, it keeps all of @sentry/browser and @sentry/core.
import { defaultStackParser } from '@sentry/react';

import { getFirebaseErrorCode } from '@/lib/errors/firebase-error-code';

import type { CrashReporter } from './crash-reporter';

/** Keeps a fixed set of fields. An error's message can quote user text, so only its code is sent. */
function removePersonalData(event: ErrorEvent, error: unknown): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  const values = event.exception?.values?.map((exception) => ({
    type: exception.type,
    value: getFirebaseErrorCode(error),
    // The stack parser turns a line of a multi-line message that resembles a path into a frame with no lineno.
    stacktrace: { frames: exception.stacktrace?.frames?.filter((frame) => frame.lineno !== undefined) },
    mechanism: exception.mechanism && {
      type: exception.mechanism.type,
      handled: exception.mechanism.handled,
    },
  }));

  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    exception: { values },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}

/** Without a `dsn`, reports are dropped. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  init({
    dsn,
    stackParser: defaultStackParser,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    // Native reports bypass beforeSend. The app stores' consoles report native crashes and hangs instead.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    beforeSend: (event, hint) => removePersonalData(event, hint.originalException),
  });
  return { reportError: (error) => void captureException(error) };
}
