export const REVIEW_REASON_MESSAGES = {
  review_already_submitted: 'This review has already been submitted.',
  review_not_assigned: 'This review is no longer assigned to you. Your draft stays on this phone.',
};
