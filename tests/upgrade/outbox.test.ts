import { listDocuments, readDocument } from '@/tests/support/admin';
import { launchHeadlessApp } from '@/tests/support/headless-app';
import { restoreReleasedCompany, restoreReleasedDevice } from '@/tests/support/released-data';
import { waitUntil } from '@/tests/support/wait-until';

import employeeEntries from './format-1/employee-device.json';

const MEMBER_ID = 'priya-nair';
const PAIR_ID = 'daniel-reyes_priya-nair';
const DELIVERY_TIMEOUT_MS = 90_000;

let remainingItems: unknown[];

beforeAll(async () => {
  await restoreReleasedCompany();
  const device = await restoreReleasedDevice(employeeEntries);
  const { session } = await launchHeadlessApp(device);
  await waitUntil(() => session.outbox.store.getState().items.length <= 1, DELIVERY_TIMEOUT_MS);
  remainingItems = [...session.outbox.store.getState().items];
  await device.close();
});

async function listAgendaTexts() {
  const notes = await listDocuments('notes', { oneOnOneId: PAIR_ID });
  return notes.flatMap(({ agenda }) => agenda.map(({ text }) => text));
}

it('keeps the refused item with its text and reason', () => {
  expect(remainingItems).toMatchObject([
    { payload: { body: 'Refused feedback' }, refusal: 'recipient_unavailable' },
  ]);
});

it.each([
  [
    'feedback/queuedFeedback',
    { body: 'Queued feedback', tone: 'constructive', visibility: 'recipient_manager' },
  ],
  ['feedback/feedback-1', { replyBody: 'Queued reply' }],
  ['feedbackRequests/queuedRequest_tom-whitaker', { topic: 'Queued request', status: 'pending' }],
  ['feedbackRequests/incident-review_priya-nair', { status: 'declined' }],
  ['recognition/queuedRecognition', { message: 'Queued recognition' }],
  ['applause/recognition-1_priya-nair', { memberId: MEMBER_ID }],
  ['notificationPreferences/priya-nair', { mutedCategories: ['recognition'] }],
  ['assignments/annual-review_kenji-watanabe_peer_priya-nair', { status: 'draft' }],
  [`privateNotes/${PAIR_ID}_next_priya-nair`, { body: 'Queued private note' }],
])('delivers the write of %s', async (documentPath, expectedFields) => {
  expect(await readDocument(documentPath)).toMatchObject(expectedFields);
});

it('marks the notifications read', async () => {
  const unreadNotifications = await listDocuments('notifications', { recipientId: MEMBER_ID, readAt: null });

  expect(unreadNotifications.filter(({ id }) => id.startsWith('notification-'))).toEqual([]);
});

it.each(['Queued agenda item', 'Item of a queued meeting'])('delivers the agenda item "%s"', async (text) => {
  expect(await listAgendaTexts()).toContain(text);
});
