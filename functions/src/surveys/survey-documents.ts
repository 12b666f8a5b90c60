import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import type { AuditEvent } from '@/domain/audit/audit-event';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import {
  surveyAudienceSchema,
  surveySchema,
  type Survey,
  type SurveyAudience,
} from '@/domain/surveys/survey';

import { recordAuditEvent } from '../audit/record-audit-event';
import { getOrganisation } from '../organisations/get-organisation';
import { queryOrganisation, requireDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';

export type SurveyAddress = Pick<Survey, 'id' | 'orgId'>;

export function getSurveyReference(surveyId: string): DocumentReference {
  return firestore.collection('surveys').doc(surveyId);
}

export function getAudienceReference(surveyId: string): DocumentReference {
  return firestore.collection('surveyAudiences').doc(surveyId);
}

export function requireSurvey({ id, orgId }: SurveyAddress, transaction?: Transaction): Promise<Survey> {
  return requireDocument({ collection: 'surveys', id, orgId }, surveySchema, transaction);
}

export function requireAudience(
  { id, orgId }: SurveyAddress,
  transaction?: Transaction,
): Promise<SurveyAudience> {
  return requireDocument({ collection: 'surveyAudiences', id, orgId }, surveyAudienceSchema, transaction);
}

export function queryResponses({ id, orgId }: SurveyAddress): Query {
  return queryOrganisation('surveyResponses', orgId).where('surveyId', '==', id);
}

export function queryReceipts({ id, orgId }: SurveyAddress): Query {
  return queryOrganisation('surveyReceipts', orgId).where('surveyId', '==', id);
}

export async function countResponses(address: SurveyAddress): Promise<number> {
  return (await queryResponses(address).count().get()).data().count;
}

export async function getToday(orgId: string): Promise<string> {
  return getCalendarDate(Date.now(), (await getOrganisation(orgId)).timeZone);
}

export function auditSurveyAction(
  transaction: Transaction,
  { id, orgId }: SurveyAddress,
  actorId: string,
  action: AuditEvent['action'],
): void {
  recordAuditEvent(transaction, { orgId, actorId, action, targetId: id, value: null });
}
