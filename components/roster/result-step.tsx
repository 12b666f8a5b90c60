import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { describeDelivery, isDeliveryComplete } from '@/domain/members/invitations';
import type { RosterProblem } from '@/domain/roster/roster-problem';
import { formatCount } from '@/domain/text/format-count';
import type { ImportResult } from '@/lib/roster/import-roster';

import { ProblemRow } from './preview-rows';

interface ResultStepProps {
  result: ImportResult;
  previewProblems: readonly RosterProblem[];
}

export function ResultStep({ result, previewProblems }: ResultStepProps): ReactElement {
  const { addedCount, changedCount, deactivatedCount, revokedCount, pendingManagerCount, delivery } = result;
  // The server's refusals come first, because the admin has not seen them yet.
  const problems = [...result.problems, ...previewProblems];

  return (
    <Screen
      showBack={false}
      contentStyle={styles.content}
      footer={<Button label="See members" onPress={() => router.dismissTo('/members')} />}
    >
      <EmptyState icon="check-circle" tone="success" title="Import complete" style={styles.heading} />
      <ListGroup>
        {addedCount > 0 && (
          <ListRow
            icon="group-add"
            title={`${formatCount(addedCount, 'member')} added`}
            subtitle={delivery ? undefined : 'Send their invitations from Members when you’re ready'}
          />
        )}
        {delivery && delivery.queuedCount > 0 && (
          <ListRow icon="forward-to-inbox" title={describeDelivery({ ...delivery, overLimitCount: 0 })} />
        )}
        {changedCount > 0 && <ListRow icon="edit" title={`${formatCount(changedCount, 'member')} updated`} />}
        {deactivatedCount > 0 && (
          <ListRow icon="person-off" title={`${formatCount(deactivatedCount, 'leaver')} deactivated`} />
        )}
        {revokedCount > 0 && (
          <ListRow icon="cancel-schedule-send" title={`${formatCount(revokedCount, 'invitation')} revoked`} />
        )}
        {pendingManagerCount > 0 && (
          <ListRow
            icon="hourglass-top"
            iconTone="info"
            title={`${formatCount(pendingManagerCount, 'move')} to your team ${pendingManagerCount === 1 ? 'waits' : 'wait'} for confirmation`}
            subtitle="They or another admin must agree before you become their manager."
            onPress={() => router.navigate('/manager-changes')}
          />
        )}
      </ListGroup>
      {delivery && !isDeliveryComplete(delivery) && (
        <Notice icon="schedule-send" tone="warning" message={describeDelivery(delivery)} />
      )}
      {problems.length > 0 && (
        <>
          <SectionHeader
            compact
            title={formatCount(problems.length, 'problem')}
            subtitle="Correct your list and import it again. No one is added twice."
          />
          <ExpandableList
            items={problems}
            renderItem={(problem) => (
              <ProblemRow key={`${problem.rowNumber}/${problem.code}`} problem={problem} />
            )}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  heading: { paddingVertical: spacing.sm },
});
