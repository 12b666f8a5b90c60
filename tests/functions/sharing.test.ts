import { completeDeletionContract } from '@/domain/privacy/deletion-request';
import {
  acknowledgeResultsContract,
  shareRemainingResultsContract,
  shareResultsContract,
} from '@/domain/sharing/sharing-contracts';
import { completeSharing } from '@/functions/src/results/complete-sharing';
import { shareRemainingJob, startSharingRemaining } from '@/functions/src/results/share-remaining-results';
import { sharingDigestSource } from '@/functions/src/results/sharing-digest-source';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { killJob, sweepJobs } from '@/tests/support/jobs';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import {
  createOverallRatingFixture,
  createPendingReleaseFixture,
  createYearEndFixture,
  listNotifiedIds,
  waitUntilResultsStage,
} from '@/tests/support/results-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let cycle;
beforeEach(async () => {
  team = await createTeamFixture();
  cycle = await createYearEndFixture(team.organisation.id, [team.report], {
    status: 'closed',
    resultsStage: 'sharing',
  });
  await createPendingReleaseFixture(cycle, team.report);
  await createOverallRatingFixture(cycle, team.manager, team.report, 4);
});

const shareResults = (changes = {}, caller = team.manager) =>
  callFunction(caller, shareResultsContract, {
    cycleId: cycle.id,
    subjectId: team.report.id,
    summary: 'A strong year.',
    expectedRating: 4,
    ...changes,
  });
const acknowledgeResults = (comment = '') =>
  callFunction(team.report, acknowledgeResultsContract, { cycleId: cycle.id, comment });
const readRelease = () => readDocument(`resultReleases/${cycle.id}_${team.report.id}`);
const listPendingReleases = () => listDocuments('pendingReleases', { cycleId: cycle.id });
const startCalibration = () =>
  adminFirestore.doc(`cycles/${cycle.id}`).update({ resultsStage: 'calibrating' });

describe('shareResults', () => {
  it('releases the summary and the final rating', async () => {
    await shareResults();
    await shareResults();

    expect(await readRelease()).toMatchObject({
      summary: 'A strong year.',
      overallRating: 4,
      acknowledgement: 'requested',
    });
  });

  it('notifies the subject once when it is repeated', async () => {
    await shareResults();
    await shareResults();

    expect(await listNotifiedIds(cycle, 'results_released')).toEqual([team.report.id]);
  });

  it('ends the sharing stage with the last release', async () => {
    await shareResults();

    expect(await readDocument(`cycles/${cycle.id}`)).toMatchObject({ resultsStage: 'released' });
  });

  it('never changes what was shared', async () => {
    await shareResults();

    await expectRefusal(shareResults({ summary: 'On second thoughts' }), 'results_already_shared');
  });

  it('refuses a rating that differs from the preview', () =>
    expectRefusal(shareResults({ expectedRating: 3 }), 'rating_changed'));

  it.each(['report', 'colleague'])('refuses the %s', (role) =>
    expectRefusal(shareResults({}, team[role]), 'not_permitted'),
  );

  it('refuses during calibration', async () => {
    await startCalibration();

    await expectRefusal(shareResults(), 'sharing_not_started');
  });

  it('refuses the former manager', async () => {
    await updateMemberFixture(team.report, { managerId: team.colleague.id });

    await expectRefusal(shareResults(), 'not_permitted');
  });

  it('shares with a deactivated subject without notifying them', async () => {
    await updateMemberFixture(team.report, { status: 'deactivated' });

    await shareResults();

    expect([(await readRelease())?.summary, await listNotifiedIds(cycle, 'results_released')]).toEqual([
      'A strong year.',
      [],
    ]);
  });
});

describe('pending releases', () => {
  it('follow a change of manager', async () => {
    await updateMemberFixture(team.report, { managerId: team.colleague.id });

    await waitUntil(async () =>
      expect(await listPendingReleases()).toMatchObject([{ managerId: team.colleague.id }]),
    );
  });

  it('go with a deleted subject, which can end the sharing stage', async () => {
    await updateMemberFixture(team.report, { status: 'deactivated' });

    await callFunction(team.admin, completeDeletionContract, { memberId: team.report.id });

    await waitUntilResultsStage(cycle, 'released');
  });

  it('stay, without a manager, when the manager is deleted', async () => {
    await updateMemberFixture(team.manager, { status: 'deactivated' });

    await callFunction(team.admin, completeDeletionContract, { memberId: team.manager.id });

    await waitUntil(async () => expect(await listPendingReleases()).toMatchObject([{ managerId: null }]));
  });
});

