import { createMemberFixture, type MemberFixture } from './member-fixture';
import { createOrganisationFixture } from './organisation-fixture';

/** Creates a member in a new organisation. */
export async function createMembershipFixture(
  overrides: Partial<MemberFixture> = {},
  organisationName = 'Acme Ops',
): Promise<MemberFixture> {
  const organisation = await createOrganisationFixture({ name: organisationName });
  return createMemberFixture({ orgId: organisation.id, ...overrides });
}
