import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { DeliveryStatus } from '@/components/outbox/delivery-status';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack, Screen } from '@/components/ui/screen';
import { useSession } from '@/context/session-context';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { useAction } from '@/hooks/actions/use-action';
import { useOptimisticItems, useQueuedItem } from '@/hooks/outbox/use-outbox-items';
import { useOwnSurveys } from '@/hooks/surveys/use-own-surveys';
import type { OutboxItem } from '@/lib/outbox/outbox-operation';
import { submitSurveyResponseOperation } from '@/lib/surveys/survey-operations';

import { AnswerForm } from './answer-form';

function AnsweredScreen(): ReactElement {
  return (
    <Screen footer={<Button label="Done" onPress={navigateBack} />}>
      <EmptyState
        icon="task-alt"
        tone="success"
        title="Thank you"
        message="Your answers are in, without your name. This phone keeps no copy."
      />
    </Screen>
  );
}

function QueuedScreen({ item: { id, refusal } }: { item: OutboxItem }): ReactElement {
  const { outbox } = useSession();
  const dismiss = useAction(async () => {
    navigateBack();
    await outbox.discard(id);
  });

  return refusal ? (
    <Screen footer={<Button label="Done" onPress={() => dismiss.run()} />}>
      <EmptyState
        icon="block"
        tone="warning"
        // After a lost response, the answers may have counted before the close.
        title={refusal === 'survey_closed' ? 'Answering has ended' : 'These answers weren’t accepted'}
        message={`${getReasonMessage(refusal)} This phone has erased its copy.`}
      />
    </Screen>
  ) : (
    <Screen footer={<Button label="Done" onPress={navigateBack} />}>
      <EmptyState
        icon="schedule-send"
        title="Your answers are saved"
        message="They count once they arrive, if the survey is still open. This phone then erases its copy."
      />
      <Card>
        <DeliveryStatus itemId={id} />
      </Card>
    </Screen>
  );
}

export function AnswerScreen(): ReactElement {
  const { surveyId } = useLocalSearchParams<{ surveyId: string }>();
  const { status, isSynced, items, refresh } = useOwnSurveys();
  const ownSurvey = items.find(({ survey }) => survey.id === surveyId);
  const sentItem = useOptimisticItems(submitSurveyResponseOperation).find(
    ({ payload }) => payload.surveyId === surveyId,
  );
  const queuedItem = useQueuedItem(sentItem?.id ?? '');

  if (queuedItem) return <QueuedScreen item={queuedItem} />;
  if (sentItem || ownSurvey?.isAnswered) return <AnsweredScreen />;
  if (ownSurvey) return <AnswerForm key={surveyId} survey={ownSurvey.survey} />;
  return (
    <Screen>
      <LiveStatusView
        // The stored copy can predate the survey that a notification has just announced.
        status={status === 'ready' && !isSynced ? 'loading' : status}
        onRetry={refresh}
        empty={
          <EmptyState
            icon="event-busy"
            tone="neutral"
            title="Nothing to answer"
            message="This survey has closed, or it asks other people."
            action={{ label: 'See survey results', onPress: () => router.replace('/surveys') }}
          />
        }
      />
    </Screen>
  );
}
