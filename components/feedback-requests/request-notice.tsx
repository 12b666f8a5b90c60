import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { navigateBack } from '@/components/ui/screen';
import { useToast } from '@/context/toast-context';
import type { FeedbackRequest } from '@/domain/feedback-requests/feedback-request';
import { useSetDeclined } from '@/hooks/feedback-requests/use-request-actions';

import { RequestTopic } from './request-topic';

const CLOSED_MESSAGES = {
  answered: 'You’ve already answered this request.',
  declined: 'You declined this request. You can still answer it.',
  withdrawn: 'This request was withdrawn. You can still send your feedback.',
};

/** Shows the topic of the request that the form answers. */
export function RequestNotice({
  request,
  hasDraft,
}: {
  request: FeedbackRequest;
  hasDraft: boolean;
}): ReactElement {
  const { showToast } = useToast();
  const undo = useSetDeclined(request.id, () => showToast({ message: 'The request is waiting again' }));
  const decline = useSetDeclined(request.id, () => {
    navigateBack();
    showToast({
      message: hasDraft ? 'Declined. Your draft is in Give feedback.' : 'Request declined',
      tone: 'info',
      action: { label: 'Undo', onPress: () => void undo.run(false) },
    });
  });

  return (
    <RequestTopic request={request}>
      {request.status === 'pending' ? (
        <Button
          label="Decline"
          variant="secondary"
          compact
          onPress={() => decline.run(true)}
          style={styles.decline}
        />
      ) : (
        <Notice inline message={CLOSED_MESSAGES[request.status]} />
      )}
    </RequestTopic>
  );
}

const styles = StyleSheet.create({
  decline: { alignSelf: 'flex-start' },
});
