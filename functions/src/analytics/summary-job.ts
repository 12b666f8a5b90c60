import { Timestamp, type DocumentReference, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { getWindow, listTrendMonths } from '@/domain/analytics/analytics-window';
import { organisationSummarySchema, type OrganisationSummary } from '@/domain/analytics/organisation-summary';
import { getOrganisationRevisionId } from '@/domain/analytics/revision';
import { getCalendarDate } from '@/domain/dates/calendar-date';

import { defineJob } from '../jobs/define-job';
import { getOrganisation } from '../organisations/get-organisation';
import { findDocument, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { compareDepartments, listComparedMembers } from './compare-departments';
import { createOrganisationCounter } from './organisation-counter';
import { toTimeRange } from './time-range';

/** A computation reads a few documents per member, so this limits the read rate at every size. */
const REFRESH_INTERVAL_MS_PER_MEMBER = 100;

interface SummaryState {
  orgId: string;
  timeZone: string;
  today: string;
  cycle: QueryDocumentSnapshot | undefined;
  sourceVersion: string;
  stored: OrganisationSummary | null;
}

function getSummaryReference(orgId: string): DocumentReference {
  return firestore.collection('analyticsSummaries').doc(orgId);
}

/** Returns the open cycle that is due first, or else the closed cycle that was due last. */
async function findComparedCycle(orgId: string): Promise<QueryDocumentSnapshot | undefined> {
  const cycles = queryOrganisation('cycles', orgId).select('name', 'updatedAt').limit(1);
  const [openCycle] = (await cycles.where('status', '==', 'open').orderBy('dueDate').get()).docs;
  return openCycle ?? (await cycles.where('status', '==', 'closed').orderBy('dueDate', 'desc').get()).docs[0];
}

async function readSummaryState(orgId: string, now: number): Promise<SummaryState> {
  const [{ timeZone }, revision, cycle, stored] = await Promise.all([
    getOrganisation(orgId),
    firestore.collection('analyticsRevisions').doc(getOrganisationRevisionId(orgId)).get(),
    findComparedCycle(orgId),
    findDocument({ collection: 'analyticsSummaries', id: orgId, orgId }, organisationSummarySchema),
  ]);
  const today = getCalendarDate(now, timeZone);
  const sources = [revision.get('revision'), today, timeZone, cycle?.id, cycle?.get('updatedAt')];
  return { orgId, timeZone, today, cycle, sourceVersion: JSON.stringify(sources), stored };
}

async function writeSummary(state: SummaryState, now: number): Promise<void> {
  const { orgId, timeZone, today, cycle, sourceVersion, stored } = state;
  const members = await listComparedMembers(orgId);
  const counter = createOrganisationCounter(orgId);
  // A change of time zone can move the date back, which must not allow a further computation of coverage.
  const sameDaySummary = stored && stored.coverageDate >= today ? stored : null;

  const [departments, months] = await Promise.all([
    compareDepartments(members, {
      orgId,
      today,
      range: toTimeRange(getWindow(today), timeZone),
      cycle: cycle ? { id: cycle.id, orgId } : null,
      coverageSource: sameDaySummary?.departments ?? null,
    }),
    Promise.all(
      listTrendMonths(today).map(async (month) => ({
        ...month,
        counts: await counter.countEvents(toTimeRange(month, timeZone)),
      })),
    ),
  ]);
  await getSummaryReference(orgId).set({
    orgId,
    sourceVersion,
    computedAt: Timestamp.fromMillis(now),
    refreshableAt: Timestamp.fromMillis(now + members.length * REFRESH_INTERVAL_MS_PER_MEMBER),
    coverageDate: sameDaySummary?.coverageDate ?? today,
    cycleName: cycle?.get('name') ?? null,
    departments,
    months,
  });
}

export const summariseOrganisationJob = defineJob({
  kind: 'summariseOrganisation',
  input: z.object({ orgId: z.string() }),
  checkpoint: z.object({}),
  async runStep({ input: { orgId }, now }) {
    // The version is read before the figures, so a change during the computation leaves the summary outdated.
    const state = await readSummaryState(orgId, now);
    const { stored, sourceVersion } = state;
    if (stored?.sourceVersion === sourceVersion) return null;
    if (stored && stored.refreshableAt > now) return { checkpoint: {}, notBefore: stored.refreshableAt };

    await writeSummary(state, now);
    return null;
  },
});

/** Starts the job if the stored summary is outdated. */
export async function requestSummary(orgId: string, now: number): Promise<void> {
  const { stored, sourceVersion } = await readSummaryState(orgId, now);
  if (stored?.sourceVersion === sourceVersion) return;

  const batch = firestore.batch();
  summariseOrganisationJob.enqueue(batch, {
    key: orgId,
    orgId,
    input: { orgId },
    notBefore: stored?.refreshableAt,
  });
  await batch.commit();
}
