import { RefusalError } from '@/domain/errors/refusal-error';
import { getReceiptId, isAcceptingResponses, surveyReceiptSchema } from '@/domain/surveys/survey';
import { submitSurveyResponseContract } from '@/domain/surveys/survey-contracts';
import { createAnswersSchema } from '@/domain/surveys/survey-input';

import { defineMemberCallable } from '../platform/callables';
import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { getToday, requireSurvey } from './survey-documents';

/** Only reads the survey, which orders it against the close. It writes no document that another member writes. */
export const submitSurveyResponse = defineMemberCallable(
  submitSurveyResponseContract,
  {},
  async ({ surveyId, submissionId, answers }, { id: memberId, orgId }) => {
    const today = await getToday(orgId);
    const receiptAddress = { collection: 'surveyReceipts', id: getReceiptId(surveyId, memberId), orgId };

    return firestore.runTransaction(async (transaction) => {
      const survey = await requireSurvey({ id: surveyId, orgId }, transaction);
      const receipt = await findDocument(receiptAddress, surveyReceiptSchema, transaction);
      if (receipt?.submissionId === submissionId) return null;
      if (receipt?.submissionId) throw new RefusalError('survey_already_answered', 'The receipt is used');
      if (!isAcceptingResponses(survey, today)) {
        throw new RefusalError('survey_closed', `Survey ${surveyId} is closed`);
      }
      if (!receipt)
        throw new RefusalError('not_permitted', `The caller is not in the audience of ${surveyId}`);

      const parsed = createAnswersSchema(survey.questions).safeParse(answers);
      if (!parsed.success) {
        throw new RefusalError('invalid_input', `answers does not match the questions of ${surveyId}`);
      }
      transaction.update(firestore.collection('surveyReceipts').doc(receipt.id), { submissionId });
      transaction.create(firestore.collection('surveyResponses').doc(), {
        orgId,
        surveyId,
        groupIndex: receipt.groupIndex,
        answers: parsed.data,
      });
      return null;
    });
  },
);
