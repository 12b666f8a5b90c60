import * as z from 'zod/mini';

import type { MemberContext } from '@/lib/session/member-context';
import type { StorageKey } from '@/lib/storage/member-storage';

const MAX_RECENT_RECIPIENT_COUNT = 10;

export const RECENT_RECIPIENTS_KEY: StorageKey<string[]> = {
  area: 'setting',
  name: 'recent-recipients',
  schema: z.array(z.string()),
};

export function recordRecentRecipients(
  { storage, crashReporter }: MemberContext,
  memberIds: readonly string[],
): void {
  const recentIds = [...new Set([...memberIds, ...(storage.read(RECENT_RECIPIENTS_KEY) ?? [])])];
  storage
    .write(RECENT_RECIPIENTS_KEY, recentIds.slice(0, MAX_RECENT_RECIPIENT_COUNT))
    .catch(crashReporter.reportError);
}
