import * as z from 'zod/mini';

import { ratingSchema } from '@/domain/calibration/overall-rating';
import type { CycleSettings } from '@/domain/cycles/cycle-settings';
import { isAvailableMember, type Member } from '@/domain/members/member';
import { timestampSchema } from '@/domain/validation/field-schemas';

const subjectAddressShape = { id: z.string(), orgId: z.string(), cycleId: z.string(), subjectId: z.string() };

/** A participant whose results still have to be shared. Sharing replaces it with a release. */
export const pendingReleaseSchema = z.object({ ...subjectAddressShape, managerId: z.nullable(z.string()) });

/** What was shared with a subject. Only the acknowledgement is written later, and only once. */
export const releaseSchema = z.object({
  ...subjectAddressShape,
  /** Null when the close released it, or when nobody could share it. */
  releasedById: z.nullable(z.string()),
  releasedAt: timestampSchema,
  summary: z.string(),
  overallRating: z.nullable(ratingSchema),
  acknowledgement: z.enum(['not_requested', 'requested', 'given']),
  acknowledgedAt: z.nullable(timestampSchema),
  comment: z.string(),
});

export type PendingRelease = z.infer<typeof pendingReleaseSchema>;
export type Release = z.infer<typeof releaseSchema>;

/** A cycle that shares nothing but its reviews, at the close, stores no releases. */
export function hasReleases({ release, hasOverallRating, hasAcknowledgement }: CycleSettings): boolean {
  return release === 'by_manager' || hasOverallRating || hasAcknowledgement;
}

/** Whether the subject's manager is asked to share their results. Otherwise that falls to the admins. */
export function hasManagerToShare(
  subject: Pick<Member, 'status'>,
  manager?: Pick<Member, 'status'>,
): boolean {
  return isAvailableMember(subject) && manager !== undefined && isAvailableMember(manager);
}
