import * as z from 'zod/mini';

import { findTimeZoneOption, listTimeZoneOptions } from './time-zone-options';

// Node accepts an offset such as "+01:00", which not every phone does.
const TIME_ZONE_NAME_PATTERN = /^[A-Za-z][\w+/-]{0,63}$/;

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone });
    return true;
  } catch {
    // Hermes throws a RangeError on iOS and a wrapped Java exception on Android.
    return false;
  }
}

/**
 * Hermes knows only the system's time zones, so an older phone lacks a newer id such as "Europe/Kyiv".
 * Returns `timeZone`, another name for it, or a time zone with the same clock. Undefined selects the device's.
 */
export function findSupportedTimeZone(timeZone: string): string | undefined {
  if (isSupportedTimeZone(timeZone)) return timeZone;
  const option = findTimeZoneOption(timeZone);
  if (!option) return undefined;

  const equivalents = listTimeZoneOptions().filter(
    ({ offsetMinutes, abbreviations }) =>
      offsetMinutes === option.offsetMinutes && abbreviations === option.abbreviations,
  );
  return [option, ...equivalents].flatMap(({ ids }) => ids).find(isSupportedTimeZone);
}

export function isValidTimeZone(timeZone: string): boolean {
  return TIME_ZONE_NAME_PATTERN.test(timeZone) && findSupportedTimeZone(timeZone) !== undefined;
}

export const timeZoneSchema = z
  .string()
  .check(z.refine(isValidTimeZone, 'Choose a time zone from the list.'));

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
