import type { ReactElement } from 'react';

import { UnsentTextCard } from '@/components/forms/unsent-text-card';
import type { Release } from '@/domain/sharing/release';
import { getSummaryDraftKey } from '@/lib/sharing/sharing-drafts';

interface UnsentSummaryProps {
  cycleId: string;
  subjectId: string;
  release: Release | undefined;
}

/** The member's draft summary, once someone else has shared the results or has become the manager. */
export function UnsentSummary({ cycleId, subjectId, release }: UnsentSummaryProps): ReactElement {
  return (
    <UnsentTextCard
      draftKey={getSummaryDraftKey(cycleId, subjectId)}
      selectText={({ summary }) => summary}
      savedText={release?.summary}
      message="Your summary wasn’t shared, and can’t be any more."
    />
  );
}
