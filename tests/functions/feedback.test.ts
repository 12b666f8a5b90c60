import {
  MAX_TOPIC_LENGTH,
  reopenFeedbackRequestContract,
  requestFeedbackContract,
  resolveFeedbackRequestContract,
  withdrawFeedbackRequestContract,
} from '@/domain/feedback-requests/feedback-request';
import { MAX_REPLY_LENGTH, replyToFeedbackContract } from '@/domain/feedback/feedback';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { createFeedbackFixture, createFeedbackRequestFixture } from '@/tests/support/feedback-fixtures';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});

describe('replyToFeedback', () => {
  let feedback;
  beforeEach(async () => {
    feedback = await createFeedbackFixture(team.colleague, team.report, { visibility: 'recipient_manager' });
  });
  const replyToFeedback = (caller, body) =>
    callFunction(caller, replyToFeedbackContract, { feedbackId: feedback.id, body });

  it('stores the reply on the feedback', async () => {
    await replyToFeedback(team.report, ' Thanks ');
    expect(await readDocument(`feedback/${feedback.id}`)).toMatchObject({ replyBody: 'Thanks' });
  });

  it('notifies the sender once when the reply is resent', async () => {
    await replyToFeedback(team.report, 'Thanks');
    await replyToFeedback(team.report, 'Thanks');
    expect(await listDocuments('notifications', { recipientId: team.colleague.id })).toHaveLength(1);
  });

  it('stores no notification for a deleted sender', async () => {
    await updateMemberFixture(team.colleague, { status: 'deleted' });
    await replyToFeedback(team.report, 'Thanks');
    expect(await listDocuments('notifications', { recipientId: team.colleague.id })).toEqual([]);
  });

  it('refuses a second reply', async () => {
    await replyToFeedback(team.report, 'Thanks');
    await expectRefusal(replyToFeedback(team.report, 'One more thing'), 'feedback_already_replied');
  });

  it.each(['colleague', 'manager', 'admin'])('refuses the %s', async (caller) => {
    await expectRefusal(replyToFeedback(team[caller], 'Thanks'), 'not_found');
  });

  it('refuses an oversized reply', async () => {
    await expectRefusal(replyToFeedback(team.report, 'x'.repeat(MAX_REPLY_LENGTH + 1)), 'invalid_input');
  });
});

describe('requestFeedback', () => {
  function requestFeedback(overrides = {}) {
    return callFunction(team.report, requestFeedbackContract, {
      batchId: createUniqueId(),
      responderIds: [team.colleague.id, team.manager.id],
      topic: 'My demo',
      ...overrides,
    });
  }

  it.each(['feedbackRequests', 'notifications'])(
    'creates one document in %s per colleague when the call is repeated',
    async (collectionName) => {
      const batchId = createUniqueId();
      await requestFeedback({ batchId });
      await requestFeedback({ batchId });
      expect(await listDocuments(collectionName, { orgId: team.organisation.id })).toHaveLength(2);
    },
  );

  it('refuses a colleague in another organisation', async () => {
    const { admin: otherOrganisationAdmin } = await createTeamFixture();
    await expectRefusal(
      requestFeedback({ responderIds: [otherOrganisationAdmin.id] }),
      'recipient_unavailable',
    );
  });

  it('refuses an oversized topic', async () => {
    await expectRefusal(requestFeedback({ topic: 'x'.repeat(MAX_TOPIC_LENGTH + 1) }), 'invalid_input');
  });
});

describe('resolveFeedbackRequest', () => {
  let request;
  beforeEach(async () => {
    request = await createFeedbackRequestFixture(team.report, team.colleague);
  });
  const resolveRequest = (caller, feedbackId) =>
    callFunction(caller, resolveFeedbackRequestContract, { requestId: request.id, feedbackId });
  const readStatus = async () => (await readDocument(`feedbackRequests/${request.id}`)).status;

  it('declines without a feedbackId', async () => {
    await resolveRequest(team.colleague, null);
    expect(await readStatus()).toBe('declined');
  });

  it('stores the id of the answer', async () => {
    const { id } = await createFeedbackFixture(team.colleague, team.report);
    await resolveRequest(team.colleague, id);
    expect(await readDocument(`feedbackRequests/${request.id}`)).toMatchObject({ feedbackId: id });
  });

  it('keeps an answered request answered when a decline follows', async () => {
    await resolveRequest(team.colleague, (await createFeedbackFixture(team.colleague, team.report)).id);
    await resolveRequest(team.colleague, null);
    expect(await readStatus()).toBe('answered');
  });

  it('refuses feedback that went to someone else', async () => {
    const feedback = await createFeedbackFixture(team.colleague, team.manager);
    await expectRefusal(resolveRequest(team.colleague, feedback.id), 'not_found');
  });

  it('refuses the requester', async () => {
    await expectRefusal(resolveRequest(team.report, null), 'not_found');
  });

  it('refuses a feedbackId that is not a string', async () => {
    await expectRefusal(resolveRequest(team.colleague, 7), 'invalid_input');
  });
});

describe('reopenFeedbackRequest', () => {
  const reopenRequest = (caller, { id }) =>
    callFunction(caller, reopenFeedbackRequestContract, { requestId: id });

  it.each([
    ['declined', 'pending'],
    ['answered', 'answered'],
    ['withdrawn', 'withdrawn'],
  ])('leaves a request that was %s as %s', async (status, expectedStatus) => {
    const request = await createFeedbackRequestFixture(team.report, team.colleague, { status });
    await reopenRequest(team.colleague, request);
    expect(await readDocument(`feedbackRequests/${request.id}`)).toMatchObject({ status: expectedStatus });
  });

  it('refuses the requester', async () => {
    const request = await createFeedbackRequestFixture(team.report, team.colleague, { status: 'declined' });
    await expectRefusal(reopenRequest(team.report, request), 'not_found');
  });
});

describe('withdrawFeedbackRequest', () => {
  const withdrawRequest = (caller, batchId) =>
    callFunction(caller, withdrawFeedbackRequestContract, { batchId });

  it.each([
    ['report', 'pending', 'withdrawn'],
    ['report', 'answered', 'answered'],
    ['colleague', 'pending', 'pending'],
  ])('by the %s leaves a request that was %s as %s', async (caller, status, expectedStatus) => {
    const request = await createFeedbackRequestFixture(team.report, team.colleague, { status });
    await withdrawRequest(team[caller], request.batchId);
    expect(await readDocument(`feedbackRequests/${request.id}`)).toMatchObject({ status: expectedStatus });
  });

  it('removes the responder’s notification', async () => {
    const batchId = createUniqueId();
    await callFunction(team.report, requestFeedbackContract, {
      batchId,
      responderIds: [team.colleague.id],
      topic: 'My demo',
    });
    await withdrawRequest(team.report, batchId);
    expect(await listDocuments('notifications', { recipientId: team.colleague.id })).toEqual([]);
  });
});
