import { router } from 'expo-router';
import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import type { Goal, GoalFields } from '@/domain/goals/goal';
import type { GoalChange } from '@/domain/goals/goal-change';
import {
  goalDraftSchema,
  goalFormSchema,
  toGoalDraft,
  toGoalFields,
  type GoalDraft,
} from '@/domain/goals/goal-form';
import { getGoalFields, mergeGoalFields } from '@/domain/goals/merge-goal-fields';
import { useToday } from '@/hooks/dates/use-now';
import { useDraftForm, type DraftForm } from '@/hooks/forms/use-draft-form';
import { useQueuedItem } from '@/hooks/outbox/use-outbox-items';
import { useSentToast } from '@/hooks/outbox/use-sent-toast';
import { changeGoalOperation, type GoalItem } from '@/lib/goals/goal-operations';
import { getGoalHref } from '@/lib/goals/goal-routes';
import { getEditDraftName } from '@/lib/outbox/edit-draft';

import { useGoalItems } from './use-goals';

const DEFAULT_DURATION_DAY_COUNT = 90;

export function useNewGoalForm(ownerId: string | null, parentId: string | null): DraftForm<GoalDraft> {
  const { outbox } = useSession();
  const showSentToast = useSentToast();
  const dueDate = addCalendarDays(useToday(), DEFAULT_DURATION_DAY_COUNT);
  const visibility = ownerId === null ? 'everyone' : 'owner_manager';

  return useDraftForm<GoalDraft>({
    draftKey: { area: 'draft', name: `goal/new/${ownerId}/${parentId}`, schema: goalDraftSchema },
    initialValues: { title: '', description: '', dueDate, visibility, parentId, keyResults: [] },
    schema: goalFormSchema,
    usesOutbox: true,
    submit(values, { id }) {
      const change: GoalChange = {
        kind: 'create',
        goalId: id,
        fields: toGoalFields(values),
        changedAt: Date.now(),
      };
      return outbox.enqueue(changeGoalOperation, { ownerId, change }, id);
    },
    onSubmitted(_values, { id }) {
      showSentToast('Goal', id);
      router.replace(getGoalHref({ id, ownerId }));
    },
  });
}

/** Returns the refused item that the form replaces, and the fields that the goal would have had with it. */
export function useRefusedChange(
  goal: Goal,
  itemId?: string,
): { refusedItem?: GoalItem; fields: GoalFields } {
  const item = useGoalItems(goal.id).find(({ id, refusal }) => id === itemId && refusal !== null);
  // Submitting clears the refusal, which must not change the form's draft key.
  const [refusedItem] = useState(item);
  const change = refusedItem?.payload.change;
  return {
    refusedItem,
    fields: change?.kind === 'edit' ? mergeGoalFields(goal, change).fields : getGoalFields(goal),
  };
}

export function useEditGoalForm(
  goal: Goal,
  itemId: string | undefined,
  onSubmitted: () => void,
): DraftForm<GoalDraft> {
  const { outbox } = useSession();
  const showSentToast = useSentToast();
  // An edit would wait behind a refused creation, so the form replaces that instead.
  const isCreationRefused = !!useQueuedItem(goal.id)?.refusal;
  const { refusedItem, fields } = useRefusedChange(goal, isCreationRefused ? goal.id : itemId);
  const draftName = refusedItem ? getEditDraftName(refusedItem.id) : `goal/edit/${goal.id}`;

  return useDraftForm<GoalDraft>({
    draftKey: { area: 'draft', name: draftName, schema: goalDraftSchema },
    initialValues: toGoalDraft(fields),
    schema: goalFormSchema,
    isEditingRecord: !refusedItem,
    usesOutbox: true,
    itemId: refusedItem?.id,
    submit(values, { id, baseValues }) {
      const changeFields = { goalId: goal.id, fields: toGoalFields(values), changedAt: Date.now() };
      const baseFields = toGoalFields(refusedItem ? toGoalDraft(getGoalFields(goal)) : baseValues);
      const change: GoalChange =
        id === goal.id ? { ...changeFields, kind: 'create' } : { ...changeFields, kind: 'edit', baseFields };
      return outbox.enqueue(changeGoalOperation, { ownerId: goal.ownerId, change }, id);
    },
    onSubmitted(_values, { id }) {
      showSentToast('Change', id);
      onSubmitted();
    },
  });
}
