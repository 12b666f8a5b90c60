import { formatInteger } from '@/domain/text/format-count';

import { MAX_MEMBER_COUNT } from './member';

export const MEMBER_REASON_MESSAGES = {
  sole_admin: 'Your organisation needs an active admin. Make someone else an admin first.',
  reporting_loop: 'That would make a loop: someone would end up reporting to themselves.',
  member_has_reports: 'People still report to them. Give those people another manager first.',
  member_unavailable: 'This person is no longer active.',
  manager_unavailable: 'That manager is no longer active.',
  manager_change_confirmed: 'This change has already been confirmed.',
  manager_change_ended: 'This request has been declined, withdrawn or replaced.',
  name_not_editable: 'They’ve joined, so only they can change their name now.',
  address_in_use: 'Someone with this address is already in your organisation.',
  address_deactivated: 'This address belongs to a deactivated member. Reactivate them instead.',
  member_limit_reached: `An organisation can have up to ${formatInteger(MAX_MEMBER_COUNT)} members.`,
  invitation_accepted: 'They’ve already joined. You can deactivate them instead.',
  invitation_closed: 'That invitation has been accepted or revoked.',
  invitation_pending: 'They haven’t joined yet. You can revoke the invitation instead.',
};
