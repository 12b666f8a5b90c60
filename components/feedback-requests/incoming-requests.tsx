import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { useIncomingRequests, type IncomingRequest } from '@/hooks/feedback-requests/use-incoming-requests';
import { useOptimisticItems } from '@/hooks/outbox/use-outbox-items';
import { reopenFeedbackRequestOperation } from '@/lib/feedback-requests/feedback-request-operations';

import { IncomingRequestCard } from './incoming-request-card';

export function IncomingRequests(): ReactElement {
  const { items, hasMore, loadMore } = useIncomingRequests();
  const reopenedIds = useOptimisticItems(reopenFeedbackRequestOperation).map(
    ({ payload }) => payload.requestId,
  );
  const [changesById, setChangesById] = useState<
    Record<string, { request: IncomingRequest; isDeclined: boolean }>
  >({});
  // `items` lacks a request from its decline until its Undo is delivered, but its card keeps its position.
  const retainedRequests = Object.values(changesById)
    .filter(({ request, isDeclined }) => isDeclined || reopenedIds.includes(request.id))
    .map(({ request }) => request)
    .filter(({ id }) => !items.some((item) => item.id === id));
  const requests = [...items, ...retainedRequests].sort(
    (first, second) => second.createdAt - first.createdAt || second.id.localeCompare(first.id),
  );

  return (
    <>
      {requests.length > 0 && <SectionHeader compact title="Waiting for you" />}
      {requests.map((request) => (
        <IncomingRequestCard
          key={request.id}
          request={request}
          isDeclined={changesById[request.id]?.isDeclined ?? false}
          onDeclinedChange={(isDeclined) =>
            setChangesById((changes) => ({ ...changes, [request.id]: { request, isDeclined } }))
          }
        />
      ))}
      {hasMore && <Button label="Show older requests" variant="secondary" onPress={loadMore} />}
    </>
  );
}
