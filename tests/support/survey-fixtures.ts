import { addCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import type { SurveyAnswers } from '@/domain/surveys/survey';
import {
  closeSurveyContract,
  launchSurveyContract,
  submitSurveyResponseContract,
} from '@/domain/surveys/survey-contracts';
import type { SurveyInput } from '@/domain/surveys/survey-input';

import { listDocuments, readDocument } from './admin';
import { callFunction } from './call-function';
import { createMemberFixture, type MemberFixture } from './member-fixture';
import { createOrganisationFixture } from './organisation-fixture';
import { createUniqueId } from './unique-values';
import { waitUntil } from './wait-until';

type Person = Pick<MemberFixture, 'id' | 'orgId'>;

export const SURVEY_ANSWERS = { q1: 4, q2: 9 };

/** Returns the date in the time zone of `createSurveyCompany`. */
export const getSurveyDate = (dayOffset: number) =>
  addCalendarDays(getCalendarDate(Date.now(), 'UTC'), dayOffset);

/** Creates an admin, a manager, and `reportCount` members who report to that manager. */
export async function createSurveyCompany(reportCount = 5) {
  const { id: orgId } = await createOrganisationFixture({ timeZone: 'UTC' });
  const admin = await createMemberFixture({ orgId, name: 'Ada Okafor', role: 'admin' });
  const manager = await createMemberFixture({ orgId, name: 'Maya Lindqvist', role: 'manager' });
  const reports = await Promise.all(
    Array.from({ length: reportCount }, () =>
      createMemberFixture({ orgId, managerId: manager.id, department: 'Design' }),
    ),
  );
  return { orgId, admin, manager, reports };
}

export function createSurveyValues(overrides: Partial<SurveyInput> = {}): SurveyInput {
  return {
    name: createUniqueId(),
    closeDate: getSurveyDate(7),
    repeat: 'none',
    breakdown: 'team',
    audienceIds: null,
    questions: [
      { id: 'q1', kind: 'agreement', prompt: 'I feel heard.' },
      { id: 'q2', kind: 'recommendation', prompt: 'Would you recommend us?' },
      { id: 'q3', kind: 'comment', prompt: 'What should change?' },
    ],
    ...overrides,
  };
}

export async function waitUntilInvited(surveyId: string) {
  await waitUntil(async () => {
    expect(await readDocument(`surveyAudiences/${surveyId}`)).toMatchObject({ pendingGroupIndexes: [] });
  });
}

export async function launchSurveyFixture(admin: Person, overrides: Partial<SurveyInput> = {}) {
  const surveyId = createUniqueId();
  await callFunction(admin, launchSurveyContract, { surveyId, values: createSurveyValues(overrides) });
  await waitUntilInvited(surveyId);
  return surveyId;
}

export function submitSurveyResponseAs(
  member: Person,
  surveyId: string,
  answers: SurveyAnswers = SURVEY_ANSWERS,
  submissionId = createUniqueId(),
) {
  return callFunction(member, submitSurveyResponseContract, { surveyId, submissionId, answers });
}

export async function waitUntilSurveyCloses(surveyId: string) {
  await waitUntil(async () => {
    expect(await readDocument(`surveys/${surveyId}`)).toMatchObject({ status: 'closed' });
    const jobs = await listDocuments('jobs', { kind: 'closeSurvey' });
    expect(jobs.map(({ id }) => id)).not.toContain(`closeSurvey_${surveyId}`);
  });
}

export async function closeSurveyAs(admin: Person, surveyId: string) {
  await callFunction(admin, closeSurveyContract, { surveyId });
  await waitUntilSurveyCloses(surveyId);
}
