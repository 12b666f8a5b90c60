import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { getPastDate, getRelativeCalendarDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';
import type { Notification } from '@/domain/notifications/notification';

type SeededEvent = Pick<Notification, 'kind' | 'recipientId' | 'actorId' | 'targetId' | 'createdAt'>;

const UNREAD_AGE_IN_DAYS = 2;
const MAX_AGE_IN_DAYS = 21;

async function listReviewEvents({ firestore }: SeededCompany): Promise<SeededEvent[]> {
  const [cycles, assignments] = await Promise.all([
    firestore.collection('cycles').get(),
    firestore.collection('assignments').where('kind', '==', 'self').get(),
  ]);
  return assignments.docs.map((assignment) => {
    const cycle = cycles.docs.find(({ id }) => id === assignment.get('cycleId'));
    const isOpen = cycle?.get('status') === 'open';
    return {
      kind: isOpen ? 'review_assigned' : 'results_released',
      recipientId: assignment.get('subjectId'),
      actorId: null,
      targetId: assignment.get('cycleId'),
      createdAt: cycle?.get('updatedAt').toMillis(),
    };
  });
}

async function listMeetingEvents({ firestore }: SeededCompany): Promise<SeededEvent[]> {
  const notes = await firestore
    .collection('notes')
    .where('meetingDate', '>=', getRelativeCalendarDate(0))
    .get();
  return notes.docs.map((note) => ({
    kind: 'meeting_scheduled',
    recipientId: note.get('reportId'),
    actorId: note.get('managerId'),
    targetId: note.id,
    createdAt: getPastDate(3).getTime(),
  }));
}

/** Writes the entries for the other features' data. The file name makes it run after them. */
export async function seedFeature(company: SeededCompany): Promise<void> {
  const { firestore, orgId, feedback, recognition } = company;
  const events: SeededEvent[] = [
    ...feedback.map(({ id, fromId, toId, createdAt }) => ({
      kind: 'feedback_received' as const,
      recipientId: toId,
      actorId: fromId,
      targetId: id,
      createdAt,
    })),
    ...recognition.flatMap(({ id, fromId, recipientIds, createdAt }) =>
      recipientIds.map((recipientId) => ({
        kind: 'recognition_received' as const,
        recipientId,
        actorId: fromId,
        targetId: id,
        createdAt,
      })),
    ),
    ...(await listReviewEvents(company)),
    ...(await listMeetingEvents(company)),
    {
      kind: 'manager_changed',
      recipientId: MEMBER_IDS.peer,
      actorId: MEMBER_IDS.manager,
      targetId: MEMBER_IDS.manager,
      createdAt: getPastDate(18).getTime(),
    },
  ];

  const notifications = events
    .filter(({ createdAt }) => createdAt > getPastDate(MAX_AGE_IN_DAYS).getTime())
    .map((event, index): Notification => ({
      ...event,
      id: `notification-${index + 1}`,
      orgId,
      readAt: event.createdAt > getPastDate(UNREAD_AGE_IN_DAYS).getTime() ? null : event.createdAt,
    }));
  await writeDocuments(firestore, 'notifications', notifications);
}
