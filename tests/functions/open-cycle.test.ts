import type { Cycle } from '@/domain/cycles/cycle';
import { amendCycleContract, type Amendment } from '@/domain/cycles/cycle-contracts';
import { closeCycleContract } from '@/domain/results/results-contracts';
import { MAX_ANSWER_LENGTH, submitReviewContract } from '@/domain/reviews/answers';
import type { Assignment } from '@/domain/reviews/assignment';
import { reconcileSubjects } from '@/functions/src/cycles/reconcile-subjects';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { readCommitTime } from '@/tests/support/commit-time';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import {
  createAssignmentFixture,
  createCycleFixture,
  createReviewFixture,
  VALID_ANSWERS,
} from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let cycle: Cycle;
let assignment: Assignment;
beforeEach(async () => {
  team = await createTeamFixture();
  cycle = await createCycleFixture(team.organisation.id, [team.report]);
  assignment = await createAssignmentFixture(cycle, 'manager', team.manager, team.report, {
    status: 'draft',
  });
});

const submitReview = (answers = {}, caller = team.manager) =>
  callFunction(caller, submitReviewContract, {
    assignmentId: assignment.id,
    answers: { ...VALID_ANSWERS, ...answers },
  });
const amendCycle = (amendment: Amendment) =>
  callFunction(team.admin, amendCycleContract, { cycleId: cycle.id, amendment });
const closeCycle = () => callFunction(team.admin, closeCycleContract, { cycleId: cycle.id });
const readAssignment = () => readDocument(`assignments/${assignment.id}`);
const readAnswers = () => readDocument(`reviewAnswers/${assignment.id}`);
const listAssignments = (fields = {}) => listDocuments('assignments', { cycleId: cycle.id, ...fields });
const listNotifications = ({ id }: { id: string }) =>
  listDocuments('notifications', { recipientId: id, kind: 'review_assigned' });

describe('submitReview', () => {
  it('locks the assignment', async () => {
    await submitReview();

    expect(await readAssignment()).toMatchObject({ status: 'submitted' });
  });

  it('stores the answers', async () => {
    await submitReview();

    expect(await readAnswers()).toMatchObject({ answers: VALID_ANSWERS, subjectId: team.report.id });
  });

  it.each([0, 6, 2.5, '3', null])('refuses the rating %p', async (qImpact) => {
    await expectRefusal(submitReview({ qImpact }), 'invalid_input');
  });

  it('refuses text over the limit', async () => {
    await expectRefusal(submitReview({ qNotes: 'a'.repeat(MAX_ANSWER_LENGTH + 1) }), 'invalid_input');
  });

  it('accepts a double submit of the same answers', async () => {
    expect(await Promise.all([submitReview(), submitReview()])).toEqual([null, null]);
  });

  it('refuses a second submit with other answers', async () => {
    await submitReview();

    await expectRefusal(submitReview({ qImpact: 1 }), 'review_already_submitted');
  });

  it('refuses an admin who is not the reviewer', async () => {
    await expectRefusal(submitReview({}, team.admin), 'review_not_assigned');
  });

  it('refuses a member of another organisation', async () => {
    await expectRefusal(submitReview({}, (await createTeamFixture()).manager), 'review_not_assigned');
  });

  it('refuses a reviewer who was deactivated mid-cycle', async () => {
    await updateMemberFixture(team.manager, { status: 'deactivated' });

    await expectRefusal(submitReview(), 'member_inactive');
  });

  it('refuses a former manager before the assignment has moved', async () => {
    assignment = await createAssignmentFixture(cycle, 'manager', team.colleague, team.report);

    await expectRefusal(submitReview({}, team.colleague), 'review_not_assigned');
  });

  it('refuses after the close', async () => {
    await closeCycle();

    await expectRefusal(submitReview(), 'cycle_not_open');
  });

  it('never commits after a concurrent close', async () => {
    const [submission] = await Promise.allSettled([submitReview(), closeCycle()]);

    const [closedCycle, answers] = await adminFirestore.getAll(
      adminFirestore.doc(`cycles/${cycle.id}`),
      adminFirestore.doc(`reviewAnswers/${assignment.id}`),
    );
    const isCommittedBeforeClose =
      answers.exists && answers.createTime.valueOf() < closedCycle.updateTime.valueOf();
    expect([answers.exists, isCommittedBeforeClose]).toEqual(
      Array(2).fill(submission.status === 'fulfilled'),
    );
  });
});

