import type { CallableContract } from '@/domain/callables/callable-contract';
import {
  inviteMemberContract,
  resendInvitationContract,
  revokeInvitationContract,
  sendInvitationsContract,
} from '@/domain/members/invitations';
import {
  deactivateMemberContract,
  reactivateMemberContract,
  updateMemberContract,
} from '@/domain/members/member-contracts';
import { findDeletedAddressesContract, importMembersContract } from '@/domain/roster/roster';
import { getImportMappingContract, saveImportMappingContract } from '@/domain/roster/saved-mapping';
import { callFunction, expectRefusal, expectUnauthenticated } from '@/tests/support/call-function';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

const SINGLE_MEMBER_CONTRACTS: CallableContract[] = [
  updateMemberContract,
  deactivateMemberContract,
  reactivateMemberContract,
  revokeInvitationContract,
];
const ADMIN_CONTRACTS = [
  ...SINGLE_MEMBER_CONTRACTS,
  inviteMemberContract,
  resendInvitationContract,
  sendInvitationsContract,
  importMembersContract,
  findDeletedAddressesContract,
  getImportMappingContract,
  saveImportMappingContract,
];

let team: TeamFixture;

beforeAll(async () => {
  team = await createTeamFixture();
});

describe.each(ADMIN_CONTRACTS)('$name', (contract: CallableContract) => {
  it('refuses a signed-out caller', async () => {
    await expectUnauthenticated(callFunction(null, contract, {}));
  });

  it('refuses a manager', async () => {
    await expectRefusal(callFunction(team.manager, contract, {}), 'not_permitted');
  });

  it('refuses invalid input', async () => {
    await expectRefusal(
      callFunction(team.admin, contract, { memberId: 'members/x', email: 'x' }),
      'invalid_input',
    );
  });
});

it.each(SINGLE_MEMBER_CONTRACTS)('$name refuses a member of another organisation', async (contract) => {
  const otherOrganisationMember = await createMemberFixture({ orgId: createUniqueId(), status: 'invited' });
  const input = { memberId: otherOrganisationMember.id, edit: { role: 'admin' }, successorId: null };

  await expectRefusal(callFunction(team.admin, contract, input), 'not_found');
});
