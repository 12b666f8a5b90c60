import type { Member } from '@/domain/members/member';

import { createMemberFixture } from './member-fixture';
import { createOrganisationFixture } from './organisation-fixture';

/** The callers who may read nothing in `orgId`, as rows for `it.each`. */
export const UNAUTHORISED_CALLERS: [string, (orgId: string) => Promise<Member | null>][] = [
  ['a signed-out caller', async () => null],
  ['a deactivated member', (orgId) => createMemberFixture({ orgId, role: 'admin', status: 'deactivated' })],
  [
    'an admin of another organisation',
    async () => createMemberFixture({ orgId: (await createOrganisationFixture()).id, role: 'admin' }),
  ],
];
