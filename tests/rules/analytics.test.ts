import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { millisecondsInMinute } from 'date-fns/constants';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { ACTIVITY_INTERVAL_MS } from '@/domain/analytics/member-activity';
import { getMemberEventsId } from '@/domain/analytics/member-events';
import { getOrganisationRevisionId, getTeamRevisionId } from '@/domain/analytics/revision';
import type { Member } from '@/domain/members/member';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { UNAUTHORISED_CALLERS } from '@/tests/support/unauthorised-callers';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;
let orgId: string;

beforeAll(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

describe('analyticsRevisions', () => {
  function getRevisionAs(caller: Member | null, revisionId: string) {
    return getDocFromServer(doc(getFirestoreAs(caller), 'analyticsRevisions', revisionId));
  }

  it('lets a manager read their team’s revision', async () => {
    await assertSucceeds(getRevisionAs(team.manager, getTeamRevisionId(team.manager.id)));
  });

  it('lets an admin read the organisation’s revision', async () => {
    await assertSucceeds(getRevisionAs(team.admin, getOrganisationRevisionId(orgId)));
  });

  it('hides the organisation’s revision from a manager', async () => {
    await assertFails(getRevisionAs(team.manager, getOrganisationRevisionId(orgId)));
  });

  it('hides another manager’s team revision from an admin', async () => {
    await assertFails(getRevisionAs(team.admin, getTeamRevisionId(team.manager.id)));
  });

  it('denies an employee a team revision', async () => {
    await assertFails(getRevisionAs(team.report, getTeamRevisionId(team.report.id)));
  });

  it.each(UNAUTHORISED_CALLERS)(
    'hides the organisation’s revision from %s',
    async (_, createUnauthorisedCaller) => {
      await assertFails(
        getRevisionAs(await createUnauthorisedCaller(orgId), getOrganisationRevisionId(orgId)),
      );
    },
  );

  it('denies a list query', async () => {
    await assertFails(getDocsFromServer(collection(getFirestoreAs(team.admin), 'analyticsRevisions')));
  });

  it('denies a write', async () => {
    const reference = doc(getFirestoreAs(team.admin), 'analyticsRevisions', getOrganisationRevisionId(orgId));

    await assertFails(setDoc(reference, { revision: 1 }));
  });
});

it.each(['analyticsSummaries', 'memberStatistics', 'organisationEvents', 'reviewTallies'])(
  'hides %s from an admin',
  async (collectionName) => {
    await storeFixture(collectionName, { id: orgId, orgId });

    await assertFails(getDocFromServer(doc(getFirestoreAs(team.admin), collectionName, orgId)));
  },
);

describe.each(['report', 'manager', 'admin'] as const)('a report’s memberEvents, for the %s', (role) => {
  const getEvents = () => collection(getFirestoreAs(team[role]), 'memberEvents');
  const getId = () => getMemberEventsId(team.report.id, 2027);

  beforeAll(() => storeFixture('memberEvents', { id: getId(), orgId, memberId: team.report.id }));

  it('denies a read', async () => {
    await assertFails(getDocFromServer(doc(getEvents(), getId())));
  });

  it('denies a list query', async () => {
    const filters = [where('orgId', '==', orgId), where('memberId', '==', team.report.id)];

    await assertFails(getDocsFromServer(query(getEvents(), ...filters)));
  });

  it('denies a write', async () => {
    await assertFails(setDoc(doc(getEvents(), getId()), { orgId, memberId: team.report.id }));
  });
});

describe('memberActivity', () => {
  function writeActivityAs(caller: Member | null, memberId: string, overrides = {}) {
    const reference = doc(getFirestoreAs(caller), 'memberActivity', memberId);
    return setDoc(reference, { orgId, lastActiveAt: serverTimestamp(), ...overrides });
  }

  async function createMemberWithActivity(ageMs: number) {
    const member = await createMemberFixture({ orgId });
    await storeFixture('memberActivity', { id: member.id, orgId, lastActiveAt: Date.now() - ageMs });
    return member;
  }

  it('lets a member create their own record', async () => {
    await assertSucceeds(writeActivityAs(team.colleague, team.colleague.id));
  });

  it('allows an update after ACTIVITY_INTERVAL_MS', async () => {
    const member = await createMemberWithActivity(ACTIVITY_INTERVAL_MS + millisecondsInMinute);

    await assertSucceeds(writeActivityAs(member, member.id));
  });

  it('denies an update within ACTIVITY_INTERVAL_MS', async () => {
    const member = await createMemberWithActivity(ACTIVITY_INTERVAL_MS - millisecondsInMinute);

    await assertFails(writeActivityAs(member, member.id));
  });

  it('denies a write to another member’s record', async () => {
    await assertFails(writeActivityAs(team.admin, team.report.id));
  });

  it.each([
    ['a client timestamp', { lastActiveAt: new Date('2099-01-01') }],
    ['an extra field', { screen: 'home' }],
  ])('denies %s', async (_, overrides) => {
    await assertFails(writeActivityAs(team.report, team.report.id, overrides));
  });

  it.each(UNAUTHORISED_CALLERS)(
    'denies a record in the organisation from %s',
    async (_, createUnauthorisedCaller) => {
      const unauthorisedCaller = await createUnauthorisedCaller(orgId);

      await assertFails(writeActivityAs(unauthorisedCaller, unauthorisedCaller?.id ?? team.report.id));
    },
  );

  it('denies a deletion, which would bypass the interval', async () => {
    const member = await createMemberWithActivity(0);

    await assertFails(deleteDoc(doc(getFirestoreAs(member), 'memberActivity', member.id)));
  });

  it('hides a record from an admin', async () => {
    const member = await createMemberWithActivity(0);

    await assertFails(getDocFromServer(doc(getFirestoreAs(team.admin), 'memberActivity', member.id)));
  });

  it('denies a list query', async () => {
    const activity = collection(getFirestoreAs(team.admin), 'memberActivity');

    await assertFails(getDocsFromServer(query(activity, where('orgId', '==', orgId))));
  });
});
