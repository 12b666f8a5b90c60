import type { Query } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import { isAvailableMember, memberSchema } from '@/domain/members/member';

import { countSubjectCompletion } from '../cycles/cycle-completion';
import { listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import type { ScopeCounter } from './scope-counter';
import { filterByCreationTime, isInTimeRange, type TimeRange } from './time-range';

// Below the limit of 30 values for `in`, because Firestore also limits a query to 100 filters and sort
// orders in disjunctive normal form, and these queries have up to five per id.
const IDS_PER_QUERY = 20;

const reportSchema = z.pick(memberSchema, { id: true, status: true });

interface Receipt {
  recipientId: string;
  valueTag: string | null;
  createdAt: number;
}

/** No aggregation can count how many of a recognition's recipients are in a team, so the documents are read. */
async function listReceipts(recognitionQuery: Query, recipientIds: string[]): Promise<Receipt[]> {
  const snapshot = await recognitionQuery
    .where('recipientIds', 'array-contains-any', recipientIds)
    .select('recipientIds', 'valueTag', 'createdAt')
    .get();

  return snapshot.docs.flatMap((recognition) =>
    recipientIds
      .filter((recipientId) => recognition.get('recipientIds').includes(recipientId))
      .map((recipientId) => ({
        recipientId,
        valueTag: recognition.get('valueTag'),
        createdAt: recognition.get('createdAt').toMillis(),
      })),
  );
}

/** One projection over the whole range replaces an aggregation per week. It reads only `createdAt`. */
async function listCreationTimes(
  query: Query,
  memberField: string,
  idBatches: readonly string[][],
): Promise<number[]> {
  const snapshots = await Promise.all(
    idBatches.map((ids) => query.where(memberField, 'in', ids).select('createdAt').get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map((event) => event.get('createdAt').toMillis()));
}

/** `fullRange` must contain every range that is later passed to the counter. */
export async function createTeamCounter(
  orgId: string,
  managerId: string,
  fullRange: TimeRange,
): Promise<ScopeCounter> {
  const reportsQuery = queryOrganisation('members', orgId)
    .where('managerId', '==', managerId)
    .select('status');
  const reports = (await listDocuments(reportsQuery, reportSchema)).filter(isAvailableMember);
  const reportIds = reports.map(({ id }) => id);
  const idBatches = splitIntoBatches(reportIds, IDS_PER_QUERY);
  const feedback = filterByCreationTime(queryOrganisation('feedback', orgId), fullRange);
  const recognition = filterByCreationTime(queryOrganisation('recognition', orgId), fullRange);
  const [receiptBatches, feedbackGivenTimes, feedbackReceivedTimes, recognitionGivenTimes] =
    await Promise.all([
      Promise.all(idBatches.map((ids) => listReceipts(recognition, ids))),
      listCreationTimes(feedback, 'fromId', idBatches),
      listCreationTimes(feedback, 'toId', idBatches),
      listCreationTimes(recognition, 'fromId', idBatches),
    ]);
  const receipts = receiptBatches.flat();

  function filterReceipts(range: TimeRange): Receipt[] {
    return receipts.filter(({ createdAt }) => isInTimeRange(createdAt, range));
  }

  return {
    async countEvents(range) {
      const countTimes = (times: number[]): number =>
        times.filter((time) => isInTimeRange(time, range)).length;
      return {
        feedback: { given: countTimes(feedbackGivenTimes), received: countTimes(feedbackReceivedTimes) },
        recognition: { given: countTimes(recognitionGivenTimes), received: filterReceipts(range).length },
      };
    },

    async countTaggedRecognition(valueTag, range) {
      return filterReceipts(range).filter((receipt) => receipt.valueTag === valueTag).length;
    },

    async countActiveMembers({ startTime }) {
      const references = reports
        .filter(({ status }) => status === 'active')
        .map(({ id }) => firestore.collection('memberActivity').doc(id));
      const records = references.length > 0 ? await firestore.getAll(...references) : [];
      const recentRecords = records.filter(
        (record) => (record.get('lastActiveAt')?.toMillis() ?? 0) >= startTime,
      );
      return { recentlyActiveCount: recentRecords.length, activeMemberCount: references.length };
    },

    countCompletion: (cycle) => countSubjectCompletion(cycle, reportIds),

    summariseTeam(range) {
      const recognisedIds = new Set(filterReceipts(range).map(({ recipientId }) => recipientId));
      return {
        reportCount: reportIds.length,
        unrecognisedReportIds: reportIds.filter((id) => !recognisedIds.has(id)),
      };
    },
  };
}
