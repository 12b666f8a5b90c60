import { getPastDate, getRelativeCalendarDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { isAvailableMember, type Member } from '@/domain/members/member';
import { UNASSIGNED_GROUP_ID } from '@/domain/surveys/reporting-groups';
import { getReceiptId, type Survey, type SurveyAnswers } from '@/domain/surveys/survey';
import { calculateGroupResults, createTrendPoint, type TrendPoint } from '@/domain/surveys/survey-results';
import { getNextOpenDate } from '@/domain/surveys/survey-schedule';
import { calculateScores } from '@/domain/surveys/survey-scores';
import { ENGAGEMENT_TEMPLATE } from '@/domain/surveys/survey-templates';

const { name, questions } = ENGAGEMENT_TEMPLATE;
const OPEN_DAY_COUNT = 7;
const OPEN_ROUND_AGE_IN_DAYS = 2;
const BREAKDOWN = 'team';

/** Oldest first. `scoreOffset` shifts every score. */
const PAST_ROUNDS = [
  {
    ageInDays: 93,
    scoreOffset: -0.5,
    promise: 'Every team will share its priorities at the start of each month, beginning with this one.',
    comments: ['Priorities change faster than we hear about them.', 'A quiet room for calls, please.'],
  },
  {
    ageInDays: 63,
    scoreOffset: -0.15,
    promise: 'Everyone gets a £600 learning budget, and two days a quarter to use it. No approval needed.',
    comments: ['I’d like time set aside for learning.', 'The monthly priorities note really helps.'],
  },
  {
    ageInDays: 32,
    scoreOffset: 0.2,
    promise:
      'Workload was our lowest score again. Wednesdays are now free of meetings, and each team will drop one project this quarter.',
    comments: [
      'Fewer meetings. Most days I start my real work at four.',
      'We say yes to everything. I’d rather we finished three things than started ten.',
      'The learning budget was a lovely surprise 🎉 Thank you for listening.',
      'Clearer paths to promotion for people who don’t want to manage.',
      'أتمنى أن نحصل على وقت أطول للتركيز دون مقاطعة.',
      'Bring support into planning earlier. We hear about launches from customers.',
    ],
  },
];

const BASE_SCORES = [4.5, 4, 3.9, 3.7, 3.1];

function createAnswers(respondentIndex: number, scoreOffset: number): SurveyAnswers {
  const getOffset = (questionIndex: number): number =>
    (((respondentIndex * 7 + questionIndex * 3) % 11) - 5) / 4 + scoreOffset;
  const clampScore = (score: number, max: number): number => Math.max(1, Math.min(max, Math.round(score)));
  return {
    ...Object.fromEntries(
      BASE_SCORES.map((base, index) => [`q${index + 1}`, clampScore(base + getOffset(index), 5)]),
    ),
    q6: clampScore(8.2 + 2 * getOffset(5), 10),
  };
}

function getGroupId({ managerId }: Member): string {
  return managerId ?? UNASSIGNED_GROUP_ID;
}

function createRound({ orgId }: SeededCompany, audience: Member[], roundIndex: number): Survey {
  const ageInDays = PAST_ROUNDS[roundIndex]?.ageInDays ?? OPEN_ROUND_AGE_IN_DAYS;
  return {
    ...{ id: `pulse-${roundIndex + 1}`, orgId, name, questions, breakdown: BREAKDOWN, repeat: 'monthly' },
    status: 'open',
    openDayCount: OPEN_DAY_COUNT,
    closeDate: getRelativeCalendarDate(OPEN_DAY_COUNT - ageInDays),
    nextOpenDate: null,
    lastNotifiedDate: getRelativeCalendarDate(-ageInDays),
    audienceCount: audience.length,
    responseCount: null,
    previousSurveyId: roundIndex === 0 ? null : `pulse-${roundIndex}`,
    previousPromise: PAST_ROUNDS[roundIndex - 1]?.promise ?? null,
    publication: null,
    createdAt: Number(getPastDate(ageInDays)),
  };
}

async function seedPastRounds(company: SeededCompany, audience: Member[], groupIds: string[]): Promise<void> {
  const { firestore, orgId } = company;
  const trend: TrendPoint[] = [];

  for (const [roundIndex, { ageInDays, scoreOffset, promise, comments }] of PAST_ROUNDS.entries()) {
    const survey = createRound(company, audience, roundIndex);
    const { id: surveyId, closeDate } = survey;
    const responses = audience
      .filter(({ status }) => status === 'active')
      .map((member, index) => ({
        groupIndex: groupIds.indexOf(getGroupId(member)),
        answers: createAnswers(index, scoreOffset),
      }));
    const scores = calculateScores(
      questions,
      responses.map(({ answers }) => answers),
    );
    const createdAt = Number(getPastDate(ageInDays - OPEN_DAY_COUNT - 1));
    const sharedFields = { orgId, name, createdAt };
    trend.push(createTrendPoint({ surveyId, closeDate, scores }));

    await writeDocuments(firestore, 'surveys', [
      {
        ...survey,
        status: 'closed',
        responseCount: responses.length,
        publication: { promise, scores },
        publishedAt: createdAt,
      },
    ]);
    await writeDocuments(firestore, 'surveyResults', [
      { ...sharedFields, id: surveyId, scores, trend, commentCountByQuestionId: { q7: comments.length } },
    ]);
    await writeDocuments(
      firestore,
      'surveyGroupResults',
      calculateGroupResults(survey, groupIds, responses).map((group) => ({
        ...{ ...sharedFields, ...group, surveyId, closeDate },
        id: `${surveyId}_${group.index}`,
        organisationScores: scores,
      })),
    );
    await writeDocuments(firestore, 'surveyComments', [
      { id: `${surveyId}_q7_0`, orgId, surveyId, questionId: 'q7', index: 0, texts: comments },
    ]);
  }
}

/** The test logins have not responded, so each of them can test the form. */
async function seedOpenRound(company: SeededCompany, audience: Member[], groupIds: string[]): Promise<void> {
  const { firestore, orgId } = company;
  const survey = createRound(company, audience, PAST_ROUNDS.length);
  const testLoginIds: string[] = Object.values(MEMBER_IDS);
  const receipts = audience.map((member) => ({
    id: getReceiptId(survey.id, member.id),
    orgId,
    surveyId: survey.id,
    memberId: member.id,
    groupIndex: groupIds.indexOf(getGroupId(member)),
    submissionId: member.status === 'active' && !testLoginIds.includes(member.id) ? 'seeded' : null,
  }));
  const responses = receipts
    .filter(({ submissionId }) => submissionId !== null)
    .map(({ surveyId, groupIndex }, index) => ({
      ...{ id: `response-${index + 1}`, orgId, surveyId, groupIndex },
      answers: createAnswers(index, 0.3),
    }));

  await writeDocuments(firestore, 'surveys', [
    { ...survey, nextOpenDate: getNextOpenDate(survey.lastNotifiedDate, survey.repeat) },
  ]);
  await writeDocuments(firestore, 'surveyReceipts', receipts);
  await writeDocuments(firestore, 'surveyResponses', responses);
}

export async function seedFeature(company: SeededCompany): Promise<void> {
  const { firestore, orgId } = company;
  const audience = company.members.filter(isAvailableMember);
  const memberIds = audience.map(({ id }) => id);
  const groupIds = [...new Set(audience.map(getGroupId))];

  await seedPastRounds(company, audience, groupIds);
  await seedOpenRound(company, audience, groupIds);
  await writeDocuments(
    firestore,
    'surveyAudiences',
    Array.from({ length: PAST_ROUNDS.length + 1 }, (_, index) => ({
      id: `pulse-${index + 1}`,
      orgId,
      isEveryone: true,
      memberIds,
      groupIds,
      pendingGroupIndexes: [],
    })),
  );
}
