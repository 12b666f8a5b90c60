export const PRIVACY_REASON_MESSAGES = {
  deletion_not_requested: 'This person has no open deletion request, and their account isn’t deactivated.',
  organisation_has_members:
    'An organisation can be deleted only by its last member. People who are invited or deactivated still count: revoke their invitations or delete their data first.',
};
