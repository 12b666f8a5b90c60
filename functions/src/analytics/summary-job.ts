import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { isCoverageDue } from '@/domain/analytics/meeting-coverage';
import { organisationSummarySchema, type OrganisationSummary } from '@/domain/analytics/organisation-summary';
import { getCalendarDate } from '@/domain/dates/calendar-date';

import { countCycleCompletion, readRemovedIds } from '../cycles/cycle-completion';
import { queryCycleDocuments, type CycleAddress } from '../cycles/cycle-documents';
import { defineJob } from '../jobs/define-job';
import { getOrganisation } from '../organisations/get-organisation';
import { findDocument, queryOrganisation, streamDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { advanceRevisions } from './advance-revisions';
import { computeDepartmentCoverage } from './department-coverage';
import { listLaunchedCycles, type LaunchedCycle } from './launched-cycles';
import { addMissingStatistics } from './member-statistics';

/** A computation reads a few documents per member, and each approval of peers asks for one. */
const REFRESH_INTERVAL_MS_PER_MEMBER = 100;

interface SummaryState {
  orgId: string;
  today: string;
  cycles: readonly LaunchedCycle[];
  summary: OrganisationSummary | null;
}

export function getSummaryReference(orgId: string): DocumentReference {
  return firestore.collection('analyticsSummaries').doc(orgId);
}

export function findSummary(orgId: string): Promise<OrganisationSummary | null> {
  return findDocument({ collection: 'analyticsSummaries', id: orgId, orgId }, organisationSummarySchema);
}

/** Returns the open cycle that is due first, or else the closed cycle that was due last. */
function findComparedCycle(cycles: readonly LaunchedCycle[]): LaunchedCycle | undefined {
  return cycles.filter(({ status }) => status === 'open').at(-1) ?? cycles[0];
}

/** Leaves out a cycle whose close is still counting its pooled reviews. */
function listClosedIds(cycles: readonly LaunchedCycle[]): string[] {
  return cycles
    .filter(({ status, resultsStage }) => status === 'closed' && resultsStage !== 'preparing')
    .map(({ id }) => id);
}

function getSourceVersion(cycles: readonly LaunchedCycle[]): string {
  const cycle = findComparedCycle(cycles);
  return JSON.stringify([cycle?.id, cycle?.updatedAt, listClosedIds(cycles).length]);
}

function isSummaryCurrent({ summary, cycles, today }: SummaryState): boolean {
  return summary?.sourceVersion === getSourceVersion(cycles) && !isCoverageDue(summary, today);
}

/** Pooled reviews are in another collection, and so in no department's figure. */
async function countReviewsBySubject(
  cycle: CycleAddress,
): Promise<OrganisationSummary['reviewCountsBySubjectId']> {
  const countsBySubjectId = new Map<string, [number, number]>();
  const assignments = queryCycleDocuments('assignments', cycle).select('subjectId', 'status');
  for await (const assignment of streamDocuments(assignments)) {
    const { subjectId, status } = assignment.data();
    const [submittedCount, totalCount] = countsBySubjectId.get(subjectId) ?? [0, 0];
    countsBySubjectId.set(subjectId, [submittedCount + Number(status === 'submitted'), totalCount + 1]);
  }
  for (const id of await readRemovedIds(cycle)) countsBySubjectId.delete(id);
  return Object.fromEntries(countsBySubjectId);
}

/** A closed cycle's completion never changes, so each is counted once. */
async function countClosedCompletions({
  orgId,
  cycles,
  summary,
}: SummaryState): Promise<OrganisationSummary['closedCompletionByCycleId']> {
  const entries = listClosedIds(cycles).map(async (id) => [
    id,
    summary?.closedCompletionByCycleId[id] ?? (await countCycleCompletion({ id, orgId })),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function writeSummary(state: SummaryState, now: number): Promise<void> {
  const { orgId, today, cycles, summary } = state;
  const cycle = findComparedCycle(cycles);
  const membersQuery = queryOrganisation('members', orgId).select(
    'status',
    'role',
    'managerId',
    'department',
  );
  const members = (await membersQuery.get()).docs;
  await addMissingStatistics(orgId, members, now);

  const coverageFields =
    summary && !isCoverageDue(summary, today)
      ? { coverageDate: summary.coverageDate, coverage: summary.coverage }
      : { coverageDate: today, coverage: await computeDepartmentCoverage(orgId, members, today) };
  await getSummaryReference(orgId).set({
    orgId,
    sourceVersion: getSourceVersion(cycles),
    refreshableAt: Timestamp.fromMillis(now + members.length * REFRESH_INTERVAL_MS_PER_MEMBER),
    cycle: cycle ? { id: cycle.id, name: cycle.name } : null,
    reviewCountsBySubjectId: cycle ? await countReviewsBySubject({ id: cycle.id, orgId }) : {},
    closedCompletionByCycleId: await countClosedCompletions(state),
    ...coverageFields,
  });
  await advanceRevisions(orgId, []);
}

/** Runs after a launch, an amendment or a close, and when 1:1 coverage is due. No event causes it. */
export const summariseOrganisationJob = defineJob({
  kind: 'summariseOrganisation',
  input: z.object({ orgId: z.string() }),
  checkpoint: z.object({}),
  async runStep({ input: { orgId }, now }) {
    // The cycles are read before their assignments, so a change in between leaves the summary outdated.
    const [{ timeZone }, cycles, summary] = await Promise.all([
      getOrganisation(orgId),
      listLaunchedCycles(orgId),
      findSummary(orgId),
    ]);
    const state = { orgId, today: getCalendarDate(now, timeZone), cycles, summary };
    if (isSummaryCurrent(state)) return null;
    if (summary && summary.refreshableAt > now) return { checkpoint: {}, notBefore: summary.refreshableAt };

    await writeSummary(state, now);
    return null;
  },
});

/** Starts the job if the stored summary is outdated. */
export async function requestSummary(state: SummaryState): Promise<void> {
  if (isSummaryCurrent(state)) return;

  const { orgId, summary } = state;
  const batch = firestore.batch();
  summariseOrganisationJob.enqueue(batch, {
    key: orgId,
    orgId,
    input: { orgId },
    notBefore: summary?.refreshableAt,
  });
  await batch.commit();
}
