import { MAX_OPEN_CYCLE_COUNT, MAX_QUESTION_COUNT } from '@/domain/cycles/cycle';
import {
  amendCycleContract,
  deleteCycleContract,
  launchCycleContract,
  saveCycleContract,
} from '@/domain/cycles/cycle-contracts';
import { DEFAULT_CYCLE_SETTINGS } from '@/domain/cycles/cycle-settings';
import {
  closeCycleContract,
  exportCycleContract,
  getCycleResultsContract,
} from '@/domain/results/results-contracts';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import {
  createAssignmentFixture,
  createCycleFixture,
  createReviewFixture,
  QUESTIONS,
} from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';
import { createUniqueId } from '@/tests/support/unique-values';

const DRAFT_FIELDS = {
  name: 'Spring',
  settings: DEFAULT_CYCLE_SETTINGS,
  startDate: '2027-03-01',
  dueDate: '2027-03-15',
  questions: QUESTIONS,
  participantIds: [],
};

let team: TeamFixture;
let orgId: string;
beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

const createDraft = (overrides = {}, participants = [team.report]) =>
  createCycleFixture(orgId, participants, { status: 'draft', ...overrides });
const saveCycle = ({ cycleId = createUniqueId(), ...overrides }) =>
  callFunction(team.admin, saveCycleContract, { cycleId, values: { ...DRAFT_FIELDS, ...overrides } });
const launchCycle = ({ id }: { id: string }) =>
  callFunction(team.admin, launchCycleContract, { cycleId: id });
const closeCycle = ({ id }: { id: string }) => callFunction(team.admin, closeCycleContract, { cycleId: id });
const listAssignments = ({ id }: { id: string }) => listDocuments('assignments', { cycleId: id });
const listAuditEvents = (action: string) => listDocuments('auditEvents', { orgId, action });

async function listRecipientIds(kind: string) {
  return (await listDocuments('notifications', { orgId, kind })).map(({ recipientId }) => recipientId).sort();
}

describe.each(
  [
    [saveCycleContract, { values: DRAFT_FIELDS }],
    [launchCycleContract, {}],
    [amendCycleContract, { amendment: { type: 'change_due_date', dueDate: '2099-01-01' } }],
    [closeCycleContract, {}],
    [getCycleResultsContract, {}],
    [exportCycleContract, { kind: 'results', cursor: null }],
  ].map(([contract, input]) => [contract.name, contract, input]),
)('%s', (_, contract, input) => {
  it('refuses a manager', async () => {
    await expectRefusal(callFunction(team.manager, contract, { ...input, cycleId: 'any' }), 'not_permitted');
  });

  it('refuses another organisation’s cycle', async () => {
    const { id } = await createCycleFixture(createUniqueId(), []);

    await expectRefusal(callFunction(team.admin, contract, { ...input, cycleId: id }), 'not_found');
  });

  it('refuses a cycleId that is a path', async () => {
    await expectRefusal(callFunction(team.admin, contract, { ...input, cycleId: 'a/b/c' }), 'invalid_input');
  });
});

describe('saveCycle', () => {
  it('keeps one draft when it is repeated', async () => {
    const cycleId = createUniqueId();
    await saveCycle({ cycleId });
    await saveCycle({ cycleId, name: 'Summer' });

    expect(await listDocuments('cycles', { orgId })).toMatchObject([{ name: 'Summer', status: 'draft' }]);
  });

  it.each([
    ['a due date before the start', { dueDate: '2027-02-28' }],
    ['a repeated question id', { questions: [QUESTIONS[0], QUESTIONS[0]] }],
    [
      'too many questions',
      {
        questions: Array.from({ length: MAX_QUESTION_COUNT + 1 }, (_, index) => ({
          ...QUESTIONS[0],
          id: `q${index}`,
        })),
      },
    ],
  ])('refuses %s', async (_, overrides) => {
    await expectRefusal(saveCycle(overrides), 'invalid_input');
  });

  it('freezes the questions once a launch has started', async () => {
    const { id } = await createDraft({
      launchProgress: { startedAt: Date.now(), createdCount: 0, totalCount: 2 },
    });

    await expectRefusal(saveCycle({ cycleId: id }), 'cycle_already_launched');
  });
});

describe('deleteCycle', () => {
  const deleteCycle = ({ id }: { id: string }, caller = team.admin) =>
    callFunction(caller, deleteCycleContract, { cycleId: id });

  it('deletes a draft, also when it is repeated', async () => {
    const cycle = await createDraft();
    await deleteCycle(cycle);
    await deleteCycle(cycle);

    expect(await readDocument(`cycles/${cycle.id}`)).toBeUndefined();
  });

  it('refuses an open cycle', async () => {
    await expectRefusal(deleteCycle(await createCycleFixture(orgId, [])), 'cycle_already_launched');
  });

  it('refuses a manager', async () => {
    await expectRefusal(deleteCycle(await createDraft(), team.manager), 'not_permitted');
  });

  it('leaves another organisation’s draft', async () => {
    const cycle = await createCycleFixture(createUniqueId(), [], { status: 'draft' });
    await deleteCycle(cycle);

    expect(await readDocument(`cycles/${cycle.id}`)).toBeDefined();
  });
});

describe('launchCycle', () => {
  it('refuses a cycle without questions', async () => {
    await expectRefusal(launchCycle(await createDraft({ questions: [] })), 'cycle_has_no_questions');
  });

  it('refuses a cycle whose only participant is in another organisation', async () => {
    const { report } = await createTeamFixture();

    await expectRefusal(launchCycle(await createDraft({}, [report])), 'cycle_has_no_participants');
  });

  it('refuses to exceed the limit of open cycles', async () => {
    await Promise.all(Array.from({ length: MAX_OPEN_CYCLE_COUNT }, () => createCycleFixture(orgId, [])));

    await expectRefusal(launchCycle(await createDraft()), 'too_many_open_cycles');
  });

  it('creates no manager assignment for a deactivated manager', async () => {
    await updateMemberFixture(team.manager, { status: 'deactivated' });
    const cycle = await createDraft();
    await launchCycle(cycle);

    expect(await listAssignments(cycle)).toMatchObject([{ kind: 'self' }]);
  });

  it('launches once on a double tap', async () => {
    const cycle = await createDraft({}, [team.report, team.manager]);
    await Promise.all([launchCycle(cycle), launchCycle(cycle)]);

    expect(await listAssignments(cycle)).toHaveLength(3);
    expect(await listRecipientIds('review_assigned')).toEqual([team.report.id, team.manager.id].sort());
    expect(await listAuditEvents('cycle_launched')).toHaveLength(1);
  });

  it('does not reopen a closed cycle', async () => {
    await expectRefusal(launchCycle(await createDraft({ status: 'closed' })), 'cycle_not_open');
  });
});

describe('closeCycle', () => {
  it('refuses a draft', async () => {
    await expectRefusal(closeCycle(await createDraft()), 'cycle_not_open');
  });

  it('releases results once, to the subjects who have some', async () => {
    const cycle = await createCycleFixture(orgId, [team.report, team.colleague]);
    await createReviewFixture(cycle, 'manager', team.manager, team.report);
    await createAssignmentFixture(cycle, 'self', team.colleague, team.colleague);
    await closeCycle(cycle);
    await closeCycle(cycle);

    await waitUntil(async () => (await readDocument(`cycles/${cycle.id}`))?.resultsStage === 'released');
    expect(await listRecipientIds('results_released')).toEqual([team.report.id]);
    expect(await listAuditEvents('cycle_closed')).toHaveLength(1);
  });
});
