import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { summariseScores } from '@/domain/surveys/describe-survey';
import type { SurveyScores } from '@/domain/surveys/survey-scores';

interface ResultRowProps {
  surveyId: string;
  title: string;
  scores: SurveyScores;
}

export function ResultRow({ surveyId, title, scores }: ResultRowProps): ReactElement {
  return (
    <ListRow
      icon="poll"
      title={title}
      subtitle={summariseScores(scores)}
      onPress={() => router.navigate(`/surveys/${surveyId}`)}
    />
  );
}
