import * as z from 'zod/mini';

import { questionSchema } from '@/domain/cycles/cycle';
import type { CycleInput } from '@/domain/cycles/cycle-input';
import { cycleSettingsSchema, DEFAULT_CYCLE_SETTINGS } from '@/domain/cycles/cycle-settings';
import type { StorageKey } from '@/lib/storage/member-storage';

const cycleDraftSchema = z.object({
  name: z.string(),
  startDate: z.string(),
  dueDate: z.string(),
  settings: z._default(cycleSettingsSchema, DEFAULT_CYCLE_SETTINGS),
  questions: z.array(questionSchema),
  participantIds: z.array(z.string()),
});

/** The editor's unsaved changes. `origin` is a cycle's id, or names what a new cycle started from. */
export function getCycleDraftKey(origin: string): StorageKey<CycleInput> {
  return { area: 'draft', name: `cycle/${origin}`, schema: cycleDraftSchema };
}
