import { createContext } from 'react';

interface InputEvents {
  /** Controls call this on each press and keystroke, before their own handler. */
  notifyInput(): void;
  /** Returns a signal that the next input aborts. */
  getNextInputSignal(): AbortSignal;
}

export function createInputEvents(): InputEvents {
  let controller: AbortController | undefined;
  return {
    notifyInput() {
      controller?.abort();
      controller = undefined;
    },
    getNextInputSignal: () => (controller ??= new AbortController()).signal,
  };
}

export const InputEventsContext = createContext(createInputEvents());
