export { deactivateMember } from './deactivate-member';
export { inviteMember } from './invite-member';
export { reactivateMember } from './reactivate-member';
export { revokeInvitation } from './revoke-invitation';
export { sendInvitations } from './send-invitations';
export { updateMember } from './update-member';
