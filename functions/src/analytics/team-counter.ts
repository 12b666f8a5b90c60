import type { Query } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import { sumNumbers } from '@/domain/cycles/cycle-results';
import { isAvailableMember, memberSchema } from '@/domain/members/member';

import { listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { countDocuments, type ScopeCounter } from './scope-counter';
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
async function listReceipts(orgId: string, recipientIds: string[], range: TimeRange): Promise<Receipt[]> {
  const query = queryOrganisation('recognition', orgId).where(
    'recipientIds',
    'array-contains-any',
    recipientIds,
  );
  const snapshot = await filterByCreationTime(query, range)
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
  const receipts = (await Promise.all(idBatches.map((ids) => listReceipts(orgId, ids, fullRange)))).flat();

  async function countByReport(query: Query, memberField: string): Promise<number> {
    return sumNumbers(
      await Promise.all(idBatches.map((ids) => countDocuments(query.where(memberField, 'in', ids)))),
    );
  }

  function filterReceipts(range: TimeRange): Receipt[] {
    return receipts.filter(({ createdAt }) => isInTimeRange(createdAt, range));
  }

  return {
    async countEvents(range) {
      const feedback = filterByCreationTime(queryOrganisation('feedback', orgId), range);
      const [feedbackGiven, feedbackReceived, recognitionGiven] = await Promise.all([
        countByReport(feedback, 'fromId'),
        countByReport(feedback, 'toId'),
        countByReport(filterByCreationTime(queryOrganisation('recognition', orgId), range), 'fromId'),
      ]);
      return {
        feedback: { given: feedbackGiven, received: feedbackReceived },
        recognition: { given: recognitionGiven, received: filterReceipts(range).length },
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
        (record) => record.exists && record.get('lastActiveAt').toMillis() >= startTime,
      );
      return { recentlyActiveCount: recentRecords.length, activeMemberCount: references.length };
    },

    countAssignments: (assignments) => countByReport(assignments, 'subjectId'),

    summariseTeam(range) {
      const recognisedIds = new Set(filterReceipts(range).map(({ recipientId }) => recipientId));
      return {
        reportCount: reportIds.length,
        unrecognisedReportIds: reportIds.filter((id) => !recognisedIds.has(id)),
      };
    },
  };
}
