import * as z from 'zod/mini';

import { reasonCodeSchema } from '@/domain/errors/reason-messages';
import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

import type { OutboxItem, OutboxOperation } from './outbox-operation';

/** A stored item that matches no operation of this app version. It is never sent, and stays until discarded. */
export interface UnreadableItem {
  id: string;
  text: string;
}

const outboxItemSchema: z.ZodMiniType<OutboxItem> = z.object({
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  createdAt: z.number(),
  sequence: z.number(),
  refusal: z.nullable(reasonCodeSchema),
});

const payloadOnlySchema = z.object({ payload: z.unknown() });

const ID_FIELD_PATTERN = /^id$|Ids?$/;
const ENUM_VALUE_PATTERN = /^[a-z_]*$/;

export function getItemKey(id: string): StorageKey<OutboxItem> {
  return { area: 'outbox', name: id, schema: outboxItemSchema };
}

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, child]) =>
    ID_FIELD_PATTERN.test(name) ? [] : listStrings(child),
  );
}

/**
 * Without a schema, user text is distinguished from enum values by its format. One lower-case word could be
 * either.
 */
function extractUserText(payload: unknown): string {
  const strings = listStrings(payload);
  const sentences = strings.filter((text) => !ENUM_VALUE_PATTERN.test(text));
  return (sentences.length > 0 ? sentences : strings).join('\n');
}

export function readStoredItems(
  storage: MemberStorage,
  operations: readonly OutboxOperation[],
): { items: OutboxItem[]; unreadableItems: UnreadableItem[] } {
  const items: OutboxItem[] = [];
  const unreadableItems: UnreadableItem[] = [];
  for (const id of storage.listNames('outbox')) {
    const item = storage.read(getItemKey(id));
    const payload = operations
      .find(({ kind }) => kind === item?.kind)
      ?.payloadSchema.safeParse(item?.payload);
    if (item && payload?.success) {
      items.push({ ...item, payload: payload.data });
    } else {
      const entry = storage.readUncached({ ...getItemKey(id), schema: payloadOnlySchema });
      unreadableItems.push({ id, text: extractUserText(entry?.payload) });
    }
  }
  return { items, unreadableItems };
}
