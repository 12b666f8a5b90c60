import * as z from 'zod/mini';

// Node accepts an offset such as "+01:00", which not every phone does.
const TIME_ZONE_NAME_PATTERN = /^[A-Za-z][\w+/-]{0,63}$/;

export function isValidTimeZone(timeZone: string): boolean {
  if (!TIME_ZONE_NAME_PATTERN.test(timeZone)) return false;
  try {
    new Date().toLocaleDateString('en-GB', { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export const timeZoneSchema = z
  .string()
  .check(z.refine(isValidTimeZone, 'Choose a time zone from the list.'));

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
