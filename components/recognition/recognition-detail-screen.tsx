import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { createRecognitionQuery } from '@/lib/recognition/recognition-queries';

import { RecognitionCard } from './recognition-card';

export function RecognitionDetailScreen(): ReactElement {
  const { recognitionId } = useLocalSearchParams<{ recognitionId: string }>();
  const { document, status, refresh } = useLiveDocument(createRecognitionQuery(useSession(), recognitionId));

  return (
    <Screen title="Recognition">
      {document ? (
        <RecognitionCard recognition={document} />
      ) : (
        <LiveStatusView status={status} onRetry={refresh} skeleton={<CardSkeleton count={1} />} />
      )}
    </Screen>
  );
}
