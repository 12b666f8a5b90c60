import type { Feature } from '../platform/feature';
import { deactivateMember } from './deactivate-member';
import { inviteMember } from './invite-member';
import { reactivateMember } from './reactivate-member';
import { sendInvitations } from './send-invitations';
import { updateMember } from './update-member';

export const membersFeature: Feature = {
  callables: [deactivateMember, inviteMember, reactivateMember, sendInvitations, updateMember],
};
