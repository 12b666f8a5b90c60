import { organisationSchema, type Organisation } from '@/domain/organisations/organisation';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from '../platform/firebase';

export async function getOrganisation(orgId: string): Promise<Organisation> {
  return parseDocument(await firestore.collection('organisations').doc(orgId).get(), organisationSchema);
}
