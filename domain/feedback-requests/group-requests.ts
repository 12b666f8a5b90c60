import type { FeedbackRequest } from './feedback-request';

/** The requests that one `requestFeedback` call created. `id` is their `batchId`. */
export interface RequestBatch {
  id: string;
  topic: string;
  createdAt: number;
  responses: Pick<FeedbackRequest, 'responderId' | 'status'>[];
}

export function groupRequestsByBatch(requests: readonly FeedbackRequest[]): RequestBatch[] {
  const batchesById = new Map<string, RequestBatch>();
  for (const { batchId, topic, createdAt, responderId, status } of requests) {
    const batch = batchesById.get(batchId) ?? { id: batchId, topic, createdAt, responses: [] };
    batch.responses.push({ responderId, status });
    batchesById.set(batchId, batch);
  }
  return [...batchesById.values()];
}
