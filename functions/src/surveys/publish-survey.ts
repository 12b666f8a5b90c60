import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { RefusalError } from '@/domain/errors/refusal-error';
import { publishSurveyContract } from '@/domain/surveys/survey-contracts';
import { surveyResultSchema } from '@/domain/surveys/survey-results';

import { defineJob } from '../jobs/define-job';
import { notifyAvailableMembers } from '../notifications/notify-available-members';
import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { findDocument, queryOrganisation } from '../platform/documents';
import { auditSurveyAction, getSurveyReference, requireSurvey } from './survey-documents';
import { createSurveyNotification, NOTIFICATION_PAGE_SIZE } from './survey-notifications';

/** Notifies every member. Its checkpoint is the last member's id. */
export const notifyPublicationJob = defineJob({
  kind: 'announceSurveyPublication',
  input: z.object({ id: z.string(), orgId: z.string() }),
  checkpoint: z.string(),
  async runStep({ input: address, checkpoint }) {
    const query = queryOrganisation('members', address.orgId)
      .orderBy(FieldPath.documentId())
      .select()
      .limit(NOTIFICATION_PAGE_SIZE);
    const { docs } = await (checkpoint === null ? query : query.startAfter(checkpoint)).get();
    const memberIds = docs.map(({ id }) => id);
    await notifyAvailableMembers(memberIds, createSurveyNotification(address, 'survey_published'));

    const lastMemberId = memberIds[NOTIFICATION_PAGE_SIZE - 1];
    return lastMemberId === undefined ? null : { checkpoint: lastMemberId };
  },
});

export const publishSurvey = defineMemberCallable(
  publishSurveyContract,
  { roles: ['admin'] },
  ({ surveyId: id, promise }, caller) =>
    runAdminTransaction(caller, async (transaction) => {
      const { orgId } = caller;
      const survey = await requireSurvey({ id, orgId }, transaction);
      if (survey.publication?.promise === promise) return null;
      if (survey.publication) throw new RefusalError('survey_already_published', `Survey ${id} is published`);

      const resultAddress = { collection: 'surveyResults', id, orgId };
      const result = await findDocument(resultAddress, surveyResultSchema, transaction);
      if (!result || survey.status !== 'closed') {
        throw new RefusalError('survey_has_no_results', `Survey ${id} has no results`);
      }
      const nextRounds = await transaction.get(
        queryOrganisation('surveys', orgId).where('previousSurveyId', '==', id).select(),
      );

      for (const { ref } of nextRounds.docs) transaction.update(ref, { previousPromise: promise });
      transaction.update(getSurveyReference(id), {
        publication: { promise, scores: result.scores },
        publishedAt: FieldValue.serverTimestamp(),
      });
      notifyPublicationJob.enqueue(transaction, { key: id, orgId, input: { id, orgId } });
      auditSurveyAction(transaction, survey, caller.id, 'survey_published');
      return null;
    }),
);