describe('amendCycle', () => {
  const addPeers = (subjects: { id: string }[], reviewers: { id: string }[]) =>
    amendCycle({
      type: 'add_peers',
      subjectIds: subjects.map(({ id }) => id),
      reviewerIds: reviewers.map(({ id }) => id),
    });
  const removePeer = () =>
    amendCycle({ type: 'remove_peer', subjectId: team.report.id, reviewerId: team.colleague.id });

  it('changes the due date', async () => {
    await amendCycle({ type: 'change_due_date', dueDate: '2099-01-01' });

    expect(await readDocument(`cycles/${cycle.id}`)).toMatchObject({ dueDate: '2099-01-01' });
  });

  it('refuses a due date before the start', async () => {
    await expectRefusal(
      amendCycle({ type: 'change_due_date', dueDate: '2020-01-01' }),
      'due_date_before_start',
    );
  });

  it('refuses a closed cycle', async () => {
    await closeCycle();

    await expectRefusal(addPeers([team.report], [team.colleague]), 'cycle_not_open');
  });

  it('adds and notifies a peer once when it is repeated', async () => {
    const results = [
      await addPeers([team.report], [team.colleague]),
      await addPeers([team.report], [team.colleague]),
    ];

    expect(results).toEqual([{ addedCount: 1 }, { addedCount: 0 }]);
    expect(await listNotifications(team.colleague)).toHaveLength(1);
  });

  it('commits the notification together with the assignment', async () => {
    await addPeers([team.report], [team.colleague]);

    const [[peerAssignment], [notification]] = [
      await listAssignments({ kind: 'peer' }),
      await listNotifications(team.colleague),
    ];
    expect(await readCommitTime(`notifications/${notification?.id}`)).toEqual(
      await readCommitTime(`assignments/${peerAssignment?.id}`),
    );
  });

  it('sets updatedAt when it adds an assignment', async () => {
    await addPeers([team.report], [team.colleague]);

    expect((await readDocument(`cycles/${cycle.id}`))?.updatedAt.toMillis()).toBeGreaterThan(cycle.updatedAt);
  });

  it('refuses a subject as their own peer', async () => {
    await expectRefusal(addPeers([team.report], [team.report]), 'peer_is_subject');
  });

  it('refuses peers for a member who does not take part', async () => {
    await expectRefusal(addPeers([team.colleague], [team.report]), 'subject_not_participant');
  });

  it('refuses a peer from another organisation', async () => {
    await expectRefusal(
      addPeers([team.report], [(await createTeamFixture()).colleague]),
      'cycle_member_unavailable',
    );
  });

  it('removes an unsubmitted peer assignment', async () => {
    await createAssignmentFixture(cycle, 'peer', team.colleague, team.report);
    await removePeer();

    expect(await listAssignments({ kind: 'peer' })).toEqual([]);
  });

  it('refuses to remove a submitted peer assignment', async () => {
    await createReviewFixture(cycle, 'peer', team.colleague, team.report);

    await expectRefusal(removePeer(), 'review_already_submitted');
  });

  it('adds a late participant with their self assignment', async () => {
    await amendCycle({ type: 'add_participants', memberIds: [team.colleague.id] });

    expect(await listAssignments({ subjectId: team.colleague.id })).toMatchObject([{ kind: 'self' }]);
    expect((await readDocument(`cycleParticipants/${cycle.id}`))?.participantIds).toContain(
      team.colleague.id,
    );
  });

  it('keeps only the submitted assignments of a removed participant', async () => {
    await createReviewFixture(cycle, 'self', team.report, team.report);
    await amendCycle({ type: 'remove_participant', memberId: team.report.id });

    expect(await listAssignments()).toMatchObject([{ kind: 'self' }]);
    expect(await readDocument(`cycleParticipants/${cycle.id}`)).toMatchObject({
      participantIds: [],
      removedIds: [team.report.id],
    });
  });
});

describe('a change of manager', () => {
  async function changeManager(managerId: string | null) {
    await updateMemberFixture(team.report, { managerId });
    await reconcileSubjects(cycle, [team.report.id]);
  }

  it('moves a draft to the new manager as not started, and notifies them', async () => {
    await updateMemberFixture(team.report, { managerId: team.admin.id });

    await waitUntil(async () => expect(await listNotifications(team.admin)).toHaveLength(1));
    expect(await readAssignment()).toMatchObject({ reviewerId: team.admin.id, status: 'not_started' });
  });

  it('commits the notification together with the move', async () => {
    await changeManager(team.admin.id);

    const [notification] = await listNotifications(team.admin);
    expect(await readCommitTime(`notifications/${notification?.id}`)).toEqual(
      await readCommitTime(`assignments/${assignment.id}`),
    );
  });

  it('keeps the current manager’s draft when an event is repeated', async () => {
    await reconcileSubjects(cycle, [team.report.id]);

    expect(await readAssignment()).toMatchObject({ reviewerId: team.manager.id, status: 'draft' });
  });

  it('leaves a submitted review', async () => {
    await submitReview();
    await changeManager(team.admin.id);

    expect(await readAssignment()).toMatchObject({ reviewerId: team.manager.id, status: 'submitted' });
  });

  it('leaves a closed cycle', async () => {
    await closeCycle();
    await changeManager(team.admin.id);

    expect(await readAssignment()).toMatchObject({ reviewerId: team.manager.id });
  });

  it('removes the assignment when the subject has no manager', async () => {
    await changeManager(null);

    expect(await readAssignment()).toBeUndefined();
  });

  it('reaches the same result through a state without a manager', async () => {
    await changeManager(null);
    await changeManager(team.admin.id);

    expect(await readAssignment()).toMatchObject({ reviewerId: team.admin.id, status: 'not_started' });
  });

  it('creates nothing for a removed participant', async () => {
    await amendCycle({ type: 'remove_participant', memberId: team.report.id });
    await changeManager(team.admin.id);

    expect(await listAssignments()).toEqual([]);
  });
});
