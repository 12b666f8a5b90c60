import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Rating } from '@/domain/calibration/overall-rating';
import {
  acknowledgeResultsContract,
  commentSchema,
  shareResultsContract,
  summarySchema,
} from '@/domain/sharing/sharing-contracts';
import { useDraftForm, type DraftForm } from '@/hooks/forms/use-draft-form';
import { callFunction } from '@/lib/callables/call-function';
import { getCommentDraftKey, getSummaryDraftKey } from '@/lib/sharing/sharing-drafts';

interface SummaryFormOptions {
  cycleId: string;
  subjectId: string;
  /** The overall rating that the preview shows. */
  expectedRating: Rating | null;
  onPreview: () => void;
}

/** `form.handleSubmit` opens the preview, from which `submitConfirmed` shares. */
export function useSummaryForm({ onPreview, ...input }: SummaryFormOptions): DraftForm<{ summary: string }> {
  const session = useSession();
  const { showToast } = useToast();

  return useDraftForm({
    draftKey: getSummaryDraftKey(input.cycleId, input.subjectId),
    initialValues: { summary: '' },
    schema: z.object({ summary: summarySchema }),
    requestConfirmation: onPreview,
    submit: ({ summary }) => callFunction(session, shareResultsContract, { ...input, summary }),
    onSubmitted: () => showToast({ message: 'Results shared' }),
  });
}

export function useAcknowledgementForm(
  cycleId: string,
  onAcknowledged: () => void,
): DraftForm<{ comment: string }> {
  const session = useSession();
  const { showToast } = useToast();

  return useDraftForm({
    draftKey: getCommentDraftKey(cycleId),
    initialValues: { comment: '' },
    schema: z.object({ comment: commentSchema }),
    submit: ({ comment }) => callFunction(session, acknowledgeResultsContract, { cycleId, comment }),
    onSubmitted() {
      onAcknowledged();
      showToast({ message: 'Results acknowledged' });
    },
  });
}
