export const SIGN_IN_REASON_MESSAGES = {};
