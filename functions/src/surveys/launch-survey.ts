import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { countCalendarDays } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember } from '@/domain/members/member';
import { MIN_RESPONSE_COUNT, UNASSIGNED_GROUP_ID } from '@/domain/surveys/reporting-groups';
import {
  MAX_OPEN_SURVEY_COUNT,
  surveySchema,
  type Survey,
  type SurveyAudience,
} from '@/domain/surveys/survey';
import { launchSurveyContract } from '@/domain/surveys/survey-contracts';
import type { SurveyInput } from '@/domain/surveys/survey-input';
import { getNextOpenDate, isValidCloseDate } from '@/domain/surveys/survey-schedule';

import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { listDocuments, queryOrganisation } from '../platform/documents';
import { inviteAudienceJob } from './invite-audience-job';
import {
  auditSurveyAction,
  getAudienceReference,
  getSurveyReference,
  getToday,
  requireAudience,
  requireSurvey,
  type SurveyAddress,
} from './survey-documents';

/** Freezes the audience and its breakdown. Members are read outside the transaction, so that none is locked. */
async function planAudience(
  orgId: string,
  { audienceIds, breakdown }: SurveyInput,
): Promise<Omit<SurveyAudience, 'id'>> {
  const groupField = breakdown === 'team' ? 'managerId' : 'department';
  const chosenIds = audienceIds && new Set(audienceIds);
  const { docs } = await queryOrganisation('members', orgId).select('status', groupField).get();
  const members = docs.filter(
    (member) => isAvailableMember({ status: member.get('status') }) && (chosenIds?.has(member.id) ?? true),
  );
  if (members.length < MIN_RESPONSE_COUNT) {
    throw new RefusalError(
      'survey_audience_too_small',
      `The audience has ${members.length} members; the minimum is ${MIN_RESPONSE_COUNT}`,
    );
  }

  const memberGroupIds = members.map((member): string => member.get(groupField) ?? UNASSIGNED_GROUP_ID);
  const groupIds = [...new Set(memberGroupIds)];
  return {
    orgId,
    isEveryone: audienceIds === null,
    memberIds: members.map(({ id }) => id),
    groupIds,
    pendingGroupIndexes: memberGroupIds.map((groupId) => groupIds.indexOf(groupId)),
  };
}

/** Returns the series' latest round. The queries lock their results, so concurrent launches are serialised. */
async function requireCapacity(
  transaction: Transaction,
  orgId: string,
  name: string,
): Promise<Survey | undefined> {
  const surveys = queryOrganisation('surveys', orgId);
  const latestQuery = surveys.where('name', '==', name).orderBy('createdAt', 'desc').limit(1);
  const [previous] = await listDocuments(latestQuery, surveySchema, transaction);
  if (previous && previous.status !== 'closed') {
    throw new RefusalError('survey_name_in_use', `Survey ${previous.id} has this name and is not closed`);
  }
  const { size } = await transaction.get(surveys.where('status', '==', 'open').select());
  if (size >= MAX_OPEN_SURVEY_COUNT) {
    throw new RefusalError('too_many_open_surveys', `${orgId} has ${size} open surveys`);
  }
  return previous;
}

/** Opens a round, which replaces any that the series had scheduled. */
export async function openRound(
  transaction: Transaction,
  { id, orgId }: SurveyAddress,
  input: SurveyInput,
  today: string,
): Promise<void> {
  const { name, questions, breakdown, repeat, closeDate } = input;
  const audience = await planAudience(orgId, input);
  const previous = await requireCapacity(transaction, orgId, name);
  const survey: Omit<Survey, 'id' | 'createdAt'> = {
    ...{ orgId, name, questions, breakdown, repeat, closeDate },
    status: 'open',
    openDayCount: countCalendarDays(today, closeDate),
    nextOpenDate: getNextOpenDate(today, repeat),
    lastNotifiedDate: today,
    audienceCount: audience.memberIds.length,
    responseCount: null,
    previousSurveyId: previous?.id ?? null,
    previousPromise: previous?.publication?.promise ?? null,
    publication: null,
  };

  if (previous) transaction.update(getSurveyReference(previous.id), { nextOpenDate: null });
  transaction.create(getSurveyReference(id), { ...survey, createdAt: FieldValue.serverTimestamp() });
  transaction.create(getAudienceReference(id), audience);
  inviteAudienceJob.enqueue(transaction, { key: id, orgId, input: { id, orgId } });
}

/** After a lost response the admin can edit the form and launch again, which must not be treated as a resend. */
async function requireSameLaunch(
  transaction: Transaction,
  address: SurveyAddress,
  input: SurveyInput,
): Promise<void> {
  const survey = await requireSurvey(address, transaction);
  const { isEveryone, memberIds } = await requireAudience(address, transaction);
  const chosenIds = input.audienceIds && (await planAudience(address.orgId, input)).memberIds;
  const { audienceIds, ...fields } = input;

  if (
    !isDeepStrictEqual({ ...survey, ...fields }, survey) ||
    !isDeepStrictEqual(chosenIds, isEveryone ? null : memberIds)
  ) {
    throw new RefusalError('survey_already_launched', `Survey ${address.id} was launched with other values`);
  }
}

export const launchSurvey = defineMemberCallable(
  launchSurveyContract,
  { roles: ['admin'] },
  async ({ surveyId, values }, caller) => {
    const { orgId } = caller;
    const address = { id: surveyId, orgId };
    const today = await getToday(orgId);

    return runAdminTransaction(caller, async (transaction) => {
      if ((await transaction.get(getSurveyReference(surveyId))).exists) {
        await requireSameLaunch(transaction, address, values);
        return null;
      }
      if (!isValidCloseDate(values, today)) {
        throw new RefusalError('survey_close_date_invalid', `closeDate is ${values.closeDate} on ${today}`);
      }
      await openRound(transaction, address, values, today);
      auditSurveyAction(transaction, address, caller.id, 'survey_launched');
      return null;
    });
  },
);
