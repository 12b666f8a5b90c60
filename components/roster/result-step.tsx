import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { describeDelivery, isDeliveryComplete } from '@/domain/members/invitations';
import type { RosterProblem } from '@/domain/roster/roster-problem';
import { formatCount } from '@/domain/text/format-count';
import type { ImportResult } from '@/lib/roster/import-roster';

import { ProblemRow } from './preview-rows';

const MAX_LISTED_PROBLEM_COUNT = 20;

interface ResultStepProps {
  result: ImportResult;
  previewProblems: readonly RosterProblem[];
}

export function ResultStep({ result, previewProblems }: ResultStepProps): ReactElement {
  const { addedCount, changedCount, delivery } = result;
  // The server's refusals come first, because the admin has not seen them yet.
  const problems = [...result.problems, ...previewProblems];
  const problemCount = problems.length;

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
        {changedCount > 0 && <ListRow icon="edit" title={`${formatCount(changedCount, 'member')} updated`} />}
        {delivery && delivery.queuedCount > 0 && (
          <ListRow icon="mark-email-read" title={describeDelivery({ ...delivery, overLimitCount: 0 })} />
        )}
        {problemCount > 0 && (
          <ListRow
            icon="warning-amber"
            iconTone="warning"
            title={`${formatCount(problemCount, 'row')} had a problem`}
            subtitle="Correct your list and import it again. No one is added twice."
          />
        )}
        {problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map((problem, index) => (
          <ProblemRow key={index} problem={problem} />
        ))}
      </ListGroup>
      {delivery && !isDeliveryComplete(delivery) && (
        <Notice icon="schedule-send" tone="warning" message={describeDelivery(delivery)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  heading: { paddingVertical: spacing.sm },
});
