import type * as z from 'zod/mini';

import type { MemberStorage } from '@/lib/storage/member-storage';

export interface MessageDraft {
  /** The name of its storage entry. */
  name: string;
  recipientIds: readonly string[];
  text: string;
}

/** A form that keeps several drafts, whose names start with `prefix`. */
export interface MessageDraftKind<Values> {
  prefix: `${string}/`;
  schema: z.ZodMiniType<Values>;
  summarise(values: Values): Omit<MessageDraft, 'name'>;
}

export function listMessageDrafts<Values>(
  storage: MemberStorage,
  { prefix, schema, summarise }: MessageDraftKind<Values>,
): MessageDraft[] {
  const names = storage.listNames('draft').filter((name) => name.startsWith(prefix));
  return names.sort().flatMap((name) => {
    const values = storage.readUncached({ area: 'draft', name, schema });
    return values ? { name, ...summarise(values) } : [];
  });
}
