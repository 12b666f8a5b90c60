import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useSession } from '@/context/session-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { formatAgendaText } from '@/domain/goals/goal';
import { useMember } from '@/hooks/directory/use-directory';
import { GOAL_PAGE_SIZE } from '@/lib/goals/goal-queries';

import { MemberGoals } from './member-goals';

interface MeetingGoalsProps {
  reportId: string;
  /** Undefined while the agenda is read-only. */
  onAddToAgenda: ((text: string) => void) | undefined;
}

/** The report's open goals, in the 1:1 editor. */
export function MeetingGoals({ reportId, onAddToAgenda }: MeetingGoalsProps): ReactElement {
  const { memberId } = useSession();
  const report = useMember(reportId);

  return (
    <MemberGoals
      memberId={reportId}
      title={reportId === memberId ? 'Your goals' : `${getFirstName(report)}’s goals`}
      maxCount={GOAL_PAGE_SIZE}
      renderAction={(goal) =>
        onAddToAgenda && (
          <Button
            label="Add to agenda"
            accessibilityLabel={`Add to agenda: ${goal.title}`}
            icon="playlist-add"
            variant="ghost"
            compact
            onPress={() => onAddToAgenda(formatAgendaText(goal))}
          />
        )
      }
    />
  );
}
