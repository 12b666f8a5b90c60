export const CYCLE_REASON_MESSAGES = {
  cycle_not_open: 'This review cycle isn’t open.',
};
