import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { moveRatingContract, moveReasonSchema } from '@/domain/calibration/calibration-contracts';
import { ratingSchema, type OverallRating } from '@/domain/calibration/overall-rating';
import { useDraftForm, type DraftForm } from '@/hooks/forms/use-draft-form';
import { callFunction } from '@/lib/callables/call-function';
import type { StorageKey } from '@/lib/storage/member-storage';

const draftSchema = z.object({ rating: z.nullable(z.number()), reason: z.string() });

type MoveDraft = z.infer<typeof draftSchema>;

export function getMoveDraftKey(cycleId: string, subjectId: string): StorageKey<MoveDraft> {
  return { area: 'draft', name: `rating-move/${cycleId}/${subjectId}`, schema: draftSchema };
}

interface MoveRatingOptions {
  cycleId: string;
  subjectId: string;
  /** The rating that the admin sees. The server refuses the move if it has changed since. */
  current: OverallRating | undefined;
  onMoved: () => void;
}

export function useMoveRatingForm({
  cycleId,
  subjectId,
  current,
  onMoved,
}: MoveRatingOptions): DraftForm<MoveDraft> {
  const session = useSession();
  const { showToast } = useToast();
  const isNewRating = (rating: number | null): boolean => rating !== null && rating !== current?.rating;

  return useDraftForm({
    draftKey: getMoveDraftKey(cycleId, subjectId),
    initialValues: { rating: null, reason: '' },
    schema: z.object({
      rating: z.nullable(z.number()).check(z.refine(isNewRating, 'Choose a different rating.')),
      reason: moveReasonSchema,
    }),
    resetsAfterSubmit: true,
    submit: ({ rating, reason }) =>
      callFunction(session, moveRatingContract, {
        cycleId,
        subjectId,
        rating: ratingSchema.parse(rating),
        reason,
        expectedMoveCount: current?.moves.length ?? 0,
      }),
    onSubmitted() {
      onMoved();
      showToast({ message: 'Rating changed' });
    },
  });
}
