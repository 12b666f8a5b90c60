export const PRIVACY_REASON_MESSAGES = {};
