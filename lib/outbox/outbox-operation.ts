import type { Href } from 'expo-router';
import type * as z from 'zod/mini';

import type { ReasonCode } from '@/domain/errors/reason-messages';
import type { MemberContext } from '@/lib/session/member-context';

export interface OutboxItem<Payload = unknown> {
  id: string;
  kind: string;
  payload: Payload;
  createdAt: number;
  /** The position in the send order. */
  sequence: number;
  /** Set when the server has refused the item. It then waits for the user. */
  refusal: ReasonCode | null;
}

/** How Home and the Unsent screen present an item that is stalled or refused. */
export interface ItemDescription {
  /** A singular noun phrase, such as "Your feedback". */
  label: string;
  /** What the user wrote. */
  text?: string;
  recipientIds?: readonly string[];
  /** The screen on which a refused item can be corrected. */
  editHref?: Href;
  /** The item only triggers the sync of data that is stored elsewhere, so discarding it would remove nothing. */
  isSyncMarker?: boolean;
}

/** One kind of offline write. `kind` and the payload's shape are stored formats. */
export interface OutboxOperation<Payload = unknown> {
  kind: string;
  payloadSchema: z.ZodMiniType<Payload>;
  /** Returns null for an item that is never displayed, such as a read mark. */
  describe(item: OutboxItem<Payload>): ItemDescription | null;
  /**
   * Items with one key are sent in order, and all others independently. The default is the item's id, so a
   * change to a document returns the id of the item that creates it, and also waits while that one is refused.
   */
  getDependencyKey?(item: OutboxItem<Payload>): string;
  /** Returns what may stay on the device once the item is delivered or refused. A refusal is then final. */
  redactPayload?(payload: Payload): Payload;
  /**
   * Must be idempotent, because a lost response causes a resend.
   * Rejects with a `RefusalError` when a retry cannot help; any other rejection is retried.
   */
  send(context: MemberContext, item: OutboxItem<Payload>): Promise<void>;
}
