import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useSession } from '@/context/session-context';
import type { Release } from '@/domain/sharing/release';
import { useAction } from '@/hooks/actions/use-action';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { getSummaryDraftKey } from '@/lib/sharing/summary-draft';

interface UnsentSummaryProps {
  cycleId: string;
  subjectId: string;
  release: Release | undefined;
}

/** The member's draft summary, once someone else has shared the results or has become the manager. */
export function UnsentSummary({ cycleId, subjectId, release }: UnsentSummaryProps): ReactElement | null {
  const { storage } = useSession();
  const draftKey = getSummaryDraftKey(cycleId, subjectId);
  const summary = useStoredValue(draftKey)?.summary.trim();
  const [isDeleting, setIsDeleting] = useState(false);
  const deleteDraft = useAction(() => storage.remove(draftKey));
  if (!summary || summary === release?.summary) return null;

  return (
    <Card>
      <Notice
        inline
        icon="lock"
        message="Your summary wasn’t shared, and can’t be any more. It’s only on this phone."
      />
      <Text selectable userContent>
        {summary}
      </Text>
      <Button label="Delete draft" variant="ghost" compact onPress={() => setIsDeleting(true)} />
      <ConfirmSheet
        visible={isDeleting}
        title="Delete this draft?"
        message="You can’t get it back."
        confirmLabel="Delete"
        destructive
        onConfirm={() => deleteDraft.run()}
        onClose={() => setIsDeleting(false)}
      />
    </Card>
  );
}
