import { screen } from '@testing-library/react-native';

import {
  finishCalibrationContract,
  getCalibrationContract,
  moveRatingContract,
} from '@/domain/calibration/calibration-contracts';
import {
  getCycleProgressContract,
  getOutstandingWorkContract,
  getReviewerLoadsContract,
  getSmallPoolsContract,
  getSubjectProgressContract,
} from '@/domain/cycles/cycle-progress';
import { exportMemberDataContract } from '@/domain/privacy/member-export';
import {
  exportCycleContract,
  getCycleResultsContract,
  previewCloseContract,
} from '@/domain/results/results-contracts';
import { submitReviewContract } from '@/domain/reviews/answers';
import { getAssignmentId } from '@/domain/reviews/assignment';
import { shareResultsContract } from '@/domain/sharing/sharing-contracts';
import { readDocument } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { shareDataBetweenTests } from '@/tests/support/clear-firestore';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { callCycleReadCallables, queryEveryCollection, readDocumentAs } from '@/tests/support/readable-data';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import {
  closeCycleAs,
  createPooledReviewFixture,
  createYearEndFixture,
} from '@/tests/support/results-fixtures';
import { createAssignmentFixture, VALID_ANSWERS } from '@/tests/support/review-fixtures';
import { createTeamFixture } from '@/tests/support/team-fixture';

const MOVE_REASON = 'Said in the calibration meeting';
const SMALL_POOL_TEXT = 'From a pool of one';

// The subject is an admin, and so has every route of an employee and of an admin.
const members = {};
let authors;
let unsubmittedPeer;
let cycle;
let progressBeforeSubmits;

shareDataBetweenTests();

beforeAll(async () => {
  const { organisation, admin, manager } = await createTeamFixture();
  const createMember = (fields) => createMemberFixture({ orgId: organisation.id, ...fields });
  const subject = await createMember({ name: 'Sam Subject', role: 'admin', managerId: manager.id });
  Object.assign(members, { subject, manager, admin });
  [unsubmittedPeer, ...authors] = await Promise.all(
    [0, 1, 2, 3].map((index) => createMember({ name: `Pooled Author ${index}` })),
  );
  cycle = await createYearEndFixture(organisation.id, [subject]);

  const { id } = await createAssignmentFixture(cycle, 'manager', manager, subject);
  await callFunction(manager, submitReviewContract, {
    assignmentId: id,
    answers: VALID_ANSWERS,
    overallRating: 2,
  });

  const assignPooledReview = (kind, reviewer) =>
    createPooledReviewFixture(cycle, kind, reviewer, subject, null);
  const peerAssignments = await Promise.all(
    [...authors, unsubmittedPeer].map((peer) => assignPooledReview('peer', peer)),
  );
  const upwardAssignment = await assignPooledReview('upward', authors[0]);
  progressBeforeSubmits = await readProgress();

  const submitReview = (author, assignment, qNotes) =>
    callFunction(author, submitReviewContract, {
      assignmentId: assignment.id,
      answers: { ...VALID_ANSWERS, qNotes },
    });
  for (const [index, author] of authors.entries())
    await submitReview(author, peerAssignments[index], `Comment ${index}`);
  await submitReview(authors[0], upwardAssignment, SMALL_POOL_TEXT);
});

/** Every progress figure, and the cycle, whose times others can read. */
function readProgress() {
  const { admin, manager, subject } = members;
  const input = {
    cycleId: cycle.id,
    subjectIds: [subject.id],
    reviewerIds: [...authors, unsubmittedPeer].map(({ id }) => id),
  };
  return Promise.all([
    readDocument(`cycles/${cycle.id}`),
    callFunction(admin, getCycleProgressContract, input),
    callFunction(admin, getOutstandingWorkContract, input),
    callFunction(admin, getSmallPoolsContract, input),
    callFunction(admin, getReviewerLoadsContract, input),
    callFunction(admin, previewCloseContract, input),
    ...[admin, manager, subject].map((caller) => callFunction(caller, getSubjectProgressContract, input)),
  ]);
}

/** Everything that `reader` gets from queries and callables, other than the member directory. */
async function collectReadableText(reader) {
  const { members: directory, ...documents } = await queryEveryCollection(
    reader,
    cycle,
    members.subject,
    authors[0],
  );
  return JSON.stringify([documents, await callCycleReadCallables(reader, cycle)]);
}

function expectNoPooledAuthor(text: string) {
  for (const { id } of [...authors, unsubmittedPeer]) expect(text).not.toContain(id);
  expect(text).not.toContain(SMALL_POOL_TEXT);
}

