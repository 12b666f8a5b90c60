import { isCacheEntryAccessible } from '@/lib/live-queries/cache-keys';
import { MemberStorage } from '@/lib/storage/member-storage';
import { createMemoryStorage } from '@/tests/support/device/memory-storage';

import { createStoredSubjectProgress } from './stored-progress';

const SUBJECTS = ['ravi', 'chloe'].map((id) => ({
  id,
  isParticipant: true,
  assignments: [],
  pools: [],
  nomination: null,
}));

let storage: MemberStorage;

function createStoredTeam(subjectIds: string[]) {
  return createStoredSubjectProgress(storage, { cycleId: 'cycle', subjectIds, isAdmin: false });
}

beforeEach(async () => {
  storage = await MemberStorage.open(
    createMemoryStorage({ entries: new Map() }, new AbortController().signal),
    'manager',
  );
  await createStoredTeam(['ravi', 'chloe']).write(SUBJECTS);
});

it('reads one subject of a stored team', () => {
  expect(createStoredTeam(['chloe']).read()).toEqual([SUBJECTS[1]]);
});

it('reads nothing when one subject is missing', () => {
  expect(createStoredTeam(['ravi', 'ada']).read()).toBeUndefined();
});

it('loses access to only the entry of a report who moves', () => {
  const membersById = new Map([
    ['ravi', { managerId: 'manager' }],
    ['chloe', { managerId: 'other' }],
  ]);

  const accessibleNames = storage
    .listNames('cache')
    .filter((name) => isCacheEntryAccessible(name, { id: 'manager', role: 'manager' }, membersById));

  expect(accessibleNames).toEqual([expect.stringMatching(/ravi$/)]);
});
