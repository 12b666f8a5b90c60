import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { UnsentTextCard } from '@/components/forms/unsent-text-card';
import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import { formatDateWithYear } from '@/domain/dates/format-date';
import { MIN_RESPONSE_COUNT } from '@/domain/surveys/reporting-groups';
import type { Survey } from '@/domain/surveys/survey';
import type { SurveyResult } from '@/domain/surveys/survey-results';
import { isScaleQuestion } from '@/domain/surveys/survey-scores';
import { formatCount } from '@/domain/text/format-count';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { useExportSurvey } from '@/hooks/surveys/use-export-survey';
import { getPromiseDraftKey } from '@/lib/surveys/survey-drafts';
import { createResultQuery } from '@/lib/surveys/survey-queries';

import { GroupHeatmap } from './group-heatmap';
import { PromiseCard } from './promise-card';
import { PublishButton } from './publish-button';
import { RepeatRow } from './repeat-row';
import { ExtremeQuestions, OrganisationHeadline, QuestionScores } from './score-summary';
import { TrendCard } from './trend-card';

interface ResultProps {
  survey: Survey;
  result: SurveyResult;
}

function CommentLinks({ survey, result }: ResultProps): ReactElement | null {
  const questions = survey.questions.filter(({ kind }) => kind === 'comment');
  if (questions.length === 0) return null;

  return (
    <>
      <SectionHeader title="Comments" />
      <ListGroup>
        {questions.map(({ id, prompt }) => (
          <ListRow
            key={id}
            icon="forum"
            iconTone="info"
            title={prompt}
            subtitle={formatCount(result.commentCountByQuestionId[id] ?? 0, 'comment')}
            onPress={() => router.navigate(`/surveys/${survey.id}/comments/${id}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function ResultSections({ survey, result }: ResultProps): ReactElement {
  const { scores, trend } = result;
  const exportSurvey = useExportSurvey(survey, scores);

  return (
    <>
      <OrganisationHeadline survey={survey} scores={scores} previous={trend.at(-2)} />
      <ExtremeQuestions survey={survey} scores={scores} />
      {survey.publication && (
        <PromiseCard title="Published: what we’ll do" promise={survey.publication.promise} />
      )}
      <QuestionScores survey={survey} scores={scores} />
      {survey.questions.some(isScaleQuestion) && <GroupHeatmap survey={survey} />}
      <TrendCard trend={trend} />
      <CommentLinks survey={survey} result={result} />
      <Button
        label="Export as CSV"
        icon="ios-share"
        variant="secondary"
        loading={exportSurvey.isPending}
        onPress={() => exportSurvey.run()}
      />
    </>
  );
}

/** An admin's view of a closed survey. */
export function SurveyResults({ survey }: { survey: Survey }): ReactElement {
  const session = useSession();
  const hasResults = (survey.responseCount ?? 0) >= MIN_RESPONSE_COUNT;
  const {
    status,
    document: result,
    refresh,
  } = useLiveDocument(hasResults ? createResultQuery(session, survey.id) : null);

  return (
    <Screen
      title={survey.name}
      subtitle={`Closed ${formatDateWithYear(survey.closeDate)}`}
      footer={result && !survey.publication && <PublishButton survey={survey} />}
    >
      {survey.publication && (
        <UnsentTextCard
          draftKey={getPromiseDraftKey(survey.id)}
          selectText={({ promise }) => promise}
          savedText={survey.publication.promise}
          message="These results were published without your text, and it can’t be added."
        />
      )}
      {result ? (
        <ResultSections survey={survey} result={result} />
      ) : (
        <LiveStatusView
          status={status}
          onRetry={refresh}
          skeleton={<CardSkeleton />}
          empty={
            <EmptyState
              icon="visibility-off"
              tone="neutral"
              title="Too few answers for results"
              message={`Fewer than ${MIN_RESPONSE_COUNT} people answered, so their answers were deleted unread.`}
            />
          }
        />
      )}
      <Button
        label="Run it again"
        icon="replay"
        variant="secondary"
        onPress={() => router.navigate(`/surveys/new?sourceId=${survey.id}`)}
      />
      <RepeatRow survey={survey} />
    </Screen>
  );
}
