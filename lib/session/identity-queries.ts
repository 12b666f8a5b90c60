import { doc } from 'firebase/firestore';

import { memberSchema, type Member } from '@/domain/members/member';
import { organisationSchema, type Organisation } from '@/domain/organisations/organisation';
import { createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import type { LiveQuery } from '@/lib/live-queries/live-query';

import type { MemberContext } from './member-context';

export function createCurrentMemberQuery({ firestore, memberId }: MemberContext): LiveQuery<Member> {
  return {
    cacheArea: 'identity',
    cacheKey: createMemberCacheKey('member'),
    schema: memberSchema,
    source: doc(firestore, 'members', memberId),
  };
}

export function createOrganisationQuery({ firestore, orgId }: MemberContext): LiveQuery<Organisation> {
  return {
    cacheArea: 'identity',
    cacheKey: createMemberCacheKey('organisation'),
    schema: organisationSchema,
    source: doc(firestore, 'organisations', orgId),
  };
}
