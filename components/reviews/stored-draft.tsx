import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { navigateBack } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { useSession } from '@/context/session-context';
import { useAction } from '@/hooks/actions/use-action';
import { getReviewDraftKey, type ReviewDraft } from '@/lib/reviews/review-draft';

import { ReadOnlyAnswers } from './question-card';

/** A draft that can no longer be submitted. */
export function StoredDraft({ draft }: { draft: ReviewDraft }): ReactElement {
  const { storage } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteDraft = useAction(async () => {
    await storage.remove(getReviewDraftKey(draft.assignmentId));
    navigateBack();
  });

  return (
    <>
      <SectionHeader
        compact
        title="Your unsent draft"
        subtitle="It’s only on this phone. Nobody else can read it."
      />
      <ReadOnlyAnswers {...draft} />
      <Button
        label="Delete draft"
        icon="delete-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Delete this draft?"
        message="It exists only on this phone, so it can’t be recovered."
        confirmLabel="Delete"
        destructive
        onConfirm={() => deleteDraft.run()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
