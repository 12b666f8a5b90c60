import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useCurrentMember } from '@/context/identity-context';
import { isAcceptingResponses, type Survey } from '@/domain/surveys/survey';
import { useToday } from '@/hooks/dates/use-now';

import { OpenSurvey } from './open-survey';
import { SharedResults } from './shared-results';
import { SurveyLoader } from './survey-loader';
import { SurveyResults } from './survey-results';

function SurveyView({ survey }: { survey: Survey }): ReactElement {
  const { role } = useCurrentMember();
  const today = useToday();

  if (role !== 'admin') return <SharedResults survey={survey} />;
  if (survey.status === 'closed') return <SurveyResults survey={survey} />;
  if (isAcceptingResponses(survey, today)) return <OpenSurvey survey={survey} />;
  return (
    <Screen title={survey.name}>
      <EmptyState
        icon="hourglass-top"
        title="Working out the results"
        message="The individual answers are then deleted. You can leave: we’ll tell you when it’s done."
      />
    </Screen>
  );
}

export function SurveyScreen(): ReactElement {
  const { surveyId } = useLocalSearchParams<{ surveyId: string }>();
  return <SurveyLoader surveyId={surveyId}>{(survey) => <SurveyView survey={survey} />}</SurveyLoader>;
}