describe('while the cycle is open', () => {
  it('shows the same progress before and after the pooled reviews are submitted', async () => {
    expect(await readProgress()).toEqual(progressBeforeSubmits);
  });

  it.each(['subject', 'manager', 'admin'])('gives the %s no pooled author or answer', async (role) => {
    const text = await collectReadableText(members[role]);

    expectNoPooledAuthor(text);
    expect(text).not.toContain('Comment 0');
  });

  it.each(['subject', 'manager', 'admin'])(
    'denies the %s a guessed id, whether or not it is submitted',
    async (role) => {
      const paths = [authors[0], unsubmittedPeer].flatMap((reviewer) => {
        const id = getAssignmentId({
          cycleId: cycle.id,
          subjectId: members.subject.id,
          reviewerId: reviewer.id,
          kind: 'peer',
        });
        return ['pooledAssignments', 'pooledAnswers', 'assignments', 'reviewAnswers'].map(
          (name) => `${name}/${id}`,
        );
      });

      expect(await Promise.all(paths.map((path) => readDocumentAs(members[role], path)))).toEqual(
        paths.map(() => 'denied'),
      );
    },
  );
});

describe('after the close and a move of the rating', () => {
  beforeAll(async () => {
    await closeCycleAs(members.admin, cycle, 'calibrating');
    const move = {
      cycleId: cycle.id,
      subjectId: members.subject.id,
      rating: 4,
      reason: MOVE_REASON,
      expectedMoveCount: 0,
    };
    await callFunction(members.admin, moveRatingContract, move);
  });

  it.each(['manager', 'admin'])('gives the %s the pool without its authors', async (role) => {
    const text = await collectReadableText(members[role]);

    expectNoPooledAuthor(text);
    expect(text).toContain('Comment 0');
  });

  it.each(['manager', 'admin'])('shows the %s the pool without names', async (role) => {
    await renderAppAsMember(members[role], `/reviews/results/${cycle.id}/${members.subject.id}`);

    await screen.findByText('Comment 0');

    expect(screen.queryByText(/Pooled Author/)).toBeNull();
  });

  it('gives the subject no review, pool, rating or sign of the move', async () => {
    const text = await collectReadableText(members.subject);

    expectNoPooledAuthor(text);
    expect(text).not.toMatch(/Comment 0|Steady all year|calibration meeting|proposedRating|rating_moved/);
  });

  it('leaves the subject’s rating out of their own totals, calibration and export', async () => {
    const input = { cycleId: cycle.id };

    expect(await callFunction(members.subject, getCycleResultsContract, input)).toMatchObject({
      reviewCount: 0,
      overallRatings: [0, 0, 0, 0, 0],
    });
    expect(await callFunction(members.subject, getCalibrationContract, input)).toEqual([]);
    expect(
      (await callFunction(members.subject, exportCycleContract, { ...input, kind: 'results', cursor: null }))
        .records,
    ).toEqual([]);
  });

  it('shows the subject nothing on their participant page', async () => {
    await renderAppAsMember(members.subject, `/cycles/${cycle.id}/people/${members.subject.id}`);

    await screen.findByText('Your results aren’t out yet');

    expect(screen.queryByLabelText(/^Overall rating/)).toBeNull();
  });
});

describe('once shared', () => {
  beforeAll(async () => {
    await callFunction(members.admin, finishCalibrationContract, { cycleId: cycle.id });
    const input = {
      cycleId: cycle.id,
      subjectId: members.subject.id,
      summary: 'A good year.',
      expectedRating: 4,
    };
    await callFunction(members.manager, shareResultsContract, input);
  });

  it('shows the subject the final rating and the pool', async () => {
    await renderAppAsMember(members.subject, `/reviews/results/${cycle.id}`);

    expect(await screen.findByLabelText('Overall rating: 4 of 5, Strong')).toBeOnTheScreen();
    expect(screen.getByText('Comment 0')).toBeOnTheScreen();
  });

  it('still gives the subject no author and no history of the rating', async () => {
    const text = await collectReadableText(members.subject);

    expectNoPooledAuthor(text);
    expect(text).not.toMatch(/calibration meeting|proposedRating/);
  });

  it('gives an author their own unpublished answer in their download', async () => {
    expect(JSON.stringify(await callFunction(authors[0], exportMemberDataContract, null))).toContain(
      SMALL_POOL_TEXT,
    );
  });
});
