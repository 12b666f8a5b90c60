import * as z from 'zod/mini';

import { isReasonCode, type ReasonCode } from '@/domain/errors/reason-messages';
import type { MemberContext } from '@/lib/session/member-context';

export interface OutboxItem<Payload = unknown> {
  id: string;
  kind: string;
  payload: Payload;
  createdAt: number;
  /** The position in the send order. */
  sequence: number;
  /** Set when the server has refused the item. It then waits for the user and blocks no other item. */
  refusal: ReasonCode | null;
}

export const outboxItemSchema: z.ZodMiniType<OutboxItem> = z.object({
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  createdAt: z.number(),
  sequence: z.number(),
  refusal: z.nullable(z.custom<ReasonCode>(isReasonCode)),
});

/** One kind of offline write. `kind` and the payload's shape are stored formats. */
export interface OutboxOperation<Payload = unknown> {
  kind: string;
  payloadSchema: z.ZodMiniType<Payload>;
  /**
   * Must be idempotent, because a lost response causes a resend.
   * Rejects with a `RefusalError` when a retry cannot help; any other rejection is retried.
   */
  send(context: MemberContext, item: OutboxItem<Payload>): Promise<void>;
}
