import * as z from 'zod/mini';

import type { Delivery } from '@/domain/notifications/push-batch';

import type { PreparedPush } from './prepare-pushes';

const tokensByProjectSchema = z.record(z.string(), z.array(z.string()));

/**
 * Groups deliveries by the `details` of a PUSH_TOO_MANY_EXPERIENCE_IDS error, which list the tokens of
 * each Expo project. The tokens that they omit form one more group.
 */
export function groupByProject(pushes: readonly PreparedPush[], details: unknown): Delivery[][] {
  const tokenLists = Object.values(tokensByProjectSchema.safeParse(details).data ?? {});
  const groups = new Map<number, Delivery[]>();
  for (const { delivery, message } of pushes) {
    const projectIndex = tokenLists.findIndex((tokens) => tokens.includes(message.to));
    groups.set(projectIndex, [...(groups.get(projectIndex) ?? []), delivery]);
  }
  return [...groups.values()];
}
