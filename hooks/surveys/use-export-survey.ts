import { useSession } from '@/context/session-context';
import { getExportFileName } from '@/domain/cycles/format-cycle-csv';
import { formatSurveyCsv } from '@/domain/surveys/format-survey-csv';
import type { Survey } from '@/domain/surveys/survey';
import { auditSurveyExportContract } from '@/domain/surveys/survey-contracts';
import type { SurveyScores } from '@/domain/surveys/survey-scores';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useMembersById } from '@/hooks/directory/use-directory';
import { callFunction } from '@/lib/callables/call-function';
import { fetchSurveyExport } from '@/lib/surveys/survey-queries';

export function useExportSurvey(survey: Survey, scores: SurveyScores): Action<void> {
  const session = useSession();
  const membersById = useMembersById();

  return useAction(async () => {
    const documents = await fetchSurveyExport(session, survey.id);
    await callFunction(session, auditSurveyExportContract, { surveyId: survey.id });
    await session.shareFile({
      fileName: getExportFileName(`${survey.name} ${survey.closeDate}`, 'results'),
      mimeType: 'text/csv',
      contents: formatSurveyCsv({ ...documents, survey, scores, membersById }),
    });
  });
}
