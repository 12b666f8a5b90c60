export const ONE_ON_ONE_REASON_MESSAGES = {
  pair_ended: 'This reporting line has ended, so its notes are read-only.',
};
