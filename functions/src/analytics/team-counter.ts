import * as z from 'zod/mini';

import type { DateRange } from '@/domain/analytics/analytics';
import type { EventField } from '@/domain/analytics/member-events';
import { isAvailableMember, memberSchema } from '@/domain/members/member';

import { countSubjectCompletion } from '../cycles/cycle-completion';
import { listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { listEntriesInRange, listRecognisedIds, readMemberEvents } from './member-events';
import type { ScopeCounter } from './scope-counter';
import { toEnclosingTimeRange, toTimeRange, type TimeRange } from './time-range';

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
  const documents = await readMemberEvents(reportIds, toEnclosingTimeRange(months, timeZone));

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
    countEvents(range) {
      return {
        feedback: {
          given: countEntries('feedbackGiven', range),
          received: countEntries('feedbackReceived', range),
        },
        recognition: countRecognition(range),
      };
    },

    countTaggedRecognition(valueTag, range) {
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

    async summariseScope(range) {
      const recognisedIds = new Set(listRecognisedIds(documents, range));
      const team = {
        reportCount: reportIds.length,
        unrecognisedReportIds: reportIds.filter((id) => !recognisedIds.has(id)),
        months: months.map((month) => ({
          ...month,
          counts: { recognition: countRecognition(toTimeRange(month, timeZone)) },
        })),
      };
      return { team, organisation: null };
    },
  };
}
