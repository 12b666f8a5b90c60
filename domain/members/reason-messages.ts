export const MEMBER_REASON_MESSAGES = {
  sole_admin: 'Your organisation needs an active admin. Make someone else an admin first.',
};
