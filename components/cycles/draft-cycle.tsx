import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RuleList } from '@/components/reviews/rule-list';
import { ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/context/session-context';
import { deleteCycleContract } from '@/domain/cycles/cycle-contracts';
import { MORNING_HOUR } from '@/domain/cycles/cycle-dates';
import { describeCycleSettings } from '@/domain/cycles/describe-cycle-settings';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { findLaunchBlocker, listSmallPools } from '@/domain/cycles/launch-checks';
import { planAssignments, planUpwardAssignments } from '@/domain/cycles/plan-assignments';
import { formatLongCalendarDate } from '@/domain/dates/format-date';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { describeCycleVisibility } from '@/domain/reviews/describe-review';
import { formatCount } from '@/domain/text/format-count';
import { useAction } from '@/hooks/actions/use-action';
import { useScheduleLaunch } from '@/hooks/cycles/use-cycle-actions';
import { useMembersById } from '@/hooks/directory/use-directory';
import { useFocusedCallback } from '@/hooks/navigation/use-focused-callback';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { callFunction } from '@/lib/callables/call-function';
import { getCycleDraftKey } from '@/lib/cycles/cycle-draft';

import type { LoadedCycle } from './cycle-loader';
import { DraftParticipantsSheet } from './draft-participants-sheet';
import { FormPreviewSheet } from './form-preview-sheet';
import { LaunchButtons } from './launch-buttons';
import { LaunchSummary } from './launch-summary';
import { ParticipantsRow } from './participants-row';

// A launch freezes the saved questions, so edits that exist only on this phone would be lost.
const UNSAVED_CHANGES_MESSAGE =
  'You have changes that aren’t saved yet. Save or discard them before you launch.';

export function DraftCycle({
  cycle,
  participants,
  onLaunch,
}: LoadedCycle & { onLaunch: () => unknown }): ReactElement {
  const session = useSession();
  const membersById = useMembersById();
  const { settings } = cycle;
  const plan = planAssignments(participants.participantIds, membersById);
  const upwardAssignments = settings.hasUpwardReviews
    ? planUpwardAssignments(plan.participantIds, membersById)
    : [];
  const hasUnsavedChanges = useStoredValue(getCycleDraftKey(cycle.id)) !== undefined;
  const reasonCode = findLaunchBlocker(cycle, plan.participantIds.length);
  const blocker = hasUnsavedChanges ? UNSAVED_CHANGES_MESSAGE : reasonCode && getReasonMessage(reasonCode);
  const schedule = useScheduleLaunch(cycle.id);
  const [sheet, setSheet] = useState<'menu' | 'preview' | 'participants' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openEditor = (): void => router.navigate(`/cycles/edit?cycleId=${cycle.id}`);
  const returnToCycles = useFocusedCallback(() => router.dismissTo('/cycles'));
  const deleteCycle = useAction(async () => {
    await callFunction(session, deleteCycleContract, { cycleId: cycle.id });
    await session.storage.remove(getCycleDraftKey(cycle.id));
    returnToCycles();
  });

  return (
    <Screen
      title={cycle.name}
      subtitle={`${cycle.scheduledById === undefined ? 'Draft' : 'Scheduled'} · admins only`}
      actions={<IconButton icon="more-horiz" label="Cycle options" filled onPress={() => setSheet('menu')} />}
      footer={
        <LaunchButtons
          cycle={cycle}
          assignmentCount={plan.assignments.length + upwardAssignments.length}
          smallPoolCount={listSmallPools(upwardAssignments).length}
          disabled={blocker !== null}
          onLaunch={onLaunch}
        />
      }
    >
      {blocker && (
        <Notice tone="warning" message={blocker} action={{ label: 'Edit cycle', onPress: openEditor }} />
      )}
      {cycle.scheduledById !== undefined && (
        <Notice
          tone="success"
          icon="schedule-send"
          message={`It launches by itself on ${formatLongCalendarDate(cycle.startDate)} at ${MORNING_HOUR}:00. You can edit it until then.`}
          action={{ label: 'Cancel the schedule', onPress: () => schedule.run(false) }}
        />
      )}
      <ListGroup>
        <ListRow
          icon="event"
          iconTone="info"
          title={formatCycleDates(cycle)}
          subtitle="Edit the name, dates or questions"
          onPress={openEditor}
        />
        <ListRow
          icon="tune"
          iconTone="info"
          title="Reviews and results"
          subtitle={describeCycleSettings(settings)}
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
      {plan.assignments.length > 0 && (
        <LaunchSummary plan={plan} upwardAssignments={upwardAssignments} settings={settings} />
      )}
      <RuleList icon="lock" title="Who sees what, and when" rules={describeCycleVisibility(settings)} />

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
      <FormPreviewSheet visible={sheet === 'preview'} cycle={cycle} onClose={closeSheet} />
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
