import { getApplauseId } from '@/domain/recognition/recognition';
import { sendFeedbackOperation } from '@/lib/feedback/feedback-operations';
import { applaudOperation, sendRecognitionOperation } from '@/lib/recognition/recognition-operations';
import { createRecognitionFeedQuery } from '@/lib/recognition/recognition-queries';
import { createEmptyReviewDraft, getReviewDraftKey } from '@/lib/reviews/review-draft';
import { submitSurveyResponseOperation } from '@/lib/surveys/survey-operations';
import { queueReviewStart } from '@/stores/reviews/queue-review-start';

import { SURVEY_ANSWERS } from '../survey-fixtures';
import { sendForm } from './send-form';
import { isConfirmed, logWrite, type SimulationContext } from './simulation-context';
import { COMMENT_QUESTION_ID } from './survey-rounds';

function pickRecipientId({ client, fixture, random }: SimulationContext): string {
  return random.pickItem(fixture.members.filter(({ id }) => id !== client.member.id)).id;
}

export async function sendFeedback(context: SimulationContext): Promise<boolean> {
  await sendForm(context, 'feedback', sendFeedbackOperation, () => {
    const toId = pickRecipientId(context);
    const { marker } = logWrite(context, 'feedback', { readerIds: [context.client.member.id, toId] });
    const payload = { toId, body: marker, tone: 'praise', visibility: 'recipient', requestId: null } as const;
    return { marker, payload };
  });
  return true;
}

export async function sendRecognition(context: SimulationContext, prefix = ''): Promise<boolean> {
  await sendForm(context, 'recognition', sendRecognitionOperation, () => {
    const { marker } = logWrite(context, 'recognition');
    const payload = { recipientIds: [pickRecipientId(context)], message: prefix + marker, valueTag: null };
    return { marker, payload };
  });
  return true;
}

/** A member answers a round once on each of their two clients, so the server refuses the later answer. */
export async function answerSurvey(context: SimulationContext): Promise<boolean> {
  const { client, server } = context;
  const surveyId = server.openSurveyId;
  const memberId = client.member.id;
  if (surveyId === null || client.answeredSurveyIdByMemberId.get(memberId) === surveyId) return false;

  const write = await sendForm(context, `survey/${surveyId}`, submitSurveyResponseOperation, () => {
    const { marker } = logWrite(context, 'surveyAnswer', { readerIds: [memberId] });
    const answers = { ...SURVEY_ANSWERS, [COMMENT_QUESTION_ID]: `${memberId} ${marker}` };
    return { marker, payload: { surveyId, answers } };
  });
  if (write.minimumCount > 0) client.answeredSurveyIdByMemberId.set(memberId, surveyId);
  return true;
}

export async function retryRefusedItem(context: SimulationContext): Promise<boolean> {
  const { outbox } = context.client.app.session;
  const item = outbox.store.getState().items.find(({ refusal }) => refusal === 'send_limit_reached');
  if (item) await isConfirmed(context, outbox.retry(item.id));
  return item !== undefined;
}

export async function applaudRecognition(context: SimulationContext): Promise<boolean> {
  const { session } = context.client.app;
  const { items } = session.liveQueries.getObserver(createRecognitionFeedQuery(session, null)).getState();
  if (items.length === 0) return false;

  const recognitionId = context.random.pickItem(items).id;
  const applauseId = getApplauseId(recognitionId, session.memberId);
  const write = logWrite(context, 'applause', { marker: `<${applauseId}>` });
  const send = session.outbox.enqueue(applaudOperation, { recognitionId }, applauseId);
  if (await isConfirmed(context, send)) write.minimumCount = 1;
  return true;
}

export async function editReviewDraft(context: SimulationContext): Promise<boolean> {
  const { client, fixture } = context;
  const { session } = client.app;
  const assignment = fixture.getAssignment(session.memberId);
  const write = logWrite(context, 'reviewDraft', { readerIds: [session.memberId] });
  const storedText = session.storage.read(getReviewDraftKey(assignment.id))?.answers.qNotes ?? '';
  const answers = { qNotes: `${storedText}${write.marker}` };
  const draft = { ...createEmptyReviewDraft(assignment, fixture.cycle), answers };
  const save = session.storage
    .write(getReviewDraftKey(assignment.id), draft)
    .then(() => queueReviewStart(session, assignment, fixture.cycle));
  if (await isConfirmed(context, save)) write.minimumCount = 1;
  return true;
}
