import type { Member } from '@/domain/members/member';

import { deleteMatchingDocuments } from '../platform/bulk-writes';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';

const OWNER_FIELD_BY_COLLECTION = {
  devices: 'memberId',
  notifications: 'recipientId',
  photos: 'memberId',
  privateNotes: 'authorId',
  pushTickets: 'memberId',
};
const COLLECTIONS_KEYED_BY_MEMBER_ID = ['memberActivity', 'notificationPreferences'];
// signInRateLimits is left to expire: otherwise inviting and revoking an address would reset its limit.
const COLLECTIONS_WITH_ADDRESS_HASH = ['signInRequests', 'signInTokens'];

/** Deletes the documents that belong to the member alone. */
export async function removePersonalDocuments(
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
  addressHash: string | null,
): Promise<void> {
  const ownedQueries = Object.entries(OWNER_FIELD_BY_COLLECTION).map(([collection, ownerField]) =>
    queryOrganisation(collection, orgId).where(ownerField, '==', id),
  );
  const signInQueries = COLLECTIONS_WITH_ADDRESS_HASH.flatMap((collection) =>
    addressHash === null ? [] : firestore.collection(collection).where('addressHash', '==', addressHash),
  );

  await Promise.all([
    ...[...ownedQueries, ...signInQueries].map((query) => deleteMatchingDocuments(query)),
    ...COLLECTIONS_KEYED_BY_MEMBER_ID.map((collection) => firestore.collection(collection).doc(id).delete()),
  ]);
}
