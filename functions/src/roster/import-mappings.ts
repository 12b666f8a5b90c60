import type { DocumentReference } from 'firebase-admin/firestore';

import {
  getImportMappingContract,
  savedMappingSchema,
  saveImportMappingContract,
} from '@/domain/roster/saved-mapping';

import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';

function getMappingReference(orgId: string): DocumentReference {
  return firestore.collection('importMappings').doc(orgId);
}

export const getImportMapping = defineMemberCallable(
  getImportMappingContract,
  { roles: ['admin'] },
  async (_, { orgId }) => {
    const snapshot = await getMappingReference(orgId).get();
    return snapshot.exists ? savedMappingSchema.parse(snapshot.data()) : null;
  },
);

export const saveImportMapping = defineMemberCallable(
  saveImportMappingContract,
  { roles: ['admin'] },
  async (mapping, caller) => {
    const { orgId } = caller;
    await runAdminTransaction(caller, async (transaction) => {
      transaction.set(getMappingReference(orgId), { ...mapping, orgId });
    });
    return null;
  },
);
