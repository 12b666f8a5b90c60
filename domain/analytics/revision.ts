import * as z from 'zod/mini';

/** A counter that rises after the scope's figures change. It holds nothing about the change. */
export const revisionSchema = z.object({ id: z.string(), revision: z.number() });

export type Revision = z.infer<typeof revisionSchema>;

export function getTeamRevisionId(managerId: string): string {
  return `team_${managerId}`;
}

export function getOrganisationRevisionId(orgId: string): string {
  return `organisation_${orgId}`;
}
