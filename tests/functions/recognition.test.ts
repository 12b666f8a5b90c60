import { MAX_RECIPIENT_COUNT } from '@/domain/feedback/recipients';
import {
  createRecognitionContract,
  deleteRecognitionContract,
  getApplauseId,
  MAX_RECOGNITION_LENGTH,
} from '@/domain/recognition/recognition';
import { recordApplause } from '@/functions/src/recognition/record-applause';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal, expectUnauthenticated } from '@/tests/support/call-function';
import { createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team;
let orgId;
beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

function createRecognition(caller, overrides = {}) {
  return callFunction(caller, createRecognitionContract, {
    recognitionId: createUniqueId(),
    recipientIds: [team.report.id],
    message: 'Great launch',
    valueTag: 'Teamwork',
    ...overrides,
  });
}

function deleteRecognition(caller, { id }) {
  return callFunction(caller, deleteRecognitionContract, { recognitionId: id });
}

function storeApplause(recognition) {
  const id = getApplauseId(recognition.id, team.admin.id);
  return storeFixture('applause', { id, orgId, recognitionId: recognition.id, memberId: team.admin.id });
}

describe('createRecognition', () => {
  it('stores a message with a lone surrogate', async () => {
    await createRecognition(team.colleague, { message: 'Great launch \uD83C' });

    expect(await listDocuments('recognition', { orgId })).toMatchObject([{ message: 'Great launch \uFFFD' }]);
  });

  it('stores recognition of the maximum number of recipients', async () => {
    const recipients = await Promise.all(
      Array.from({ length: MAX_RECIPIENT_COUNT }, () => createMemberFixture({ orgId, status: 'invited' })),
    );

    await createRecognition(team.colleague, { recipientIds: recipients.map(({ id }) => id) });

    expect(await listDocuments('recognition', { orgId })).toMatchObject([
      { fromId: team.colleague.id, recipientCount: MAX_RECIPIENT_COUNT, valueTag: 'Teamwork' },
    ]);
  });

  it('treats a resend as a success after the recipient was deactivated', async () => {
    const recognitionId = createUniqueId();
    await createRecognition(team.colleague, { recognitionId });
    await updateMemberFixture(team.report, { status: 'deactivated' });

    await createRecognition(team.colleague, { recognitionId });

    expect(await listDocuments('recognition', { orgId })).toHaveLength(1);
  });

  it.each([
    ['a blank message', { message: '  ' }],
    ['an oversized message', { message: 'x'.repeat(MAX_RECOGNITION_LENGTH + 1) }],
    ['no recipients', { recipientIds: [] }],
    ['a repeated recipient', { recipientIds: ['a', 'a'] }],
    [
      'too many recipients',
      { recipientIds: Array.from({ length: MAX_RECIPIENT_COUNT + 1 }, createUniqueId) },
    ],
  ])('refuses %s', async (_, overrides) => {
    await expectRefusal(createRecognition(team.colleague, overrides), 'invalid_input');
  });

  it('refuses the caller as a recipient', async () => {
    await expectRefusal(createRecognition(team.report), 'recipient_is_sender');
  });

  it('refuses a deactivated recipient', async () => {
    await updateMemberFixture(team.report, { status: 'deactivated' });
    await expectRefusal(createRecognition(team.colleague), 'recipient_unavailable');
  });

  it('refuses a recipient in another organisation', async () => {
    await expectRefusal(createRecognition((await createTeamFixture()).admin), 'recipient_unavailable');
  });

  it('refuses a valueTag that the organisation lacks', async () => {
    await expectRefusal(createRecognition(team.colleague, { valueTag: 'Speed' }), 'value_tag_unknown');
  });

  it('refuses a deactivated caller', async () => {
    await updateMemberFixture(team.colleague, { status: 'deactivated' });
    await expectRefusal(createRecognition(team.colleague), 'member_inactive');
  });

  it('refuses a signed-out caller', async () => {
    await expectUnauthenticated(createRecognition(null));
  });
});

describe('deleteRecognition', () => {
  let recognition;
  beforeEach(async () => {
    recognition = await createRecognitionFixture(team.colleague, [team.report]);
  });

  it('deletes the author’s recognition with its applause', async () => {
    await storeApplause(recognition);

    await deleteRecognition(team.colleague, recognition);

    expect(await listDocuments('recognition', { orgId })).toEqual([]);
    expect(await listDocuments('applause', { orgId })).toEqual([]);
  });

  it('records one audit event when an admin removes it twice', async () => {
    await deleteRecognition(team.admin, recognition);
    await deleteRecognition(team.admin, recognition);

    expect(await listDocuments('auditEvents', { orgId })).toMatchObject([
      { action: 'recognition_removed', actorId: team.admin.id, targetId: team.colleague.id },
    ]);
  });

  it('keeps it deleted when the author’s outbox resends it', async () => {
    await deleteRecognition(team.admin, recognition);

    await createRecognition(team.colleague, { recognitionId: recognition.id });

    expect(await readDocument(`recognition/${recognition.id}`)).toBeUndefined();
  });

  it('refuses a manager who is not the author', async () => {
    await expectRefusal(deleteRecognition(team.manager, recognition), 'not_permitted');
  });

  it('leaves the recognition when an admin of another organisation calls', async () => {
    await deleteRecognition((await createTeamFixture()).admin, recognition);
    expect(await readDocument(`recognition/${recognition.id}`)).toBeDefined();
  });

  it('refuses an id that is a path', async () => {
    await expectRefusal(deleteRecognition(team.admin, { id: 'a/b' }), 'invalid_input');
  });
});

describe('recordApplause', () => {
  it('counts a trigger that is delivered twice once', async () => {
    const recognition = await createRecognitionFixture(team.colleague, [team.report]);
    const { id } = await storeApplause(recognition);
    const event = { data: await adminFirestore.doc(`applause/${id}`).get() };

    await recordApplause(event);
    await recordApplause(event);

    expect(await readDocument(`recognition/${recognition.id}`)).toMatchObject({
      applauderIds: [team.admin.id],
    });
  });

  it('succeeds when the recognition has been deleted', async () => {
    const { id } = await storeApplause({ id: createUniqueId() });
    const event = { data: await adminFirestore.doc(`applause/${id}`).get() };

    await expect(recordApplause(event)).resolves.toBeUndefined();
  });
});
