import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/context/session-context';
import { countSurveyResponsesContract } from '@/domain/surveys/survey-contracts';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { callFunction } from '@/lib/callables/call-function';

// Firestore has no listener for a count.
const REFRESH_INTERVAL_MS = 30_000;

export function useResponseCount(surveyId: string): UseQueryResult<number> {
  const session = useSession();
  return useQuery({
    queryKey: ['survey-response-count', surveyId],
    queryFn: async () =>
      (await callFunction(session, countSurveyResponsesContract, { surveyId })).responseCount,
    enabled: useIsOnline(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
