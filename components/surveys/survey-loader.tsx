import type { ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import type { Survey } from '@/domain/surveys/survey';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { createSurveyQuery } from '@/lib/surveys/survey-queries';

interface SurveyLoaderProps {
  surveyId: string;
  children: (survey: Survey) => ReactElement;
}

export function SurveyLoader({ surveyId, children }: SurveyLoaderProps): ReactElement {
  const { status, document: survey, refresh } = useLiveDocument(createSurveyQuery(useSession(), surveyId));
  if (survey) return children(survey);

  return (
    <Screen>
      <LiveStatusView status={status} onRetry={refresh} skeleton={<CardSkeleton />} />
    </Screen>
  );
}
