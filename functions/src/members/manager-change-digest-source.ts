import { toDirectoryMember } from '@/domain/directory/directory-member';
import { listManagerChanges } from '@/domain/members/manager-changes';
import { memberSchema, type Member } from '@/domain/members/member';
import { formatCount } from '@/domain/text/format-count';

import type { DigestSource } from '../notifications/digest-source';
import { listDocuments, queryOrganisation } from '../platform/documents';
import { findMembers } from './member-reads';
import { queryActiveAdmins } from './require-another-admin';

/** Returns the members whom an admin other than `admin` has asked to manage. */
async function listRequestedMembers({ id, orgId }: Member): Promise<Member[]> {
  const admins = await queryActiveAdmins(orgId).select().get();
  const queries = admins.docs
    .filter((otherAdmin) => otherAdmin.id !== id)
    .map((otherAdmin) => queryOrganisation('members', orgId).where('pendingManagerId', '==', otherAdmin.id));
  return (await Promise.all(queries.map((query) => listDocuments(query, memberSchema)))).flat();
}

export const managerChangeDigestSource: DigestSource = {
  notificationKinds: ['manager_change_requested', 'manager_approval_requested'],
  async listWaitingItems(recipient) {
    const members = recipient.role === 'admin' ? await listRequestedMembers(recipient) : [recipient];
    const managerIds = members.flatMap(({ pendingManagerId }) => pendingManagerId ?? []);
    const managers = await findMembers(recipient.orgId, managerIds);
    const membersById = new Map(
      [...members, ...managers].map((member) => [member.id, toDirectoryMember(member)]),
    );
    const changes = listManagerChanges(membersById, recipient).filter(
      ({ manager }) => manager.id !== recipient.id,
    );
    if (changes.length === 0) return [];

    const title = `${formatCount(changes.length, 'manager change')} to confirm`;
    return [{ title, detail: 'Confirm or decline in the app.', path: '/manager-changes' }];
  },
};
