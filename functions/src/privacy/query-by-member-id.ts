import type { Query } from 'firebase-admin/firestore';

import type { CollectionDefinition } from '@/domain/collections/collection-definition';
import type { Member } from '@/domain/members/member';

import { queryOrganisation } from '../platform/documents';

/** Selects the documents whose `field`, a stored one of `memberIdFields`, holds the member's id. */
export function queryByMemberId(
  { name, memberIdFields }: CollectionDefinition,
  field: string,
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
): Query {
  const operator = memberIdFields[field] === 'list' ? 'array-contains' : '==';
  return queryOrganisation(name, orgId).where(field, operator, id);
}
