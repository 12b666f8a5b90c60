import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { getPastDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';
import { getFeedbackRequestId, type FeedbackRequest } from '@/domain/feedback-requests/feedback-request';

const { employee, manager, peer, rightToLeftName } = MEMBER_IDS;

const BATCHES = [
  {
    batchId: 'incident-review',
    requesterId: peer,
    topic: 'How I led Thursday’s incident review. Was it clear, and did everyone get a say?',
    ageInDays: 1,
    statuses: [[employee, 'pending']],
  },
  {
    batchId: 'search-proposal',
    requesterId: employee,
    topic: 'My proposal for the search rewrite',
    ageInDays: 6,
    statuses: [
      [manager, 'answered'],
      [peer, 'pending'],
      [rightToLeftName, 'declined'],
    ],
  },
] as const;

export async function seedFeature({ firestore, orgId }: SeededCompany): Promise<void> {
  const requests = BATCHES.flatMap(({ statuses, ageInDays, ...batch }) =>
    statuses.map(([responderId, status]): FeedbackRequest => ({
      ...batch,
      id: getFeedbackRequestId(batch.batchId, responderId),
      orgId,
      responderId,
      status,
      createdAt: Number(getPastDate(ageInDays)),
    })),
  );
  await writeDocuments(firestore, 'feedbackRequests', requests);
}
