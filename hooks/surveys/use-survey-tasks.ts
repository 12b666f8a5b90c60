import { useEffect } from 'react';

import { useSession } from '@/context/session-context';
import { describeCloseDate } from '@/domain/surveys/describe-survey';
import { useToday } from '@/hooks/dates/use-now';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';
import { useOptimisticItems } from '@/hooks/outbox/use-outbox-items';
import { removeObsoleteAnswerDrafts } from '@/lib/surveys/survey-drafts';
import { submitSurveyResponseOperation } from '@/lib/surveys/survey-operations';

import { useOwnSurveys } from './use-own-surveys';

/** Also erases the draft answers to a survey that has closed, or was answered on another phone. */
export function useSurveyTasks(): HomeTaskList {
  const { storage, crashReporter } = useSession();
  const today = useToday();
  const { status, isSynced, items, refresh } = useOwnSurveys();
  const queuedIds = useOptimisticItems(submitSurveyResponseOperation).map(({ payload }) => payload.surveyId);
  const surveys = items.filter(({ isAnswered }) => !isAnswered).map(({ survey }) => survey);

  useEffect(() => {
    if (!isSynced) return;
    const answerableIds = surveys.map(({ id }) => id);
    removeObsoleteAnswerDrafts(storage, answerableIds).catch(crashReporter.reportError);
  }, [isSynced, surveys, storage, crashReporter]);

  const tasks = surveys
    .filter(({ id }) => !queuedIds.includes(id))
    .map(({ id, name, closeDate }): HomeTask => ({
      id: `survey/${id}`,
      kind: 'survey',
      title: name,
      subtitle: `Anonymous survey · ${describeCloseDate(closeDate, today)}`,
      href: `/surveys/${id}/answer`,
      dueDate: closeDate,
    }));
  return { status, tasks, refresh };
}
