import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { feedbackRequestSchema, type FeedbackRequest } from '@/domain/feedback-requests/feedback-request';
import type { Member } from '@/domain/members/member';

import { findDocument } from '../platform/documents';

export async function requireIncomingRequest(
  transaction: Transaction,
  responder: Member,
  requestId: string,
): Promise<FeedbackRequest> {
  const address = { collection: 'feedbackRequests', id: requestId, orgId: responder.orgId };
  const request = await findDocument(address, feedbackRequestSchema, transaction);
  if (request?.responderId !== responder.id) {
    throw new RefusalError('not_found', `Request ${requestId} is not addressed to member ${responder.id}`);
  }
  return request;
}
