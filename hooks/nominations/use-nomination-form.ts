import { useStore } from '@tanstack/react-form';
import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { Nomination } from '@/domain/nominations/nomination';
import { nominatePeersContract, nomineeIdsSchema } from '@/domain/nominations/nomination-contracts';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { callFunction } from '@/lib/callables/call-function';
import { getNominationDraftKey, type NominationDraft } from '@/lib/nominations/nomination-drafts';

import { useCanChoosePeer } from './use-peer-candidates';

interface NominationForm {
  /** Excludes nominees who have since become inactive or ineligible. */
  nomineeIds: string[];
  hasChanges: boolean;
  isSubmitting: boolean;
  changeNominees(nomineeIds: string[]): void;
  submit(): Promise<void>;
}

export function useNominationForm(
  cycle: Cycle,
  nomination: Nomination,
  onSubmitted: () => void,
): NominationForm {
  const session = useSession();
  const { showToast } = useToast();
  const canChoosePeer = useCanChoosePeer(cycle);
  const filterEligible = (ids: string[]): string[] =>
    ids.filter((id) => canChoosePeer(nomination.subjectId, id));

  const { form, hasDraft, isSubmitting } = useDraftForm<NominationDraft>({
    draftKey: getNominationDraftKey(cycle.id),
    initialValues: { nomineeIds: nomination.nomineeIds },
    isEditingRecord: true,
    schema: z.object({ nomineeIds: nomineeIdsSchema }),
    submit: ({ nomineeIds }) =>
      callFunction(session, nominatePeersContract, {
        cycleId: cycle.id,
        nomineeIds: filterEligible(nomineeIds),
      }),
    onSubmitted() {
      showToast({ message: 'Nominations sent for approval' });
      onSubmitted();
    },
  });

  return {
    nomineeIds: filterEligible(useStore(form.store, ({ values }) => values.nomineeIds)),
    hasChanges: hasDraft,
    isSubmitting,
    changeNominees: (nomineeIds) => form.setFieldValue('nomineeIds', nomineeIds),
    submit: () => form.handleSubmit(),
  };
}
