import type { ReactElement } from 'react';

import { AddToAgendaLauncher } from '@/components/one-on-ones/add-to-agenda-buttons';
import { Button } from '@/components/ui/button';
import { useSession } from '@/context/session-context';
import { formatAgendaText, type Goal } from '@/domain/goals/goal';
import { findCurrentPair } from '@/domain/one-on-ones/pair';
import { useMember } from '@/hooks/directory/use-directory';

/** For the manager of the goal's owner. Both of them can read the goal, so the sheet needs no warning. */
export function AddGoalToAgendaButton({ goal }: { goal: Goal }): ReactElement | null {
  const pair = findCurrentPair(useMember(useSession().memberId), useMember(goal.ownerId ?? ''));
  if (!pair) return null;

  return (
    <AddToAgendaLauncher
      key={goal.id}
      pair={pair}
      source={{ id: `goal/${goal.id}`, text: formatAgendaText(goal) }}
      renderControl={(openSheet) => (
        <Button
          label="Add to next 1:1"
          accessibilityLabel={`Add to next 1:1: ${goal.title}`}
          icon="playlist-add"
          variant="ghost"
          compact
          onPress={openSheet}
        />
      )}
    />
  );
}
