import type { ReactElement } from 'react';

import { MeterRow } from '@/components/analytics/meter-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { calculatePercentage, formatPercentage } from '@/domain/analytics/calculate-percentage';
import { formatScore } from '@/domain/surveys/describe-survey';
import type { Survey, SurveyQuestion } from '@/domain/surveys/survey';
import { findExtremeQuestions, type SurveyScores } from '@/domain/surveys/survey-scores';
import { formatInteger } from '@/domain/text/format-count';

import { HeadlineCard } from './headline-card';

interface ScoresProps {
  survey: Survey;
  scores: SurveyScores;
}

export function OrganisationHeadline({
  survey: { audienceCount },
  ...props
}: ScoresProps & { previous?: Pick<SurveyScores, 'favourable' | 'enps'> }): ReactElement {
  const { responseCount } = props.scores;
  return (
    <HeadlineCard
      {...props}
      participation={{
        label: 'Participation',
        value: formatPercentage(calculatePercentage(responseCount, audienceCount)),
        caption: `${formatInteger(responseCount)} of ${formatInteger(audienceCount)} answered`,
      }}
    />
  );
}

export function ExtremeQuestions({ survey, scores }: ScoresProps): ReactElement | null {
  const extremes = findExtremeQuestions(survey.questions, scores);
  if (!extremes) return null;

  const { strongest, weakest } = extremes;
  const renderScore = (question: SurveyQuestion): ReactElement => (
    <Text variant="headline">{formatScore(question, scores.scoreByQuestionId[question.id])}</Text>
  );
  return (
    <ListGroup>
      <ListRow
        icon="thumb-up"
        iconTone="success"
        title="Strongest"
        subtitle={strongest.prompt}
        trailing={renderScore(strongest)}
      />
      <ListRow
        icon="flag"
        iconTone="warning"
        title="Weakest"
        subtitle={weakest.prompt}
        trailing={renderScore(weakest)}
      />
    </ListGroup>
  );
}

/** Returns the position of `score` on its scale, from 0 to 1. */
export function getScoreFraction({ kind }: Pick<SurveyQuestion, 'kind'>, score: number): number {
  return kind === 'agreement' ? score / 100 : (score + 100) / 200;
}

export function QuestionScores({
  survey: { questions },
  scores,
  organisationScores,
}: ScoresProps & { organisationScores?: SurveyScores }): ReactElement | null {
  const rows = questions.flatMap((question, index) => {
    const score = scores.scoreByQuestionId[question.id] ?? null;
    if (score === null) return [];

    const measure = question.kind === 'agreement' ? 'Favourable' : 'eNPS';
    const organisationScore = formatScore(question, organisationScores?.scoreByQuestionId[question.id]);
    return (
      <MeterRow
        key={question.id}
        label={question.prompt}
        value={formatScore(question, score)}
        progress={getScoreFraction(question, score)}
        tone={question.kind === 'agreement' ? 'brand' : 'info'}
        caption={organisationScores ? `Organisation: ${organisationScore}` : `Q${index + 1} · ${measure}`}
      />
    );
  });
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title="Every question" />
      <ListGroup>{rows}</ListGroup>
    </>
  );
}
