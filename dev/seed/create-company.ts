import type { Feedback } from '@/domain/feedback/feedback';
import type { Member } from '@/domain/members/member';
import type { Organisation } from '@/domain/organisations/organisation';
import { DEFAULT_VALUE_TAGS } from '@/domain/organisations/value-tags';
import type { Recognition } from '@/domain/recognition/recognition';

import { COMPANY_AGE_IN_DAYS, createDemoMembers } from './create-members';
import { DEMO_ORG_ID, MEMBER_IDS, NEW_ORG_ID } from './demo-ids';
import { INACTIVE_MEMBER_IDS } from './demo-members';
import { FEEDBACK_SAMPLES } from './feedback-samples';
import { DEMO_VALUE_TAGS, RECOGNITION_SAMPLES } from './recognition-samples';
import { DEMO_TIME_ZONE, getPastDate } from './relative-dates';
import type { SeededCompany } from './seeded-company';

const TEST_LOGIN_IDS: readonly string[] = [MEMBER_IDS.admin, MEMBER_IDS.manager, MEMBER_IDS.employee];

function createOrganisation(id: string, name: string, ageInDays: number): Organisation {
  return {
    id,
    name,
    timeZone: DEMO_TIME_ZONE,
    valueTags: DEMO_VALUE_TAGS,
    createdAt: getPastDate(ageInDays).getTime(),
  };
}

function createFeedback(): Feedback[] {
  return FEEDBACK_SAMPLES.map(({ ageInDays, ...fields }, index) => ({
    ...fields,
    id: `feedback-${index + 1}`,
    orgId: DEMO_ORG_ID,
    createdAt: getPastDate(ageInDays).getTime(),
  }));
}

function createRecognition(members: readonly Member[]): Recognition[] {
  const recentlyActiveIds = members
    .filter(({ id, status }) => status === 'active' && !INACTIVE_MEMBER_IDS.includes(id))
    .map(({ id }) => id);

  return RECOGNITION_SAMPLES.map(({ ageInDays, applauseCount, ...fields }, index) => {
    // The test logins have not applauded the newest item, so each of them can test applause.
    const candidateIds = recentlyActiveIds.filter(
      (id) => id !== fields.fromId && (index > 0 || !TEST_LOGIN_IDS.includes(id)),
    );
    const startIndex = (index * 3) % candidateIds.length;
    const rotatedIds = [...candidateIds.slice(startIndex), ...candidateIds.slice(0, startIndex)];

    return {
      ...fields,
      id: `recognition-${index + 1}`,
      orgId: DEMO_ORG_ID,
      recipientCount: fields.recipientIds.length,
      applauderIds: rotatedIds.slice(0, applauseCount),
      createdAt: getPastDate(ageInDays).getTime(),
    };
  });
}

export function createDemoCompany(): Omit<SeededCompany, 'firestore'> {
  const members = createDemoMembers();
  return {
    orgId: DEMO_ORG_ID,
    organisation: createOrganisation(DEMO_ORG_ID, 'Fernhill Health', COMPANY_AGE_IN_DAYS),
    members,
    feedback: createFeedback(),
    recognition: createRecognition(members),
  };
}

export function createNewOrganisation(): Organisation {
  return { ...createOrganisation(NEW_ORG_ID, 'Juniper Studio', 0), valueTags: DEFAULT_VALUE_TAGS };
}
