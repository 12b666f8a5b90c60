import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { createMemberFixture } from '@/tests/support/member-fixture';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';

const ROLES = ['admin', 'manager', 'report', 'colleague', 'otherAdmin', 'deactivatedAdmin'];
const READERS_BY_COLLECTION = {
  surveys: ['admin', 'manager', 'report', 'colleague'],
  surveyAudiences: ['admin'],
  surveyReceipts: ['report'],
  surveyResponses: [],
  surveyResults: ['admin'],
  surveyGroupResults: ['admin', 'manager'],
  surveyComments: ['admin'],
};

let people;
let fields;
beforeAll(async () => {
  const team = await createTeamFixture();
  const orgId = team.organisation.id;
  people = {
    ...team,
    otherAdmin: (await createTeamFixture()).admin,
    deactivatedAdmin: await createMemberFixture({ orgId, role: 'admin', status: 'deactivated' }),
  };
  fields = { orgId, surveyId: 'survey', memberId: team.report.id, managerId: team.manager.id };
  for (const name of Object.keys(READERS_BY_COLLECTION))
    await storeFixture(name, { id: 'survey', ...fields });
});

const getReference = (role, name) => doc(getFirestoreAs(people[role]), name, 'survey');

function listDocumentsAs(role, name, filters = {}) {
  const constraints = Object.entries({ orgId: fields.orgId, ...filters }).map(([field, value]) =>
    where(field, '==', value),
  );
  return getDocsFromServer(query(collection(getFirestoreAs(people[role]), name), ...constraints));
}

describe.each(Object.entries(READERS_BY_COLLECTION))('%s', (name, readers) => {
  it.each(ROLES)('applies the read rule to the %s', (role) =>
    (readers.includes(role) ? assertSucceeds : assertFails)(getDocFromServer(getReference(role, name))),
  );

  it.each(['admin', 'manager', 'report'])('refuses a write by the %s', (role) =>
    assertFails(setDoc(getReference(role, name), fields)),
  );
});

it('lets a member list their own receipts', () =>
  assertSucceeds(listDocumentsAs('report', 'surveyReceipts', { memberId: people.report.id })));

it.each(['admin', 'manager'])('keeps the %s from listing who has not answered', (role) =>
  assertFails(listDocumentsAs(role, 'surveyReceipts', { surveyId: 'survey', submissionId: null })),
);

it('keeps an admin from listing the responses', () =>
  assertFails(listDocumentsAs('admin', 'surveyResponses')));

it('lets a manager list their own team’s results', () =>
  assertSucceeds(listDocumentsAs('manager', 'surveyGroupResults', { managerId: people.manager.id })));

it.each(['surveyResults', 'surveyGroupResults', 'surveyComments'])(
  'lets only an admin list %s',
  async (name) => {
    await assertSucceeds(listDocumentsAs('admin', name));
    await assertFails(listDocumentsAs('manager', name));
  },
);
