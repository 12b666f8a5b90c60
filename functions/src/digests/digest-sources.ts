import { nominationDigestSource } from '../cycles/nomination-digest-source';
import { requestDigestSource } from '../feedback-requests/request-digest-source';
import { goalDigestSource } from '../goals/goal-digest-source';
import { managerChangeDigestSource } from '../members/manager-change-digest-source';
import type { DigestSource } from '../notifications/digest-source';
import { meetingDigestSource } from '../one-on-ones/meeting-digest-source';
import { sharingDigestSource } from '../results/sharing-digest-source';
import { reviewDigestSource } from '../reviews/review-digest-source';
import { surveyDigestSource } from '../surveys/survey-digest-source';
import { deletionRequestDigestSource } from './deletion-request-digest-source';

/** In the order of the e-mail. A notification of a kind that none of them names is listed after the tasks. */
export const DIGEST_SOURCES: readonly DigestSource[] = [
  reviewDigestSource,
  nominationDigestSource,
  sharingDigestSource,
  surveyDigestSource,
  requestDigestSource,
  goalDigestSource,
  managerChangeDigestSource,
  deletionRequestDigestSource,
  meetingDigestSource,
];
