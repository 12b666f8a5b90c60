import { applyOrganisationChange } from '@/domain/organisations/apply-organisation-change';
import { organisationSchema } from '@/domain/organisations/organisation';
import { updateOrganisationContract } from '@/domain/organisations/organisation-settings';
import { parseDocument } from '@/domain/validation/parse-document';

import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';

export const updateOrganisation = defineMemberCallable(
  updateOrganisationContract,
  { roles: ['admin'] },
  (change, caller) =>
    runAdminTransaction(caller, async (transaction) => {
      const snapshot = await transaction.get(firestore.collection('organisations').doc(caller.orgId));
      const { valueTags } = parseDocument(snapshot, organisationSchema);
      transaction.update(snapshot.ref, applyOrganisationChange(valueTags, change));
      return null;
    }),
);
