import { ANALYTICS_COLLECTIONS } from '@/domain/analytics/collections';
import { AUDIT_COLLECTIONS } from '@/domain/audit/collections';
import { CYCLE_COLLECTIONS } from '@/domain/cycles/collections';
import { DIGEST_COLLECTIONS } from '@/domain/digests/collections';
import { FEEDBACK_REQUEST_COLLECTIONS } from '@/domain/feedback-requests/collections';
import { FEEDBACK_COLLECTIONS } from '@/domain/feedback/collections';
import { GOAL_COLLECTIONS } from '@/domain/goals/collections';
import { JOB_COLLECTIONS } from '@/domain/jobs/collections';
import { MAIL_COLLECTIONS } from '@/domain/mail/collections';
import { MEMBER_COLLECTIONS } from '@/domain/members/collections';
import { NOMINATION_COLLECTIONS } from '@/domain/nominations/collections';
import { NOTIFICATION_COLLECTIONS } from '@/domain/notifications/collections';
import { ONE_ON_ONE_COLLECTIONS } from '@/domain/one-on-ones/collections';
import { ORGANISATION_COLLECTIONS } from '@/domain/organisations/collections';
import { PRIVACY_COLLECTIONS } from '@/domain/privacy/collections';
import { PROFILE_COLLECTIONS } from '@/domain/profile/collections';
import { RECOGNITION_COLLECTIONS } from '@/domain/recognition/collections';
import { RESULT_COLLECTIONS } from '@/domain/results/collections';
import { REVIEW_COLLECTIONS } from '@/domain/reviews/collections';
import { ROSTER_COLLECTIONS } from '@/domain/roster/collections';
import { SIGN_IN_COLLECTIONS } from '@/domain/sign-in/collections';
import { SURVEY_COLLECTIONS } from '@/domain/surveys/collections';

/** Every Firestore collection. Erasure, the export and the deletion of an organisation derive from it. */
export const COLLECTIONS = [
  ...ANALYTICS_COLLECTIONS,
  ...AUDIT_COLLECTIONS,
  ...CYCLE_COLLECTIONS,
  ...DIGEST_COLLECTIONS,
  ...FEEDBACK_COLLECTIONS,
  ...FEEDBACK_REQUEST_COLLECTIONS,
  ...GOAL_COLLECTIONS,
  ...JOB_COLLECTIONS,
  ...MAIL_COLLECTIONS,
  ...MEMBER_COLLECTIONS,
  ...NOMINATION_COLLECTIONS,
  ...NOTIFICATION_COLLECTIONS,
  ...ONE_ON_ONE_COLLECTIONS,
  ...ORGANISATION_COLLECTIONS,
  ...PRIVACY_COLLECTIONS,
  ...PROFILE_COLLECTIONS,
  ...RECOGNITION_COLLECTIONS,
  ...RESULT_COLLECTIONS,
  ...REVIEW_COLLECTIONS,
  ...ROSTER_COLLECTIONS,
  ...SIGN_IN_COLLECTIONS,
  ...SURVEY_COLLECTIONS,
];

type DefinedCollection = (typeof COLLECTIONS)[number];
type PolicyName = 'onMemberDeletion' | 'memberExport' | 'onOrganisationDeletion';

export type CollectionName = DefinedCollection['name'];

/** One handler for each collection whose `Policy` is `custom`, so the compiler finds an omission. */
export type CustomHandlers<Policy extends PolicyName, Handler> = Record<
  Extract<DefinedCollection, Record<Policy, 'custom'>>['name'],
  Handler
>;
