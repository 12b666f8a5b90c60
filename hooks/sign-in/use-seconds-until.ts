import { useSyncExternalStore } from 'react';

const SECOND_MS = 1000;

function subscribeToSeconds(onChange: () => void): () => void {
  const timer = setInterval(onChange, SECOND_MS);
  return () => clearInterval(timer);
}

/** Counts down to `timestamp`, and stays at 0 afterwards. */
export function useSecondsUntil(timestamp: number): number {
  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(Math.ceil((timestamp - Date.now()) / SECOND_MS), 0),
  );
}
