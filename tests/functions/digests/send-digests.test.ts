import { millisecondsInHour } from 'date-fns/constants';

import { getCalendarDate } from '@/domain/dates/calendar-date';
import { createPair } from '@/domain/one-on-ones/pair';
import { createSchedule } from '@/domain/one-on-ones/schedule';
import { DIGEST_PAGE_SIZE, startDigests } from '@/functions/src/digests/send-digests';
import { listDocuments } from '@/tests/support/admin';
import { getDigestTime } from '@/tests/support/digest-time';
import { sendDigests } from '@/tests/support/digests';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import { createGoalFixture } from '@/tests/support/goal-fixtures';
import { listMail } from '@/tests/support/mail';
import { createMemberFixture, updateMemberFixture, type MemberFixture } from '@/tests/support/member-fixture';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import {
  createDeviceFixture,
  createNotificationFixture,
  waitForNotification,
} from '@/tests/support/notification-fixtures';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { createDeletionRequestFixture } from '@/tests/support/privacy-fixtures';
import { createAssignmentFixture, createCycleFixture } from '@/tests/support/review-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let member: MemberFixture;
let orgId: string;

beforeEach(async () => {
  member = await createMembershipFixture();
  orgId = member.orgId;
});

async function assignReview({ cycle = {}, assignment = {}, notification = {} } = {}) {
  const storedCycle = await createCycleFixture(orgId, [member], { name: 'Probation review', ...cycle });
  await createAssignmentFixture(storedCycle, 'self', member, member, assignment);
  await createNotificationFixture(member, { kind: 'review_assigned', ...notification });
}

/** Stores a 1:1 with a new report, `hourOffset` hours from the next digest, and its unread reminder. */
async function createRemindedMeeting({ hourOffset, report = {} }: { hourOffset: number; report?: object }) {
  const { id: reportId } = await createMemberFixture({ orgId, managerId: member.id, ...report });
  const timeZone = 'Europe/London';
  const startsAt = getDigestTime(1) + hourOffset * millisecondsInHour;
  const meeting = {
    ...createSchedule(getCalendarDate(startsAt, timeZone)),
    time: { startsAt, timeZone, durationMinutes: 30, reminderMinutes: 1440 },
    noteId: createUniqueId(),
    openItemCount: 0,
    openActionItems: [],
  };
  await storeFixture('oneOnOnes', { ...createPair(member.id, reportId), orgId, meetings: [meeting] });
  await createNotificationFixture(member, { kind: 'meeting_reminder' });
}

function storePreferences(preferences: object) {
  return storeFixture('notificationPreferences', { id: member.id, orgId, ...preferences });
}

/** Sends the digests of the morning in `dayCount` days, and returns all the mail that the member has had. */
async function listMailAfterMorning(dayCount = 1) {
  await sendDigests(orgId, getDigestTime(dayCount));
  return listMail(member.email);
}

