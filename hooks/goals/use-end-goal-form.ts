import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import {
  applyEndDraft,
  createEndFormSchema,
  endDraftSchema,
  type EndDraft,
} from '@/domain/goals/end-goal-form';
import type { Goal } from '@/domain/goals/goal';
import type { GoalChange } from '@/domain/goals/goal-change';
import { getGoalFields } from '@/domain/goals/merge-goal-fields';
import { useToday } from '@/hooks/dates/use-now';
import { useDraftForm, type DraftForm } from '@/hooks/forms/use-draft-form';
import { useSentToast } from '@/hooks/outbox/use-sent-toast';
import { changeGoalOperation } from '@/lib/goals/goal-operations';
import { getEditDraftName } from '@/lib/outbox/edit-draft';

import { useRefusedChange } from './use-goal-form';

const DEFAULT_EXTENSION_DAY_COUNT = 30;

export function useEndGoalForm(
  goal: Goal,
  itemId: string | undefined,
  onSubmitted: () => void,
): DraftForm<EndDraft> {
  const { outbox } = useSession();
  const showSentToast = useSentToast();
  const today = useToday();
  const { refusedItem, fields } = useRefusedChange(goal, itemId);
  // The displayed fields, so that a concurrent outcome from another device is detected as a conflict.
  const [baseFields] = useState(() => getGoalFields(goal));
  const dueDate = addCalendarDays(goal.dueDate > today ? goal.dueDate : today, DEFAULT_EXTENSION_DAY_COUNT);
  const draftName = refusedItem ? getEditDraftName(refusedItem.id) : `goal/end/${goal.id}`;

  return useDraftForm<EndDraft>({
    draftKey: { area: 'draft', name: draftName, schema: endDraftSchema },
    initialValues: { choice: fields.outcome, reflection: fields.reflection, dueDate },
    schema: createEndFormSchema(goal, today),
    hasContent: ({ reflection }) => reflection !== fields.reflection,
    usesOutbox: true,
    itemId: refusedItem?.id,
    submit(values, { id }) {
      const changeFields = { goalId: goal.id, fields: applyEndDraft(baseFields, values), baseFields };
      const change: GoalChange = { ...changeFields, kind: 'edit', changedAt: Date.now() };
      return outbox.enqueue(changeGoalOperation, { ownerId: goal.ownerId, change }, id);
    },
    onSubmitted({ choice }, { id }) {
      showSentToast(choice === 'carried' ? 'New date' : 'Outcome', id);
      onSubmitted();
    },
  });
}
