import type { CollectionDefinition } from '@/domain/collections/collection-definition';
import { COLLECTIONS, type CustomHandlers } from '@/domain/collections/collection-registry';
import type { Member } from '@/domain/members/member';
import type { MemberExport } from '@/domain/privacy/member-export';

import { findMembers } from '../members/member-reads';
import { queryOrganisation } from '../platform/documents';
import {
  collectCycles,
  collectOverallRatings,
  collectReleases,
  collectReviewAnswers,
  collectReviewPools,
} from './collect-review-records';
import { queryRecords, readRecords, type ExportRecord, type RecordSections } from './export-records';
import { queryByMemberId } from './query-by-member-id';

// Only admins may read the audit log.
async function collectAuditEvents({ id, orgId, role }: Member): Promise<RecordSections> {
  const events = queryOrganisation('auditEvents', orgId);
  const queries = [events.where('actorId', '==', id), events.where('targetId', '==', id)];
  return { auditEvents: role === 'admin' ? await queryRecords(queries) : [] };
}

const CUSTOM_HANDLERS: CustomHandlers<'memberExport', (member: Member) => Promise<RecordSections>> = {
  auditEvents: collectAuditEvents,
  cycles: collectCycles,
  overallRatings: collectOverallRatings,
  resultReleases: collectReleases,
  reviewAnswers: collectReviewAnswers,
  reviewPools: collectReviewPools,
};

function readSection(
  collection: CollectionDefinition,
  fields: readonly string[],
  member: Member,
): Promise<ExportRecord[]> {
  if (fields.includes('id')) return readRecords(collection.name, [member.id]);
  return queryRecords(fields.map((field) => queryByMemberId(collection, field, member)));
}

async function collectSections(
  collection: (typeof COLLECTIONS)[number],
  member: Member,
): Promise<RecordSections> {
  if (collection.memberExport === 'omit') return {};
  if (collection.memberExport === 'custom') return CUSTOM_HANDLERS[collection.name](member);

  const sections: RecordSections = {};
  for (const [name, fields] of Object.entries(collection.memberExport.sections)) {
    sections[name] = await readSection(collection, fields, member);
  }
  return sections;
}

function listMemberIds({ memberIdFields }: CollectionDefinition, sections: RecordSections): string[] {
  return Object.values(sections)
    .flat()
    .flatMap((record) => Object.keys(memberIdFields).flatMap((field) => record[field]))
    .filter((memberId) => typeof memberId === 'string');
}

/** Applies each collection's `memberExport` policy, and names the members that the records mention. */
export async function collectMemberRecords(
  member: Member,
): Promise<Pick<MemberExport, 'namesByMemberId' | 'records'>> {
  const results = await Promise.all(
    COLLECTIONS.map(async (collection) => ({
      collection,
      sections: await collectSections(collection, member),
    })),
  );
  const memberIds = results.flatMap(({ collection, sections }) => listMemberIds(collection, sections));
  // An audit event's targetId can be an id that a client chose, such as a goal's.
  const members = await findMembers(member.orgId, memberIds);

  return {
    namesByMemberId: Object.fromEntries(members.map(({ id, name }) => [id, name])),
    records: Object.fromEntries(results.flatMap(({ sections }) => Object.entries(sections))),
  };
}
