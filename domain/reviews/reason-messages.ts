export const REVIEW_REASON_MESSAGES = {};
