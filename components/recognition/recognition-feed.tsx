import type { ReactElement } from 'react';

import { LiveList } from '@/components/live-queries/live-list';
import type { Recognition } from '@/domain/recognition/recognition';
import { useRecognitionFeed } from '@/hooks/recognition/use-recognition-feed';

import { RecognitionCard } from './recognition-card';

interface RecognitionFeedProps {
  /** Null lists the whole organisation's recognition. */
  recipientId: string | null;
  header: ReactElement;
  empty: ReactElement;
}

function renderRecognition({ item }: { item: Recognition }): ReactElement {
  return <RecognitionCard recognition={item} />;
}

export function RecognitionFeed({ recipientId, header, empty }: RecognitionFeedProps): ReactElement {
  const result = useRecognitionFeed(recipientId);
  return <LiveList result={result} renderItem={renderRecognition} header={header} empty={empty} />;
}
