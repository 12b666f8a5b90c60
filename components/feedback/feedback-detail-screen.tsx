import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequestTopic } from '@/components/feedback-requests/request-topic';
import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { createAnsweredRequestQuery } from '@/lib/feedback-requests/feedback-request-queries';
import { createFeedbackQuery } from '@/lib/feedback/feedback-queries';

import { FeedbackCard } from './feedback-card';

export function FeedbackDetailScreen(): ReactElement {
  const { feedbackId } = useLocalSearchParams<{ feedbackId: string }>();
  const session = useSession();
  const { document, status, refresh } = useLiveDocument(createFeedbackQuery(session, feedbackId));
  const { document: request } = useLiveDocument(
    document ? createAnsweredRequestQuery(session, document) : null,
  );

  return (
    <Screen title="Feedback">
      {request && <RequestTopic request={request} />}
      {document ? (
        <FeedbackCard feedback={document} />
      ) : (
        <LiveStatusView status={status} onRetry={refresh} skeleton={<CardSkeleton count={1} />} />
      )}
    </Screen>
  );
}
