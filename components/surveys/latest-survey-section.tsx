import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useSession } from '@/context/session-context';
import type { GroupResult, SurveyResult } from '@/domain/surveys/survey-results';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { useTeamResults, useTeamTrend } from '@/hooks/surveys/use-team-results';
import { createLatestResultQuery } from '@/lib/surveys/survey-queries';

import { ResultRow } from './result-row';
import { TrendCard } from './trend-card';

function ScoreSection({
  id,
  name,
  scores,
  trend,
}: Pick<SurveyResult, 'id' | 'name' | 'scores' | 'trend'>): ReactElement {
  return (
    <>
      <SectionHeader title="Latest survey" />
      <ListGroup>
        <ResultRow surveyId={id} title={name} scores={scores} />
      </ListGroup>
      <TrendCard trend={trend} />
    </>
  );
}

function TeamScoreSection({ result }: { result: GroupResult }): ReactElement {
  return <ScoreSection {...result} id={result.surveyId} trend={useTeamTrend(result)} />;
}

/** The latest score and its trend, for Analytics. It draws nothing until there is a result. */
export function LatestSurveySection({ isTeam }: { isTeam: boolean }): ReactElement | null {
  const session = useSession();
  const { document: result } = useLiveDocument(isTeam ? null : createLatestResultQuery(session));
  const [teamResult] = useTeamResults();

  if (result) return <ScoreSection {...result} />;
  return isTeam && teamResult ? <TeamScoreSection result={teamResult} /> : null;
}
