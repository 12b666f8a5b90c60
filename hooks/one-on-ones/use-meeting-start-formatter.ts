import { formatMeetingStart } from '@/domain/one-on-ones/format-schedule';
import type { MeetingSlot } from '@/domain/one-on-ones/schedule';
import { useNow, useToday } from '@/hooks/dates/use-now';

/** Returns the function that formats a meeting's start, such as "Tomorrow, 10:00", in the device's time zone. */
export function useMeetingStartFormatter(): (slot: MeetingSlot) => string {
  const today = useToday();
  const now = useNow();
  return (slot) => formatMeetingStart(slot, today, now);
}
