import { MAX_VALUE_TAG_COUNT } from '@/domain/organisations/value-tags';

export const SIGN_IN_REASON_MESSAGES = {
  sign_in_rate_limited: 'That’s a lot of sign-in requests. Please wait 15 minutes and try again.',
  mail_limit_reached: 'We can’t e-mail you any more codes today. Try again tomorrow, or tell your IT team.',
  invitation_required:
    'This address hasn’t been invited yet. Ask your admin for an invitation, then sign in again.',
  address_undeliverable: 'We couldn’t deliver an e-mail to that address. Check it for typos.',
  code_incorrect: 'That code isn’t right. Check your newest e-mail.',
  code_expired: 'That code has expired. Send a new one to carry on.',
  code_used: 'That code has already been used. Send a new one to carry on.',
  code_attempts_exceeded: 'That’s too many wrong tries. Send a new code to carry on.',
  sign_in_expired: 'Your sign-in has timed out. Please sign in again.',
  account_deactivated: 'Your account has been deactivated. Ask your admin to reactivate it.',
  account_deleted: 'The account for this address has been deleted. Ask your admin for a new invitation.',
  membership_confirmed: 'You’ve already joined. To leave, request data deletion from your profile.',
  single_sign_on_account_changed:
    'This address was first used here with a different company account. Ask your IT team for help.',
  single_sign_on_cancelled: 'Company sign-in was cancelled. Continue to try again.',
  single_sign_on_failed: 'Company sign-in didn’t finish. Try again, or ask your IT team for help.',
  single_sign_on_unavailable: 'We can’t reach your company’s sign-in service. Try again in a moment.',
  single_sign_on_unverified:
    'Your company’s sign-in service didn’t confirm your work address. Ask your IT team.',
  value_tag_duplicate: 'That value is already on the list.',
  value_tag_limit: `An organisation can have up to ${MAX_VALUE_TAG_COUNT} values. Remove one first.`,
};