describe('a member without a push token', () => {
  it('is notified of a review the next morning', async () => {
    await assignReview();

    const [mail] = await listMailAfterMorning();

    expect(mail?.subject).toBe('1 review to write on Peerlight');
  });

  it('gets links to the app and its stores', async () => {
    await assignReview();

    const [mail] = await listMailAfterMorning();

    expect(mail?.html).toContain('/openApp#/reviews"');
    expect(mail?.html).toContain(`href="${process.env.APP_STORE_URL}"`);
  });

  it('gets no private text and no sender', async () => {
    const sender = await createMemberFixture({ orgId, name: 'Zoltan Sender' });
    await createFeedbackFixture(sender, member, { body: 'Confidential words' });
    await waitForNotification(member, 'feedback_received');
    await assignReview();

    const [mail] = await listMailAfterMorning();

    expect(mail?.text).toMatch(/1 review to write[^]*New feedback/);
    expect(JSON.stringify(mail)).not.toMatch(/Zoltan|Confidential|Probation/);
  });

  it('is notified of a pending feedback request', async () => {
    const requester = await createMemberFixture({ orgId });
    const request = { orgId, requesterId: requester.id, responderId: member.id, status: 'pending' };
    await storeFixture('feedbackRequests', { id: createUniqueId(), ...request });
    await createNotificationFixture(member, { kind: 'feedback_requested' });

    expect(await listMailAfterMorning()).toMatchObject([
      { text: expect.stringContaining('1 colleague asked for your feedback') },
    ]);
  });

  it('is notified of peers to approve', async () => {
    const { id: cycleId } = await createCycleFixture(orgId, []);
    const nomination = { orgId, cycleId, subjectId: 'report', approverId: member.id, status: 'waiting' };
    await storeFixture('nominations', {
      id: createUniqueId(),
      ...nomination,
      nomineeIds: [],
      approvedById: null,
    });
    await createNotificationFixture(member, { kind: 'nominations_waiting' });

    expect(await listMailAfterMorning()).toMatchObject([
      { subject: '1 list of peers to approve on Peerlight' },
    ]);
  });

  it('gets one e-mail a day', async () => {
    await assignReview();
    await listMailAfterMorning(1);
    await assignReview({ notification: { createdAt: getDigestTime(1) + 1 } });

    expect(await listMailAfterMorning(1)).toHaveLength(1);
    expect(await listMailAfterMorning(2)).toHaveLength(2);
  });

  it('gets no second e-mail when nothing is new', async () => {
    await assignReview();
    await listMailAfterMorning(1);

    expect(await listMailAfterMorning(2)).toHaveLength(1);
  });

  it.each([
    ['submitted', { assignment: { status: 'submitted' } }],
    ['in a closed cycle', { cycle: { status: 'closed' } }],
    ['already read about', { notification: { readAt: Date.now() } }],
  ])('gets nothing for a review that is %s', async (_description, overrides) => {
    await assignReview(overrides);

    expect(await listMailAfterMorning()).toEqual([]);
  });

  it('gets nothing about a muted category', async () => {
    await storePreferences({ mutedCategories: ['reviews'] });
    await assignReview();
    await createNotificationFixture(member, { kind: 'feedback_received' });

    expect(await listMailAfterMorning()).toMatchObject([{ text: expect.not.stringContaining('review') }]);
  });

  it('gets nothing after turning the e-mail off', async () => {
    await storePreferences({ isDigestEnabled: false });
    await assignReview();

    expect(await listMailAfterMorning()).toEqual([]);
  });

  it.each(['invited', 'deactivated'] as const)(
    'gets nothing while %s with no invitation sent',
    async (status) => {
      await updateMemberFixture(member, { status, invitationSentAt: null });
      await assignReview();

      expect(await listMailAfterMorning()).toEqual([]);
    },
  );

  it('is reached when a colleague’s goal has a dueDate that only the rules accept', async () => {
    const colleague = await createMemberFixture({ orgId });
    await createGoalFixture(colleague, { dueDate: '2041-02-30' });
    await createNotificationFixture(colleague, { kind: 'feedback_received' });
    await assignReview();

    expect(await listMailAfterMorning()).toHaveLength(1);
  });

  it('is notified of a 1:1 later that day', async () => {
    await createRemindedMeeting({ hourOffset: 1 });

    expect(await listMailAfterMorning()).toMatchObject([{ subject: '1 1:1 today on Peerlight' }]);
  });

  it('gets nothing for a 1:1 that has ended', async () => {
    await createRemindedMeeting({ hourOffset: -1 });

    expect(await listMailAfterMorning()).toEqual([]);
  });

  it('gets nothing for a 1:1 with a report who has left', async () => {
    await createRemindedMeeting({ hourOffset: 1, report: { status: 'deactivated' } });

    expect(await listMailAfterMorning()).toEqual([]);
  });

  it('is reached beyond the first page of members', async () => {
    await Promise.all(Array.from({ length: DIGEST_PAGE_SIZE }, () => createMemberFixture({ orgId })));
    member = await createMemberFixture({ orgId, id: `zz${createUniqueId()}` });
    await assignReview();

    expect(await listMailAfterMorning()).toHaveLength(1);
  });
});

describe('a member with a push token', () => {
  beforeEach(() => createDeviceFixture(member));

  it('is notified of a task that has been unread for three days', async () => {
    await assignReview({ notification: { createdAt: getDigestTime(0) - millisecondsInHour } });

    expect(await listMailAfterMorning(2)).toEqual([]);
    expect(await listMailAfterMorning(3)).toHaveLength(1);
  });

  it('hears of a goal whose check-in reminder has gone unseen', async () => {
    await createGoalFixture(member, { title: 'Private goal', activeAt: getDigestTime(-60) });
    await createNotificationFixture(member, { kind: 'goal_reminder' });

    const [mail] = await listMailAfterMorning(5);

    expect(mail?.subject).toBe('1 goal to update on Peerlight');
    expect(JSON.stringify(mail)).not.toContain('Private goal');
  });

  it('hears, as an admin, of a deletion request that has gone unseen', async () => {
    await updateMemberFixture(member, { role: 'admin' });
    await createDeletionRequestFixture(await createMemberFixture({ orgId }));
    await createNotificationFixture(member, { kind: 'deletion_requested' });

    expect(await listMailAfterMorning(5)).toMatchObject([
      { subject: '1 deletion request to complete on Peerlight' },
    ]);
  });

  it('gets nothing after opening the app', async () => {
    await assignReview();
    await storeFixture('memberActivity', { id: member.id, orgId, lastActiveAt: getDigestTime(2) });

    expect(await listMailAfterMorning(5)).toEqual([]);
  });

  it('gets nothing for news that is not a task', async () => {
    await createNotificationFixture(member, { kind: 'recognition_received' });

    expect(await listMailAfterMorning(5)).toEqual([]);
  });
});

it('starts only the organisations in which it is morning', async () => {
  const { id } = await createOrganisationFixture({ timeZone: 'Asia/Tokyo' });

  await startDigests.run(getDigestTime(2, 'Asia/Tokyo'));

  expect(await listDocuments('jobs', { kind: 'sendDigests' })).toMatchObject([{ orgId: id }]);
});
