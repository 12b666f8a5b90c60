import type { Feature } from '../platform/feature';
import { deactivateMember } from './deactivate-member';
import { inviteMember } from './invite-member';
import { notifyManagerChange } from './notify-manager-change';
import { queueInvitationsJob } from './queue-invitations';
import { reactivateMember } from './reactivate-member';
import { resolveManagerChanges } from './resolve-manager-changes';
import { resendInvitation, sendInvitations } from './send-invitations';
import { updateMember } from './update-member';

export const membersFeature: Feature = {
  callables: [
    deactivateMember,
    inviteMember,
    reactivateMember,
    resendInvitation,
    resolveManagerChanges,
    sendInvitations,
    updateMember,
  ],
  triggers: { memberUpdated: notifyManagerChange },
  jobs: [queueInvitationsJob],
};
