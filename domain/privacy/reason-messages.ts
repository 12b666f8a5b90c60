export const PRIVACY_REASON_MESSAGES = {
  deletion_not_requested: 'This person has no open deletion request, and their account isn’t deactivated.',
};
