import { createContext } from 'react';
import type { NativeTouchEvent } from 'react-native';

// Android's double-tap timeout, and half a touch target.
export const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE = 22;

type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

interface InputEvents {
  /** Controls call this on each press and keystroke, before their own handler. */
  notifyInput(): void;
  /** Returns a signal that the next input aborts. */
  getNextInputSignal(): AbortSignal;
  /** Controls call this when a touch starts. The two taps of a double tap can land on different controls. */
  recordTap(tap: Tap): { isSecondTap: boolean };
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_DISTANCE
  );
}

export function createInputEvents(): InputEvents {
  let controller: AbortController | undefined;
  let previousTap: Tap | undefined;
  return {
    notifyInput() {
      controller?.abort();
      controller = undefined;
    },
    getNextInputSignal: () => (controller ??= new AbortController()).signal,
    recordTap(tap) {
      const isSecondTap = previousTap !== undefined && isDoubleTap(previousTap, tap);
      if (!isSecondTap) previousTap = tap;
      return { isSecondTap };
    },
  };
}

export const InputEventsContext = createContext(createInputEvents());
