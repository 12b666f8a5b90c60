import * as z from 'zod/mini';

/** The launched cycles that a member takes part in, or manages someone in. Shares its id with the member. */
export const memberCyclesSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** Oldest first. firestore.rules lets a member read exactly these cycles. */
  cycleIds: z.array(z.string()),
  /** The subset whose close has not finished. */
  openCycleIds: z.array(z.string()),
});

export type MemberCycles = z.infer<typeof memberCyclesSchema>;
