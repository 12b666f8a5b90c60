import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/components/ui/screen';
import type { Goal } from '@/domain/goals/goal';
import { idSchema } from '@/domain/validation/field-schemas';
import { useEditGoalForm, useNewGoalForm } from '@/hooks/goals/use-goal-form';
import { useCanWriteGoals } from '@/hooks/goals/use-goals';
import { parseOwnerSegment } from '@/lib/goals/goal-routes';

import { GoalForm } from './goal-form';
import { GoalLoader, NotOwnerScreen } from './goal-loader';

function NewGoalForm({ ownerId, parentId }: Pick<Goal, 'ownerId' | 'parentId'>): ReactElement {
  const draftForm = useNewGoalForm(ownerId, parentId);
  return (
    <GoalForm
      title={ownerId === null ? 'New company goal' : 'New goal'}
      ownerId={ownerId}
      draftForm={draftForm}
    />
  );
}

export function NewGoalScreen(): ReactElement {
  const { owner, parentId } = useLocalSearchParams<{ owner: string; parentId?: string }>();
  const ownerId = parseOwnerSegment(owner);
  if (!useCanWriteGoals(ownerId)) return <NotOwnerScreen ownerId={ownerId} />;

  return (
    <NewGoalForm key={parentId} ownerId={ownerId} parentId={idSchema.safeParse(parentId).data ?? null} />
  );
}

function EditGoalForm({ goal, itemId }: { goal: Goal; itemId: string | undefined }): ReactElement {
  const draftForm = useEditGoalForm(goal, itemId, navigateBack);
  return <GoalForm title="Edit goal" ownerId={goal.ownerId} goalId={goal.id} draftForm={draftForm} />;
}

export function EditGoalScreen(): ReactElement {
  return (
    <GoalLoader title="Edit goal" isForm>
      {(goal, itemId) => <EditGoalForm goal={goal} itemId={itemId} />}
    </GoalLoader>
  );
}
