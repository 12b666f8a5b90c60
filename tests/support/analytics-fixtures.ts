import { getOrganisationRevisionId, getTeamRevisionId } from '@/domain/analytics/revision';
import type { Cycle } from '@/domain/cycles/cycle';
import { countReviews } from '@/domain/cycles/review-tally';
import type { Member } from '@/domain/members/member';
import { getAssignmentId, type Assignment, type ReviewAnswers } from '@/domain/reviews/assignment';

import { grantCycleFixture } from './review-fixtures';
import { storeFixture } from './store-fixture';
import { createTeamFixture } from './team-fixture';
import { createUniqueId } from './unique-values';

/** The emulator delivers concurrent commits out of order, so a listener can miss the creation of a revision. */
export async function createTeamWithRevisions() {
  const team = await createTeamFixture();
  const { organisation, admin, manager } = team;
  const ids = [
    getOrganisationRevisionId(organisation.id),
    getTeamRevisionId(admin.id),
    getTeamRevisionId(manager.id),
  ];
  await Promise.all(ids.map((id) => storeFixture('analyticsRevisions', { id, revision: 0 })));
  return team;
}

/** Creates an open cycle with one self assignment per subject. */
export async function createCycleWithStatuses(
  orgId: string,
  subjects: [Pick<Member, 'id'>, Assignment['status']][],
) {
  const cycleId = createUniqueId();
  for (const [{ id }, status] of subjects) {
    const identity = { cycleId, subjectId: id, reviewerId: id, kind: 'self' as const };
    const submittedAt = status === 'submitted' ? Date.now() : null;
    await storeFixture<Assignment>('assignments', {
      ...identity,
      id: getAssignmentId(identity),
      orgId,
      status,
      submittedAt,
    });
  }
  const counts = countReviews(subjects.map(([{ id }, status]) => ({ subjectId: id, status })));
  await storeFixture('reviewTallies', { id: cycleId, orgId, ...counts });
  const cycle = await storeFixture<Cycle>('cycles', {
    id: cycleId,
    orgId,
    name: 'Spring review',
    startDate: '2020-03-01',
    dueDate: '2099-03-31',
    status: 'open',
    questions: [],
    createdAt: Date.now(),
    updatedAt: Date.now(),
  });
  for (const [subject] of subjects) await grantCycleFixture(cycle, subject, true);
  return cycle;
}

export async function createSubmittedPeerReview(cycle: Cycle, subject: Pick<Member, 'id'>) {
  const identity = {
    cycleId: cycle.id,
    subjectId: subject.id,
    reviewerId: createUniqueId(),
    kind: 'peer' as const,
  };
  const review = { ...identity, id: getAssignmentId(identity), orgId: cycle.orgId, submittedAt: Date.now() };
  await storeFixture<Assignment>('assignments', { ...review, status: 'submitted' });
  await storeFixture<ReviewAnswers>('reviewAnswers', { ...review, answers: {} });
}
