import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';

import {
  getOrganisationEventsId,
  getPeriodIndex,
  organisationEventsSchema,
  type OrganisationEvents,
} from '@/domain/analytics/organisation-events';
import { parseDocument } from '@/domain/validation/parse-document';

import type { AtomicWriter } from '../jobs/define-job';
import { firestore } from '../platform/firebase';
import type { TimeRange } from './time-range';

function getPeriodReference(id: string): DocumentReference {
  return firestore.collection('organisationEvents').doc(id);
}

function toIncrements(buckets: Record<string, number>): Record<string, FieldValue> {
  return Object.fromEntries(
    Object.entries(buckets).map(([index, count]) => [index, FieldValue.increment(count)]),
  );
}

/** Adds `documents` to the stored counts. It is not idempotent: see `selectUncountedEvents`. */
export function addOrganisationEvents(writer: AtomicWriter, documents: readonly OrganisationEvents[]): void {
  for (const { id, counts, ...fields } of documents) {
    const increments = Object.entries(counts).map(([series, buckets]) => [series, toIncrements(buckets)]);
    writer.set(
      getPeriodReference(id),
      { ...fields, counts: Object.fromEntries(increments) },
      { merge: true },
    );
  }
}

/** Reads one document for each period that `range` overlaps. */
export async function readOrganisationEvents(
  orgId: string,
  { startTime, endTime }: TimeRange,
): Promise<OrganisationEvents[]> {
  const references: DocumentReference[] = [];
  for (let index = getPeriodIndex(startTime); index <= getPeriodIndex(endTime - 1); index++) {
    references.push(getPeriodReference(getOrganisationEventsId(orgId, index)));
  }
  const snapshots = await firestore.getAll(...references);
  return snapshots
    .filter(({ exists }) => exists)
    .map((item) => parseDocument(item, organisationEventsSchema));
}
