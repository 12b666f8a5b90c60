import { FieldValue, GrpcStatus, type DocumentSnapshot, type Timestamp } from 'firebase-admin/firestore';

import { getOrganisationRevisionId, getTeamRevisionId } from '@/domain/analytics/revision';

import { firestore } from '../platform/firebase';

const CONCURRENT_WRITE_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

interface SourceChange {
  orgId: string;
  /** The managers whose teams the change affects. A member without a manager contributes null. */
  managerIds: readonly (string | null)[];
  /** The commit time of the change. A deleted document has none. */
  changedAt: Timestamp | undefined;
}

/**
 * Any write after the change makes listeners refetch figures that include the change. So a later or
 * concurrent write replaces this one, and a burst of events costs few writes and no retries.
 */
async function advanceRevision(snapshot: DocumentSnapshot, changedAt: Timestamp | undefined): Promise<void> {
  const { ref, updateTime } = snapshot;
  if (updateTime && changedAt && updateTime.toMillis() > changedAt.toMillis()) return;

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

export async function advanceRevisions({ orgId, managerIds, changedAt }: SourceChange): Promise<void> {
  const teamRevisionIds = managerIds.filter((managerId) => managerId !== null).map(getTeamRevisionId);
  const references = [...new Set([getOrganisationRevisionId(orgId), ...teamRevisionIds])].map((id) =>
    firestore.collection('analyticsRevisions').doc(id),
  );
  const snapshots = await firestore.getAll(...references);
  await Promise.all(snapshots.map((snapshot) => advanceRevision(snapshot, changedAt)));
}
