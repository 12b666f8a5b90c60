import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useOrganisation } from '@/context/identity-context';
import { getCalendarDate } from '@/domain/dates/calendar-date';

const MINUTE_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the start of the current minute, in epoch milliseconds. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

/** Returns today's `YYYY-MM-DD` date in the organisation's time zone. */
export function useToday(): string {
  return getCalendarDate(useNow(), useOrganisation().timeZone);
}
