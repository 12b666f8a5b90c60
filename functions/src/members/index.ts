import type { Feature } from '../platform/feature';
import { deactivateMember } from './deactivate-member';
import { inviteMember } from './invite-member';
import { queueInvitationsJob } from './queue-invitations';
import { reactivateMember } from './reactivate-member';
import { resendInvitation, sendInvitations } from './send-invitations';
import { updateMember } from './update-member';

export const membersFeature: Feature = {
  callables: [
    deactivateMember,
    inviteMember,
    reactivateMember,
    resendInvitation,
    sendInvitations,
    updateMember,
  ],
  jobs: [queueInvitationsJob],
};
