import * as z from 'zod/mini';

import { CYCLE_REASON_MESSAGES } from '@/domain/cycles/reason-messages';
import { FEEDBACK_REASON_MESSAGES } from '@/domain/feedback/reason-messages';
import { GOAL_REASON_MESSAGES } from '@/domain/goals/reason-messages';
import { MEMBER_REASON_MESSAGES } from '@/domain/members/reason-messages';
import { ONE_ON_ONE_REASON_MESSAGES } from '@/domain/one-on-ones/reason-messages';
import { PRIVACY_REASON_MESSAGES } from '@/domain/privacy/reason-messages';
import { RESULTS_REASON_MESSAGES } from '@/domain/results/reason-messages';
import { REVIEW_REASON_MESSAGES } from '@/domain/reviews/reason-messages';
import { SIGN_IN_REASON_MESSAGES } from '@/domain/sign-in/reason-messages';
import { SURVEY_REASON_MESSAGES } from '@/domain/surveys/reason-messages';

/** The text that users see for each `reasonCode` of a `RefusalError`. */
const REASON_MESSAGES = {
  invalid_input: 'Something in the form isn’t valid. Check it and try again.',
  member_inactive: 'Your account is no longer active. Ask your admin for help.',
  not_permitted: 'You don’t have permission to do that.',
  not_found: 'That’s no longer available.',
  unknown_reason: 'That can’t be done right now. Updating Peerlight may tell you why.',
  ...CYCLE_REASON_MESSAGES,
  ...FEEDBACK_REASON_MESSAGES,
  ...GOAL_REASON_MESSAGES,
  ...MEMBER_REASON_MESSAGES,
  ...ONE_ON_ONE_REASON_MESSAGES,
  ...PRIVACY_REASON_MESSAGES,
  ...RESULTS_REASON_MESSAGES,
  ...REVIEW_REASON_MESSAGES,
  ...SIGN_IN_REASON_MESSAGES,
  ...SURVEY_REASON_MESSAGES,
};

export type ReasonCode = keyof typeof REASON_MESSAGES;

/** A later release of the server can refuse for a reason that this app has no wording for. */
function toReasonCode(code: string): ReasonCode {
  return Object.hasOwn(REASON_MESSAGES, code) ? (code as ReasonCode) : 'unknown_reason';
}

export const reasonCodeSchema = z.pipe(z.string(), z.transform(toReasonCode));

export function getReasonMessage(reasonCode: ReasonCode): string {
  return REASON_MESSAGES[reasonCode];
}

/** Whether an earlier attempt, whose response was lost, may have been accepted before this refusal. */
export function isDeliveryUnknown(reasonCode: ReasonCode): boolean {
  return reasonCode === 'survey_closed';
}
