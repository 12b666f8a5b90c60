import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnsentTextCard } from '@/components/forms/unsent-text-card';
import { LiveList } from '@/components/live-queries/live-list';
import { DeliveryStatus } from '@/components/outbox/delivery-status';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import type { Goal } from '@/domain/goals/goal';
import { getCheckInDraftKey } from '@/hooks/goals/use-check-in-form';
import { useGoalScope } from '@/hooks/goals/use-goal-scope';
import { useCanWriteGoals, useCheckIns, useGoalItems, useOwnerName } from '@/hooks/goals/use-goals';
import { getGoalFormHref } from '@/lib/goals/goal-routes';

import { AddGoalToAgendaButton } from './add-goal-to-agenda-button';
import { CheckInCard } from './check-in-card';
import { GoalHeading } from './goal-heading';
import { ParentGoalLink, SupportingGoals } from './goal-links';
import { GoalLoader } from './goal-loader';
import { GoalReadersNotice } from './goal-readers-notice';
import { HistoryCard } from './history-card';
import { KeyResultList } from './key-result-list';

/** Each check-in shows its own delivery. */
function UnsentChanges({ goalId }: { goalId: string }): ReactElement[] {
  const { outbox } = useSession();

  return useGoalItems(goalId).flatMap((item) => {
    const editHref = outbox.describeItem(item)?.editHref;
    return editHref
      ? [<DeliveryStatus key={item.id} itemId={item.id} onEdit={() => router.navigate(editHref)} />]
      : [];
  });
}

function TextCard({ title, text }: { title: string; text: string }): ReactElement | null {
  if (text === '') return null;

  return (
    <Card style={styles.textCard}>
      <Text role="heading" variant="captionStrong" tone="secondary">
        {title}
      </Text>
      <ExpandableText text={text} />
    </Card>
  );
}

function OwnerActions({ goal }: { goal: Goal }): ReactElement {
  const openEndForm = (): void => router.navigate(getGoalFormHref(goal, 'end'));
  if (goal.outcome !== null) {
    return <Button label="Change outcome or reopen" variant="secondary" onPress={openEndForm} />;
  }

  return (
    <View style={styles.actions}>
      <Button label="Wrap up" variant="secondary" onPress={openEndForm} style={styles.action} />
      <Button
        label="Check in"
        onPress={() => router.navigate(getGoalFormHref(goal, 'check-in'))}
        style={styles.action}
      />
    </View>
  );
}

function GoalDetails({ goal }: { goal: Goal }): ReactElement {
  const { ownerId, visibility } = goal;
  const checkIns = useCheckIns(goal);
  const canWrite = useCanWriteGoals(ownerId);
  const isManager = useGoalScope(ownerId).access === 'manager';

  return (
    <Screen
      title={ownerId === null ? 'Company goal' : 'Goal'}
      subtitle={useOwnerName(ownerId)}
      scrollable={false}
      actions={
        canWrite && (
          <IconButton
            icon="edit"
            label="Edit goal"
            filled
            onPress={() => router.navigate(getGoalFormHref(goal, 'edit'))}
          />
        )
      }
      footer={canWrite ? <OwnerActions goal={goal} /> : isManager && <AddGoalToAgendaButton goal={goal} />}
    >
      <LiveList
        result={checkIns}
        renderItem={({ item }) => <CheckInCard checkIn={item} keyResults={goal.keyResults} />}
        header={
          <View style={styles.header}>
            <GoalHeading goal={goal} />
            <GoalReadersNotice ownerId={ownerId} visibility={visibility} />
            <UnsentChanges goalId={goal.id} />
            {goal.outcome !== null && (
              <UnsentTextCard
                draftKey={getCheckInDraftKey(goal.id)}
                selectText={({ note }) => note}
                message="This goal was wrapped up before you sent this check-in."
              />
            )}
            {goal.outcome !== null && <TextCard title="Reflection" text={goal.reflection} />}
            <HistoryCard
              goal={goal}
              checkIns={checkIns.items}
              isComplete={checkIns.status === 'ready' && !checkIns.hasMore}
            />
            <KeyResultList keyResults={goal.keyResults} />
            <TextCard title="Description" text={goal.description} />
            <ParentGoalLink parentId={goal.parentId} />
            {visibility === 'everyone' && <SupportingGoals goal={goal} />}
            <SectionHeader compact title="Check-ins" />
          </View>
        }
        empty={
          <Notice inline icon="history" message="No check-ins yet. Each one appears here and on the chart." />
        }
      />
    </Screen>
  );
}

export function GoalScreen(): ReactElement {
  return <GoalLoader title="Goal">{(goal) => <GoalDetails goal={goal} />}</GoalLoader>;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  textCard: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
