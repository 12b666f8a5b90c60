import type { Organisation } from '@/domain/organisations/organisation';

import { createMemberFixture, type MemberFixture } from './member-fixture';
import { createOrganisationFixture } from './organisation-fixture';

export interface TeamFixture {
  organisation: Organisation;
  admin: MemberFixture;
  manager: MemberFixture;
  /** Reports to `manager`. The other three have no manager. */
  report: MemberFixture;
  colleague: MemberFixture;
}

/** Creates a new organisation with four active members. */
export async function createTeamFixture(): Promise<TeamFixture> {
  const organisation = await createOrganisationFixture();
  const orgId = organisation.id;
  const [admin, manager, colleague] = await Promise.all([
    createMemberFixture({ orgId, name: 'Ada Okafor', role: 'admin' }),
    createMemberFixture({ orgId, name: 'Maya Lindqvist', role: 'manager' }),
    createMemberFixture({ orgId, name: 'Chloe Dubois' }),
  ]);
  const report = await createMemberFixture({ orgId, name: 'Ravi Patel', managerId: manager.id });
  return { organisation, admin, manager, report, colleague };
}
