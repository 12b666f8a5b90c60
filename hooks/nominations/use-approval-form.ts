import { useStore } from '@tanstack/react-form';
import { useRef } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { Cycle } from '@/domain/cycles/cycle';
import type { SubjectProgress } from '@/domain/cycles/cycle-progress';
import {
  approveNominationsContract,
  MAX_APPROVAL_COUNT,
  type Approval,
} from '@/domain/nominations/nomination-contracts';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import { formatCount } from '@/domain/text/format-count';
import { useRefreshProgress } from '@/hooks/cycles/use-cycle-statistics';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { callFunction } from '@/lib/callables/call-function';
import {
  approvalDraftSchema,
  getApprovalDraftKey,
  type ApprovalDraft,
} from '@/lib/nominations/nomination-drafts';

import { useCanChoosePeer } from './use-peer-candidates';

export interface ApprovalItem extends Approval {
  hasNominated: boolean;
  /** False for a subject who has not nominated, until the approver chooses for them. */
  isIncluded: boolean;
  isPoolTooSmall: boolean;
}

interface ApprovalFormOptions {
  cycle: Cycle;
  /** See `getApprovalDraftKey`. */
  scope: string;
  subjects: readonly SubjectProgress[];
  onApproved: () => void;
}

interface ApprovalForm {
  /** The unapproved nominations, those that are waiting first. */
  items: ApprovalItem[];
  isSubmitting: boolean;
  changeNominees(subjectId: string, nomineeIds: string[]): void;
  approve(): Promise<boolean>;
}

export function useApprovalForm({ cycle, scope, subjects, onApproved }: ApprovalFormOptions): ApprovalForm {
  const session = useSession();
  const { showToast } = useToast();
  const canChoosePeer = useCanChoosePeer(cycle);
  const refreshProgress = useRefreshProgress(cycle.id);
  // Retry must not approve nominations that arrived after the confirmation.
  const confirmedItemsRef = useRef<ApprovalItem[]>([]);

  function listItems({ editedLists }: ApprovalDraft): ApprovalItem[] {
    const items = subjects.flatMap(({ id: subjectId, nomination, pools }) => {
      if (!nomination || nomination.status === 'approved') return [];
      const nomineeIds = (editedLists[subjectId] ?? nomination.nomineeIds).filter((id) =>
        canChoosePeer(subjectId, id),
      );
      const pool = pools.find(({ kind }) => kind === 'peer');
      const poolSize = new Set([...nomineeIds, ...(pool?.askedIds ?? [])]).size;
      const isPoolStillTooSmall = !!pool?.isTooSmall && poolSize === pool.askedIds.length;
      const hasNominated = nomination.status === 'waiting';
      const isIncluded = hasNominated || nomineeIds.length > 0;
      const isPoolTooSmall =
        isIncluded &&
        cycle.settings.peerReviews === 'pooled' &&
        (poolSize < MIN_POOL_SIZE || isPoolStillTooSmall);
      return { subjectId, nomineeIds, hasNominated, isIncluded, isPoolTooSmall };
    });
    return items.sort((first, second) => Number(second.hasNominated) - Number(first.hasNominated));
  }

  async function sendApprovals(): Promise<void> {
    let skippedCount = 0;
    for (const batch of splitIntoBatches(confirmedItemsRef.current, MAX_APPROVAL_COUNT)) {
      const input = {
        cycleId: cycle.id,
        approvals: batch.map(({ subjectId, nomineeIds }) => ({ subjectId, nomineeIds })),
      };
      skippedCount += (await callFunction(session, approveNominationsContract, input)).skippedCount;
    }
    showToast(
      skippedCount === 0
        ? { message: 'Nominations approved' }
        : {
            message: `${formatCount(skippedCount, 'list')} had already been approved, and stayed as approved then.`,
            tone: 'info',
          },
    );
    void refreshProgress();
  }

  const { form, submitConfirmed, isSubmitting } = useDraftForm<ApprovalDraft>({
    draftKey: getApprovalDraftKey(cycle.id, scope),
    initialValues: { editedLists: {} },
    schema: approvalDraftSchema,
    submit: sendApprovals,
    onSubmitted: onApproved,
  });
  const draft = useStore(form.store, ({ values }) => values);
  const items = listItems(draft);

  return {
    items,
    isSubmitting,
    changeNominees: (subjectId, nomineeIds) =>
      form.setFieldValue('editedLists', { ...draft.editedLists, [subjectId]: nomineeIds }),
    approve() {
      confirmedItemsRef.current = items.filter(({ isIncluded }) => isIncluded);
      return submitConfirmed();
    },
  };
}
