import * as z from 'zod/mini';

import { cycleSchema } from '@/domain/cycles/cycle';

import { listDocuments, queryOrganisation } from '../platform/documents';

const launchedCycleSchema = z.extend(
  z.pick(cycleSchema, { id: true, name: true, dueDate: true, resultsStage: true }),
  {
    status: z.enum(['open', 'closed']),
  },
);

export type LaunchedCycle = z.infer<typeof launchedCycleSchema>;

/** Latest due date first. */
export async function listLaunchedCycles(orgId: string): Promise<LaunchedCycle[]> {
  const query = queryOrganisation('cycles', orgId)
    .where('status', 'in', ['open', 'closed'])
    .select('name', 'status', 'dueDate', 'resultsStage');
  const cycles = await listDocuments(query, launchedCycleSchema);
  return cycles.sort((first, second) => second.dueDate.localeCompare(first.dueDate));
}
