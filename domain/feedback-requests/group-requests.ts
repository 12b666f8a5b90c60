import { isAvailableMember, type Member } from '@/domain/members/member';

import type { FeedbackRequest } from './feedback-request';

export type RequestResponse = Pick<FeedbackRequest, 'responderId' | 'status' | 'feedbackId'>;

/** The requests that one `requestFeedback` call created. `id` is their `batchId`. */
export interface RequestBatch {
  id: string;
  topic: string;
  createdAt: number;
  responses: RequestResponse[];
}

export function groupRequestsByBatch(requests: readonly FeedbackRequest[]): RequestBatch[] {
  const batchesById = new Map<string, RequestBatch>();
  for (const { batchId, topic, createdAt, responderId, status, feedbackId } of requests) {
    const batch = batchesById.get(batchId) ?? { id: batchId, topic, createdAt, responses: [] };
    batch.responses.push({ responderId, status, feedbackId });
    batchesById.set(batchId, batch);
  }
  return [...batchesById.values()];
}

/** A request to an inactive member is not pending. Deletion stores `declined` without their action. */
export function getResponseStatus(
  { status }: RequestResponse,
  responder: Pick<Member, 'status'>,
): RequestResponse['status'] | 'unanswerable' {
  const isUnanswerable =
    (status === 'pending' && !isAvailableMember(responder)) ||
    (status === 'declined' && responder.status === 'deleted');
  return isUnanswerable ? 'unanswerable' : status;
}
