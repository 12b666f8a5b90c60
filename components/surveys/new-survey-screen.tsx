import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/context/session-context';
import type { Survey } from '@/domain/surveys/survey';
import { createSurveyInput, SURVEY_TEMPLATES } from '@/domain/surveys/survey-templates';
import { useToday } from '@/hooks/dates/use-now';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { createAudienceQuery } from '@/lib/surveys/survey-queries';

import { SurveyEditor } from './survey-editor';
import { SurveyLoader } from './survey-loader';

function NextRoundEditor({ source }: { source: Survey }): ReactElement {
  const today = useToday();
  const {
    status,
    document: audience,
    refresh,
  } = useLiveDocument(createAudienceQuery(useSession(), source.id));
  if (!audience) {
    return (
      <Screen title="New survey">
        <LiveStatusView status={status} onRetry={refresh} />
      </Screen>
    );
  }
  const audienceIds = audience.isEveryone ? null : audience.memberIds;
  return (
    <SurveyEditor
      origin={`round/${source.id}`}
      values={createSurveyInput({ ...source, audienceIds }, today)}
    />
  );
}

export function NewSurveyScreen(): ReactElement {
  const { sourceId, templateId } = useLocalSearchParams<{ sourceId?: string; templateId?: string }>();
  const today = useToday();
  if (sourceId) {
    return <SurveyLoader surveyId={sourceId}>{(source) => <NextRoundEditor source={source} />}</SurveyLoader>;
  }
  const template = SURVEY_TEMPLATES.find(({ id }) => id === templateId);
  return (
    <SurveyEditor
      origin={`template/${template?.id ?? 'blank'}`}
      values={createSurveyInput(template, today)}
    />
  );
}
