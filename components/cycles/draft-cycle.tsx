import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { deleteCycleContract } from '@/domain/cycles/cycle-contracts';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { planAssignments, type AssignmentPlan } from '@/domain/cycles/plan-assignments';
import { formatLongCalendarDate } from '@/domain/dates/format-date';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { formatCount } from '@/domain/text/format-count';
import { useAction } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { useMembersById } from '@/hooks/directory/use-directory';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { callFunction } from '@/lib/callables/call-function';
import { getCycleDraftKey } from '@/lib/cycles/cycle-draft';

import type { LoadedCycle } from './cycle-loader';
import { DraftParticipantsSheet } from './draft-participants-sheet';
import { FormPreviewSheet } from './form-preview-sheet';
import { LaunchSummary } from './launch-summary';
import { ParticipantsRow } from './participants-row';

function findLaunchBlocker(cycle: Cycle, plan: AssignmentPlan, hasUnsavedChanges: boolean): string | null {
  // A launch freezes the saved questions, so edits that exist only on this phone would be lost.
  if (hasUnsavedChanges)
    return 'You have changes that aren’t saved yet. Save or discard them before you launch.';
  if (cycle.questions.length === 0) return getReasonMessage('cycle_has_no_questions');
  return plan.participantIds.length === 0 ? getReasonMessage('cycle_has_no_participants') : null;
}

function describeDateWarning({ startDate, dueDate }: Cycle, today: string): string | null {
  if (today > dueDate) return 'The due date has passed, so every review will be overdue at once.';
  if (today >= startDate) return null;
  return `This cycle isn’t due to start until ${formatLongCalendarDate(startDate)}. Launching opens it today.`;
}

export function DraftCycle({
  cycle,
  participants,
  onLaunch,
}: LoadedCycle & { onLaunch: () => unknown }): ReactElement {
  const session = useSession();
  const plan = planAssignments(participants.participantIds, useMembersById());
  const dateWarning = describeDateWarning(cycle, useToday());
  const hasUnsavedChanges = useStoredValue(getCycleDraftKey(cycle.id)) !== undefined;
  const blocker = findLaunchBlocker(cycle, plan, hasUnsavedChanges);
  const [sheet, setSheet] = useState<'menu' | 'preview' | 'participants' | 'launch' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openEditor = (): void => router.navigate(`/cycles/edit?cycleId=${cycle.id}`);
  const deleteCycle = useAction(async () => {
    await callFunction(session, deleteCycleContract, { cycleId: cycle.id });
    await session.storage.remove(getCycleDraftKey(cycle.id));
    router.dismissTo('/cycles');
  });

  return (
    <Screen
      title={cycle.name}
      subtitle="Draft · admins only"
      actions={<IconButton icon="more-horiz" label="Cycle options" filled onPress={() => setSheet('menu')} />}
      footer={
        <Button
          label="Launch cycle"
          icon="rocket-launch"
          disabled={blocker !== null}
          onPress={() => setSheet('launch')}
        />
      }
    >
      {blocker && (
        <Notice tone="warning" message={blocker} action={{ label: 'Edit cycle', onPress: openEditor }} />
      )}
      <ListGroup>
        <ListRow
          icon="event"
          iconTone="info"
          title={formatCycleDates(cycle)}
          subtitle="Edit the name, dates or questions"
          onPress={openEditor}
        />
        {cycle.questions.length > 0 && (
          <ListRow
            icon="quiz"
            title={formatCount(cycle.questions.length, 'question')}
            subtitle="Preview the form"
            onPress={() => setSheet('preview')}
          />
        )}
        <ParticipantsRow
          participantIds={plan.participantIds}
          onPress={hasUnsavedChanges ? openEditor : () => setSheet('participants')}
        />
      </ListGroup>
      {plan.assignments.length > 0 && <LaunchSummary plan={plan} />}

      <ActionSheet
        visible={sheet === 'menu'}
        title="Cycle options"
        onClose={closeSheet}
        actions={[
          { label: 'Edit', icon: 'edit', onPress: openEditor },
          {
            label: 'Duplicate',
            icon: 'content-copy',
            onPress: () => router.navigate(`/cycles/edit?sourceId=${cycle.id}`),
          },
          {
            label: 'Delete draft',
            icon: 'delete-outline',
            destructive: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      <DraftParticipantsSheet
        visible={sheet === 'participants'}
        cycle={cycle}
        participants={participants}
        onClose={closeSheet}
      />
      <FormPreviewSheet visible={sheet === 'preview'} questions={cycle.questions} onClose={closeSheet} />
      <ConfirmSheet
        visible={sheet === 'launch'}
        title="Launch this cycle?"
        message={`This assigns ${formatCount(plan.assignments.length, 'review')} and tells each reviewer. The questions can’t be changed afterwards.`}
        confirmLabel="Launch now"
        onConfirm={onLaunch}
        onClose={closeSheet}
      >
        {dateWarning && <Notice tone="warning" icon="event" message={dateWarning} />}
      </ConfirmSheet>
      <ConfirmSheet
        visible={sheet === 'delete'}
        title="Delete this draft?"
        message="Its questions and its list of participants are deleted with it."
        confirmLabel="Delete"
        destructive
        onConfirm={() => deleteCycle.run()}
        onClose={closeSheet}
      />
    </Screen>
  );
}
