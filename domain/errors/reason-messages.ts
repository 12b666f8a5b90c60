import { CYCLE_REASON_MESSAGES } from '@/domain/cycles/reason-messages';
import { FEEDBACK_REASON_MESSAGES } from '@/domain/feedback/reason-messages';
import { MEMBER_REASON_MESSAGES } from '@/domain/members/reason-messages';
import { ONE_ON_ONE_REASON_MESSAGES } from '@/domain/one-on-ones/reason-messages';
import { PRIVACY_REASON_MESSAGES } from '@/domain/privacy/reason-messages';
import { REVIEW_REASON_MESSAGES } from '@/domain/reviews/reason-messages';
import { SIGN_IN_REASON_MESSAGES } from '@/domain/sign-in/reason-messages';

/** The text that users see for each `reasonCode` of a `RefusalError`. */
const REASON_MESSAGES = {
  invalid_input: 'Something in the form isn’t valid. Check it and try again.',
  member_inactive: 'Your account is no longer active. Ask your admin for help.',
  not_permitted: 'You don’t have permission to do that.',
  not_found: 'That’s no longer available.',
  ...CYCLE_REASON_MESSAGES,
  ...FEEDBACK_REASON_MESSAGES,
  ...MEMBER_REASON_MESSAGES,
  ...ONE_ON_ONE_REASON_MESSAGES,
  ...PRIVACY_REASON_MESSAGES,
  ...REVIEW_REASON_MESSAGES,
  ...SIGN_IN_REASON_MESSAGES,
};

export type ReasonCode = keyof typeof REASON_MESSAGES;

export function isReasonCode(value: unknown): value is ReasonCode {
  return typeof value === 'string' && value in REASON_MESSAGES;
}

export function getReasonMessage(reasonCode: ReasonCode): string {
  return REASON_MESSAGES[reasonCode];
}
