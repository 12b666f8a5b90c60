import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { declineReviewContract } from '@/domain/nominations/nomination-contracts';
import { useAction } from '@/hooks/actions/use-action';
import { useFocusedCallback } from '@/hooks/navigation/use-focused-callback';
import { callFunction } from '@/lib/callables/call-function';

export function DeclineReviewButton({
  cycle,
  subject,
}: {
  cycle: Cycle;
  subject: DirectoryMember;
}): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const returnToReviews = useFocusedCallback(() => router.dismissTo('/reviews'));
  const decline = useAction(async () => {
    await callFunction(session, declineReviewContract, { cycleId: cycle.id, subjectId: subject.id });
    setIsConfirming(false);
    showToast({ message: 'Review declined' });
    returnToReviews();
  });
  const consequence =
    cycle.settings.peerReviews === 'pooled'
      ? `Admins and whoever manages ${getFirstName(subject)} are warned if too few peers remain. They aren’t told who declined.`
      : `Admins and whoever manages ${getFirstName(subject)} can see that you declined, and can ask someone else.`;

  return (
    <>
      <Button label="Decline this review" variant="ghost" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title="Decline this review?"
        message={`${consequence} You can’t undo this.`}
        confirmLabel="Decline"
        cancelLabel="Keep it"
        destructive
        onConfirm={() => decline.run()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
