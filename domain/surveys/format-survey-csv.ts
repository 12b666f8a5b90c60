import { formatCsv } from '@/domain/text/format-csv';

import { getGroupName } from './describe-survey';
import type { Survey } from './survey';
import type { CommentPage, GroupResult } from './survey-results';
import { isScaleQuestion, type SurveyScores } from './survey-scores';

const HEADERS = ['Group', 'Responses', 'Question', 'Measure', 'Value'];
const WHOLE_SURVEY = 'Whole survey';
const MEASURES = { agreement: 'Favourable %', recommendation: 'eNPS', comment: 'Comment' };

interface SurveyCsvOptions {
  survey: Pick<Survey, 'questions' | 'breakdown'>;
  scores: SurveyScores;
  groups: readonly Pick<GroupResult, 'groupIds' | 'scores'>[];
  commentPages: readonly Pick<CommentPage, 'questionId' | 'texts'>[];
  membersById: ReadonlyMap<string, { name: string }>;
}

/** Returns one row per figure or comment. It holds nothing that the results screen does not show. */
export function formatSurveyCsv({
  survey: { questions, breakdown },
  scores,
  groups,
  commentPages,
  membersById,
}: SurveyCsvOptions): string {
  function listScoreRows(groupName: string, groupScores: SurveyScores): unknown[][] {
    const { responseCount, favourable, scoreByQuestionId } = groupScores;
    const rows = [
      ...(favourable === null ? [] : [['All agreement questions', MEASURES.agreement, favourable]]),
      ...questions
        .filter(isScaleQuestion)
        .map(({ id, kind, prompt }) => [prompt, MEASURES[kind], scoreByQuestionId[id]]),
    ];
    return rows.map((row) => [groupName, responseCount, ...row]);
  }

  const groupRows = groups.flatMap((group) =>
    listScoreRows(
      group.groupIds.map((id) => getGroupName(id, breakdown, membersById)).join(', '),
      group.scores,
    ),
  );
  const commentRows = questions.flatMap(({ id, prompt }) =>
    commentPages
      .filter(({ questionId }) => questionId === id)
      .flatMap(({ texts }) => texts)
      .map((text) => [WHOLE_SURVEY, scores.responseCount, prompt, MEASURES.comment, text]),
  );
  return formatCsv([HEADERS, ...listScoreRows(WHOLE_SURVEY, scores), ...groupRows, ...commentRows]);
}