describe('shareRemainingResults', () => {
  it('shares everyone’s results but the caller’s, also after a kill', async () => {
    await updateMemberFixture(team.admin, { managerId: team.manager.id });
    await createPendingReleaseFixture(cycle, team.admin);

    await sweepJobs(await killJob(shareRemainingJob, () => startSharingRemaining(cycle.id, team.admin), 1));

    expect(await listPendingReleases()).toMatchObject([{ subjectId: team.admin.id }]);
    expect(await readRelease()).toMatchObject({ releasedById: team.admin.id, overallRating: 4 });
    expect(await listNotifiedIds(cycle, 'results_released')).toEqual([team.report.id]);
  });

  it('records one audit event when it is repeated', async () => {
    // The caller's own pending release keeps the cycle in the sharing stage.
    await updateMemberFixture(team.admin, { managerId: team.manager.id });
    await createPendingReleaseFixture(cycle, team.admin);

    await callFunction(team.admin, shareRemainingResultsContract, { cycleId: cycle.id });
    await callFunction(team.admin, shareRemainingResultsContract, { cycleId: cycle.id });

    expect(await listDocuments('auditEvents', { orgId: cycle.orgId })).toMatchObject([
      { action: 'results_shared' },
    ]);
  });

  it('refuses during calibration', async () => {
    await startCalibration();

    await expectRefusal(
      callFunction(team.admin, shareRemainingResultsContract, { cycleId: cycle.id }),
      'sharing_not_started',
    );
  });
});

describe('a sole admin’s results', () => {
  const readAdminRelease = () => readDocument(`resultReleases/${cycle.id}_${team.admin.id}`);
  beforeEach(async () => {
    await createPendingReleaseFixture(cycle, team.admin);
    await createOverallRatingFixture(cycle, team.manager, team.admin, 3);
  });

  it('are released after everyone else’s when they have no manager', async () => {
    await shareResults();

    expect(await readAdminRelease()).toMatchObject({ releasedById: null, overallRating: 3 });
    expect(await readDocument(`cycles/${cycle.id}`)).toMatchObject({ resultsStage: 'released' });
    expect(await listNotifiedIds(cycle, 'results_released')).toContain(team.admin.id);
  });

  it('wait while other results remain', async () => {
    await completeSharing(cycle);

    expect(await listPendingReleases()).toHaveLength(2);
  });

  it.each([
    ['their manager', () => updateMemberFixture(team.admin, { managerId: team.colleague.id })],
    ['a second admin', () => updateMemberFixture(team.colleague, { role: 'admin' })],
  ])('wait for %s, and are released when that person leaves', async (_, addSharer) => {
    await addSharer();
    await shareResults();
    expect(await listPendingReleases()).toMatchObject([{ subjectId: team.admin.id }]);

    await updateMemberFixture(team.colleague, { status: 'deactivated' });

    await waitUntilResultsStage(cycle, 'released');
  });
});

describe('sharingDigestSource', () => {
  it('lists the cycle once for a manager with several results to share', async () => {
    await createPendingReleaseFixture(cycle, { id: team.colleague.id, managerId: team.manager.id });

    expect(await sharingDigestSource.listWaitingItems(team.manager)).toMatchObject([
      { path: `/reviews/results/${cycle.id}` },
    ]);
  });

  it('lists nothing for a deactivated report', async () => {
    await updateMemberFixture(team.report, { status: 'deactivated' });

    expect(await sharingDigestSource.listWaitingItems(team.manager)).toEqual([]);
  });

  it('lists nothing during calibration', async () => {
    await startCalibration();

    expect(await sharingDigestSource.listWaitingItems(team.manager)).toEqual([]);
  });

  it('lists nothing once the results are shared', async () => {
    await shareResults();

    expect(await sharingDigestSource.listWaitingItems(team.manager)).toEqual([]);
  });
});

describe('acknowledgeResults', () => {
  it('refuses before the release', () => expectRefusal(acknowledgeResults(), 'not_found'));

  it('stores the comment', async () => {
    await shareResults();

    await acknowledgeResults('I see the rating differently.');
    await acknowledgeResults('I see the rating differently.');

    expect(await readRelease()).toMatchObject({
      acknowledgement: 'given',
      comment: 'I see the rating differently.',
    });
  });

  it('notifies the manager once when it is repeated', async () => {
    await shareResults();

    await acknowledgeResults('I see the rating differently.');
    await acknowledgeResults('I see the rating differently.');

    expect(await listNotifiedIds(cycle, 'results_acknowledged')).toEqual([team.manager.id]);
  });

  it('refuses another comment afterwards', async () => {
    await shareResults();
    await acknowledgeResults();

    await expectRefusal(acknowledgeResults('One more thing'), 'results_already_acknowledged');
  });
});
