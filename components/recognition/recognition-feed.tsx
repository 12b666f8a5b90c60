import type { ReactElement } from 'react';

import { LiveList } from '@/components/live-queries/live-list';
import { useFeedRecognition, useRecognitionFeed } from '@/hooks/recognition/use-recognition-feed';

import { RecognitionCard } from './recognition-card';

interface RecognitionFeedProps {
  /** Null lists the whole organisation's recognition. */
  recipientId: string | null;
  header: ReactElement;
  empty: ReactElement;
}

/** Each card subscribes to its own recognition, so that an applause renders no other part of the list. */
function FeedCard({ recipientId, id }: { recipientId: string | null; id: string }): ReactElement | null {
  const recognition = useFeedRecognition(recipientId, id);
  return recognition ? <RecognitionCard recognition={recognition} /> : null;
}

export function RecognitionFeed({ recipientId, header, empty }: RecognitionFeedProps): ReactElement {
  const result = useRecognitionFeed(recipientId);
  return (
    <LiveList
      result={result}
      renderItem={({ item }) => <FeedCard recipientId={recipientId} id={item.id} />}
      header={header}
      empty={empty}
    />
  );
}
