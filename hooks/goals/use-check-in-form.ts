import { useSession } from '@/context/session-context';
import {
  checkInDraftSchema,
  createCheckInFormSchema,
  toCheckInChange,
  type CheckInDraft,
} from '@/domain/goals/check-in-form';
import type { Goal } from '@/domain/goals/goal';
import { useDraftForm, type DraftForm } from '@/hooks/forms/use-draft-form';
import { useSentToast } from '@/hooks/outbox/use-sent-toast';
import { changeGoalOperation } from '@/lib/goals/goal-operations';
import type { StorageKey } from '@/lib/storage/member-storage';

export function getCheckInDraftKey(goalId: string): StorageKey<CheckInDraft> {
  return { area: 'draft', name: `goal/check-in/${goalId}`, schema: checkInDraftSchema };
}

export function useCheckInForm(goal: Goal, onSubmitted: () => void): DraftForm<CheckInDraft> {
  const { outbox } = useSession();
  const showSentToast = useSentToast();

  return useDraftForm<CheckInDraft>({
    draftKey: getCheckInDraftKey(goal.id),
    initialValues: { status: 'on_track', valueTexts: {}, note: '' },
    schema: createCheckInFormSchema(goal),
    hasContent: ({ valueTexts, note }) =>
      [note, ...Object.values(valueTexts)].some((text) => text.trim() !== ''),
    usesOutbox: true,
    submit(values, { id }) {
      const change = toCheckInChange(goal, values, Date.now());
      return outbox.enqueue(changeGoalOperation, { ownerId: goal.ownerId, change }, id);
    },
    onSubmitted(_values, { id }) {
      showSentToast('Check-in', id);
      onSubmitted();
    },
  });
}
