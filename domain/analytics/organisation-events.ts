import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod/mini';

import type { SourceEvents } from './member-events';

/** Every time zone's offset is a multiple of this, so a day in any zone is a whole number of buckets. */
const BUCKET_MS = 15 * millisecondsInMinute;
/** With all 20 value tags used in every bucket, a period's document still fits in 1 MiB. */
const PERIOD_MS = 28 * millisecondsInDay;

/** An organisation's events in one period. Its size depends on neither their number nor the time zone. */
export const organisationEventsSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  periodIndex: z.number(),
  /** By series, and then by the index of the bucket within the period. */
  counts: z.record(z.string(), z.record(z.string(), z.number())),
});

export type OrganisationEvents = z.infer<typeof organisationEventsSchema>;

/** A `valueTag` series counts the recognition received with that tag. */
export type EventSeries = 'feedback' | 'recognitionGiven' | 'recognitionReceived' | `valueTag:${string}`;

export function getPeriodIndex(time: number): number {
  return Math.floor(time / PERIOD_MS);
}

export function getOrganisationEventsId(orgId: string, periodIndex: number): string {
  return `${orgId}_${periodIndex}`;
}

/** Returns the documents that count `sources`. A deleted recognition counts as negative. */
export function countEventsByPeriod(sources: SourceEvents): OrganisationEvents[] {
  const documentsById = new Map<string, OrganisationEvents>();

  function addCount(
    { orgId, createdAt }: { orgId: string; createdAt: number },
    series: EventSeries,
    count: number,
  ): void {
    const periodIndex = getPeriodIndex(createdAt);
    const id = getOrganisationEventsId(orgId, periodIndex);
    const document = documentsById.get(id) ?? { id, orgId, periodIndex, counts: {} };
    documentsById.set(id, document);
    const buckets = (document.counts[series] ??= {});
    const bucketIndex = Math.floor((createdAt - periodIndex * PERIOD_MS) / BUCKET_MS);
    buckets[bucketIndex] = (buckets[bucketIndex] ?? 0) + count;
  }

  function addRecognition(events: SourceEvents['recognition'] = [], sign: 1 | -1): void {
    for (const event of events) {
      const receivedCount = sign * event.recipientIds.length;
      addCount(event, 'recognitionGiven', sign);
      addCount(event, 'recognitionReceived', receivedCount);
      if (event.valueTag !== null) addCount(event, `valueTag:${event.valueTag}`, receivedCount);
    }
  }

  for (const event of sources.feedback ?? []) addCount(event, 'feedback', 1);
  addRecognition(sources.recognition, 1);
  addRecognition(sources.deletedRecognition, -1);
  return [...documentsById.values()];
}

/** `startTime` is inclusive and `endTime` exclusive. Both are the start of a day in some time zone. */
export function sumSeries(
  documents: readonly OrganisationEvents[],
  series: EventSeries,
  { startTime, endTime }: { startTime: number; endTime: number },
): number {
  let total = 0;
  for (const { periodIndex, counts } of documents) {
    if (periodIndex < getPeriodIndex(startTime) || periodIndex > getPeriodIndex(endTime)) continue;
    for (const [bucketIndex, count] of Object.entries(counts[series] ?? {})) {
      const time = periodIndex * PERIOD_MS + Number(bucketIndex) * BUCKET_MS;
      if (time >= startTime && time < endTime) total += count;
    }
  }
  return total;
}
