import { useState, type ReactElement } from 'react';

import { MemberSearch } from '@/components/directory/member-search';
import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { getFirstName } from '@/domain/directory/directory-member';
import type { Goal } from '@/domain/goals/goal';
import { describeTimeLeft } from '@/domain/goals/goal-attention';
import { useToday } from '@/hooks/dates/use-now';
import { useColleagues } from '@/hooks/directory/use-colleagues';
import { useMembers } from '@/hooks/directory/use-directory';
import { useParentGoal } from '@/hooks/goals/use-goals';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createOpenGoalsQuery } from '@/lib/goals/goal-queries';
import { parseOwnerSegment } from '@/lib/goals/goal-routes';

const LABEL = 'Supports';
const SEARCH_TAB = 'search';

interface ParentChoiceProps {
  /** Undefined for a new goal. */
  goalId: string | undefined;
  onSelect: (parent: Goal) => void;
}

function ParentOptions({
  ownerId,
  goalId,
  onSelect,
}: ParentChoiceProps & { ownerId: string | null }): ReactElement {
  const today = useToday();
  const result = useLiveQuery(createOpenGoalsQuery(useSession(), { access: 'public', ownerId }));
  const goals = result.items.filter(({ id, parentId }) => id !== goalId && parentId !== goalId);

  return (
    <>
      {goals.length === 0 ? (
        <LiveStatusView
          status={result.status}
          onRetry={result.refresh}
          empty={
            <EmptyState
              icon="flag"
              tone="neutral"
              title="No goal to support here"
              message="It must be open, and visible to everyone."
            />
          }
        />
      ) : (
        <ListGroup>
          {goals.map((goal) => (
            <ListRow
              key={goal.id}
              icon="flag"
              title={goal.title}
              subtitle={describeTimeLeft(goal.dueDate, today)}
              chevron={false}
              onPress={() => onSelect(goal)}
            />
          ))}
        </ListGroup>
      )}
      {result.hasMore && <Button label="Show more" variant="ghost" compact onPress={result.loadMore} />}
    </>
  );
}

function ParentPicker(props: ParentChoiceProps): ReactElement {
  const { id: memberId, managerId } = useCurrentMember();
  const colleagues = useColleagues();
  const [colleagueIds, setColleagueIds] = useState(managerId ? [managerId] : []);
  const [tab, setTab] = useState('company');
  const options = [
    { value: 'company', label: 'Company' },
    ...useMembers(colleagueIds).map((colleague) => ({ value: colleague.id, label: getFirstName(colleague) })),
    { value: memberId, label: 'Mine' },
    { value: SEARCH_TAB, label: 'Someone else' },
  ];

  function showColleague({ id }: { id: string }): void {
    setColleagueIds([...new Set([...colleagueIds, id])]);
    setTab(id);
  }

  return (
    <>
      <ChipTabs options={options} value={tab} onChange={setTab} />
      {tab === SEARCH_TAB ? (
        <MemberSearch members={colleagues} onSelect={showColleague} />
      ) : (
        <ParentOptions {...props} ownerId={parseOwnerSegment(tab)} />
      )}
    </>
  );
}

interface ParentGoalFieldProps extends Pick<ParentChoiceProps, 'goalId'> {
  parentId: string | null;
  onChange: (parentId: string | null) => void;
}

export function ParentGoalField({ goalId, parentId, onChange }: ParentGoalFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // Offline, the picker's copy is the only source of the title.
  const [pickedParent, setPickedParent] = useState<Goal | null>(null);
  const { status, document: parent } = useParentGoal(parentId);
  const isUnknown = status === 'loading' || status === 'unavailable';
  const knownTitle = pickedParent?.id === parentId ? pickedParent.title : 'Another goal';
  const title = isUnknown ? knownTitle : parent?.title;

  function selectParent(goal: Goal | null): void {
    setPickedParent(goal);
    onChange(goal?.id ?? null);
    setIsOpen(false);
  }

  return (
    <Field label={LABEL} hint="Optional. Each goal keeps its own progress.">
      <FieldButton
        label={LABEL}
        valueText={title}
        placeholder="No other goal"
        icon="account-tree"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title="Which goal does it support?"
        onClose={() => setIsOpen(false)}
        footer={
          title && <Button label="Remove the link" variant="secondary" onPress={() => selectParent(null)} />
        }
      >
        <ParentPicker goalId={goalId} onSelect={selectParent} />
      </BottomSheet>
    </Field>
  );
}
