import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { getOrganisationRevisionId, getTeamRevisionId } from '@/domain/analytics/revision';
import { COLLECTIONS, type CustomHandlers } from '@/domain/collections/collection-registry';
import { splitIntoBatches } from '@/domain/collections/split-into-batches';

import { defineJob } from '../jobs/define-job';
import { deleteDocuments, deleteMatchingDocuments, deleteMatchingPage } from '../platform/bulk-writes';
import { queryOrganisation } from '../platform/documents';
import { auth, firestore } from '../platform/firebase';
import { SECOND_PASS_DELAY_MS } from './erasure-jobs';

// The limit of auth.deleteUsers.
const AUTH_BATCH_SIZE = 1000;

async function listMemberIds(orgId: string): Promise<string[]> {
  return (await queryOrganisation('members', orgId).select().get()).docs.map(({ id }) => id);
}

async function deleteRevisions(orgId: string): Promise<void> {
  const ids = [getOrganisationRevisionId(orgId), ...(await listMemberIds(orgId)).map(getTeamRevisionId)];
  await deleteDocuments(ids.map((id) => firestore.collection('analyticsRevisions').doc(id)));
}

/** Keeps the hash of an address that another organisation has deleted too. */
async function releaseDeletedAddresses(orgId: string): Promise<void> {
  const addresses = await firestore
    .collection('deletedAddresses')
    .where('orgIds', 'array-contains', orgId)
    .get();
  for (const { ref } of addresses.docs) {
    await firestore.runTransaction(async (transaction) => {
      const orgIds: string[] = (await transaction.get(ref)).get('orgIds') ?? [];
      if (orgIds.every((id) => id === orgId)) transaction.delete(ref);
      else transaction.update(ref, { orgIds: FieldValue.arrayRemove(orgId) });
    });
  }
}

async function deleteMembers(orgId: string): Promise<void> {
  for (const memberIds of splitIntoBatches(await listMemberIds(orgId), AUTH_BATCH_SIZE)) {
    const { failureCount } = await auth.deleteUsers(memberIds);
    if (failureCount > 0) throw new Error(`Auth did not delete ${failureCount} users of ${orgId}`);
  }
  await deleteMatchingDocuments(queryOrganisation('members', orgId));
}

/** They run in this order, after every other collection, because some need the members' ids. */
const CUSTOM_HANDLERS: CustomHandlers<'onOrganisationDeletion', (orgId: string) => Promise<unknown>> = {
  analyticsRevisions: deleteRevisions,
  deletedAddresses: releaseDeletedAddresses,
  members: deleteMembers,
  organisations: (orgId) => firestore.collection('organisations').doc(orgId).delete(),
};

/**
 * Applies each collection's `onOrganisationDeletion` policy. The custom handlers wait for a second pass,
 * because the first pass raises triggers that read the organisation and write analytics revisions.
 */
export const eraseOrganisationJob = defineJob({
  kind: 'eraseOrganisation',
  input: z.object({ orgId: z.string() }),
  checkpoint: z.object({ isSecondPass: z.boolean(), emptiedCollections: z.array(z.string()) }),
  async runStep({ input: { orgId }, checkpoint, now }) {
    const isSecondPass = checkpoint?.isSecondPass ?? false;
    const emptiedCollections = [...(checkpoint?.emptiedCollections ?? [])];

    for (const { name, onOrganisationDeletion } of COLLECTIONS) {
      if (onOrganisationDeletion !== 'delete' || emptiedCollections.includes(name)) continue;
      const hasMore = await deleteMatchingPage(queryOrganisation(name, orgId));
      if (hasMore) return { checkpoint: { isSecondPass, emptiedCollections } };
      emptiedCollections.push(name);
    }
    if (!isSecondPass) {
      return {
        checkpoint: { isSecondPass: true, emptiedCollections: [] },
        notBefore: now + SECOND_PASS_DELAY_MS,
      };
    }

    for (const handler of Object.values(CUSTOM_HANDLERS)) await handler(orgId);
    return null;
  },
});
