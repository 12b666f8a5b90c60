import * as z from 'zod/mini';

import type { DateRange } from '@/domain/analytics/analytics';
import type { EventField } from '@/domain/analytics/member-events';
import { isAvailableMember, memberSchema } from '@/domain/members/member';

import { countSubjectCompletion } from '../cycles/cycle-completion';
import { listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { listEntriesInRange, listRecognisedIds, readMemberEvents } from './member-events';
import type { ScopeCounter } from './scope-counter';
import { toTimeRange, type TimeRange } from './time-range';

const reportSchema = z.pick(memberSchema, { id: true, status: true });

interface TeamScope {
  orgId: string;
  managerId: string;
  timeZone: string;
  /** The months of the trend. Together they contain every range that is later passed to the counter. */
  months: readonly DateRange[];
}

/** Reads the reports' `memberEvents` and no event, so its reads depend only on the team's size. */
export async function createTeamCounter({
  orgId,
  managerId,
  timeZone,
  months,
}: TeamScope): Promise<ScopeCounter> {
  const reportsQuery = queryOrganisation('members', orgId)
    .where('managerId', '==', managerId)
    .select('status');
  const reports = (await listDocuments(reportsQuery, reportSchema)).filter(isAvailableMember);
  const reportIds = reports.map(({ id }) => id);
  const monthRanges = months.map((month) => ({ month, ...toTimeRange(month, timeZone) }));
  const documents = await readMemberEvents(reportIds, {
    startTime: Math.min(...monthRanges.map(({ startTime }) => startTime)),
    endTime: Math.max(...monthRanges.map(({ endTime }) => endTime)),
  });

  function countEntries(field: EventField, range: TimeRange): number {
    return listEntriesInRange(documents, field, range).length;
  }

  function countRecognition(range: TimeRange): { given: number; received: number } {
    return {
      given: countEntries('recognitionGiven', range),
      received: countEntries('recognitionReceived', range),
    };
  }

  return {
    async countEvents(range) {
      return {
        feedback: {
          given: countEntries('feedbackGiven', range),
          received: countEntries('feedbackReceived', range),
        },
        recognition: countRecognition(range),
      };
    },

    async countTaggedRecognition(valueTag, range) {
      const receipts = listEntriesInRange(documents, 'recognitionReceived', range);
      return receipts.filter((receipt) => receipt.valueTag === valueTag).length;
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
      const recognisedIds = new Set(listRecognisedIds(documents, range));
      return {
        reportCount: reportIds.length,
        unrecognisedReportIds: reportIds.filter((id) => !recognisedIds.has(id)),
        months: monthRanges.map(({ month, ...monthRange }) => ({
          ...month,
          counts: { recognition: countRecognition(monthRange) },
        })),
      };
    },
  };
}
