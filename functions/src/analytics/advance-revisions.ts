import { FieldValue, GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';

import { getOrganisationRevisionId, getTeamRevisionId } from '@/domain/analytics/revision';

import { firestore } from '../platform/firebase';

const CONCURRENT_WRITE_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

/**
 * Any write after the change makes listeners refetch figures that include the change. So a concurrent write
 * replaces this one, and a burst of events does not queue on one document.
 */
async function advanceRevision({ ref, updateTime }: DocumentSnapshot): Promise<void> {
  const write = updateTime
    ? ref.update({ revision: FieldValue.increment(1) }, { lastUpdateTime: updateTime })
    : ref.create({ revision: 1 });
  await write.catch((error: { code: GrpcStatus }) => {
    if (!CONCURRENT_WRITE_CODES.includes(error.code)) throw error;
  });
}

export async function readManagerIds(memberIds: readonly string[]): Promise<(string | null)[]> {
  const references = memberIds.map((memberId) => firestore.collection('members').doc(memberId));
  const members = await firestore.getAll(...references, { fieldMask: ['managerId'] });
  return members.map((member) => member.get('managerId') ?? null);
}

/** Call it once a change is committed. `managerIds` names the affected teams, with null for no manager. */
export async function advanceRevisions(orgId: string, managerIds: readonly (string | null)[]): Promise<void> {
  const teamRevisionIds = managerIds.filter((managerId) => managerId !== null).map(getTeamRevisionId);
  const references = [...new Set([getOrganisationRevisionId(orgId), ...teamRevisionIds])].map((id) =>
    firestore.collection('analyticsRevisions').doc(id),
  );
  await Promise.all((await firestore.getAll(...references)).map(advanceRevision));
}
