import type { ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import { formatDateWithYear } from '@/domain/dates/format-date';
import type { Survey } from '@/domain/surveys/survey';
import type { GroupResult } from '@/domain/surveys/survey-results';
import { formatInteger } from '@/domain/text/format-count';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { useTeamTrend } from '@/hooks/surveys/use-team-results';
import { createSurveyQuery, createTeamResultQuery } from '@/lib/surveys/survey-queries';

import { HeadlineCard } from './headline-card';
import { PromiseCard } from './promise-card';
import { ExtremeQuestions, OrganisationHeadline, QuestionScores } from './score-summary';
import { TrendCard } from './trend-card';

function TeamSections({ survey, result }: { survey: Survey; result: GroupResult }): ReactElement {
  const { scores, organisationScores } = result;
  const trend = useTeamTrend(result);

  return (
    <>
      <SectionHeader title="Your team" />
      <HeadlineCard
        scores={scores}
        organisationScores={organisationScores}
        previous={trend.at(-2)}
        participation={{
          label: 'Answers',
          value: formatInteger(scores.responseCount),
          caption: `Organisation: ${formatInteger(organisationScores.responseCount)}`,
        }}
      />
      <ExtremeQuestions survey={survey} scores={scores} />
      {survey.publication && <PromiseCard title="What we’ll do" promise={survey.publication.promise} />}
      <QuestionScores survey={survey} scores={scores} organisationScores={organisationScores} />
      <TrendCard trend={trend} />
      <Notice inline icon="lock" message="Only you and admins see your team’s scores." />
    </>
  );
}

function PublishedSections({
  survey,
  publication: { scores, promise },
}: {
  survey: Survey;
  publication: NonNullable<Survey['publication']>;
}): ReactElement {
  const session = useSession();
  const { previousSurveyId } = survey;
  const previous = useLiveDocument(previousSurveyId ? createSurveyQuery(session, previousSurveyId) : null);

  return (
    <>
      <OrganisationHeadline
        survey={survey}
        scores={scores}
        previous={previous.document?.publication?.scores}
      />
      <PromiseCard title="What we’ll do" promise={promise} />
      <ExtremeQuestions survey={survey} scores={scores} />
      <QuestionScores survey={survey} scores={scores} />
    </>
  );
}

/** What a member who is not an admin sees: their own team's result, or else what was published. */
export function SharedResults({ survey }: { survey: Survey }): ReactElement {
  const session = useSession();
  const { id, name, status, breakdown, closeDate, publication } = survey;
  const team = useLiveDocument(breakdown === 'team' ? createTeamResultQuery(session, id) : null);

  function renderSections(): ReactElement {
    if (team.document) return <TeamSections survey={survey} result={team.document} />;
    if (publication) return <PublishedSections survey={survey} publication={publication} />;
    return (
      <LiveStatusView
        status={team.status}
        onRetry={team.refresh}
        skeleton={<CardSkeleton />}
        empty={
          <EmptyState
            icon="hourglass-empty"
            tone="neutral"
            title="No results to show"
            message="They appear here if an admin publishes them after the close."
          />
        }
      />
    );
  }

  return (
    <Screen title={name} subtitle={status === 'open' ? undefined : `Closed ${formatDateWithYear(closeDate)}`}>
      {renderSections()}
    </Screen>
  );
}
