import { useSession } from '@/context/session-context';
import { isAcceptingResponses, type Survey } from '@/domain/surveys/survey';
import { useToday } from '@/hooks/dates/use-now';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import { createOpenSurveysQuery, createOwnReceiptsQuery } from '@/lib/surveys/survey-queries';

interface OwnSurveys {
  status: LiveQueryStatus;
  isSynced: boolean;
  /** The open surveys whose audience includes the member. */
  items: { survey: Survey; isAnswered: boolean }[];
  refresh(): Promise<void>;
}

export function useOwnSurveys(): OwnSurveys {
  const session = useSession();
  const today = useToday();
  const surveys = useLiveQuery(createOpenSurveysQuery(session));
  const receipts = useLiveQuery(surveys.items.length > 0 ? createOwnReceiptsQuery(session) : null);

  return {
    status: surveys.status === 'ready' ? receipts.status : surveys.status,
    isSynced: surveys.isSynced && receipts.isSynced,
    items: surveys.items.flatMap((survey) => {
      const receipt = receipts.items.find(({ surveyId }) => surveyId === survey.id);
      return receipt && isAcceptingResponses(survey, today)
        ? { survey, isAnswered: receipt.submissionId !== null }
        : [];
    }),
    async refresh() {
      await Promise.all([surveys.refresh(), receipts.refresh()]);
    },
  };
}
