import { collection, query, where, type Query, type QueryConstraint } from 'firebase/firestore';

import type { MemberContext } from '@/lib/session/member-context';

/** The rules accept a list query only when it filters on the caller's `orgId`. */
export function queryOrganisation(
  { firestore, orgId }: Pick<MemberContext, 'firestore' | 'orgId'>,
  collectionName: string,
  ...constraints: QueryConstraint[]
): Query {
  return query(collection(firestore, collectionName), where('orgId', '==', orgId), ...constraints);
}
