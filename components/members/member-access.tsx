import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DeleteMemberButton } from '@/components/privacy/delete-member-button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { ROLE_LABELS } from '@/domain/members/member';
import {
  useReactivateMember,
  useResendInvitation,
  useRevokeInvitation,
} from '@/hooks/members/use-member-actions';
import { useFocusedCallback } from '@/hooks/navigation/use-focused-callback';

import { DeactivateSheet } from './deactivate-sheet';

type SheetName = 'revoke' | 'deactivate' | 'reactivate';

/** The actions that change whether `member` can sign in. */
export function MemberAccess({ member }: { member: DirectoryMember }): ReactElement {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const returnToMembers = useFocusedCallback(() => router.dismissTo('/members'));
  const resendInvitation = useResendInvitation(member.id);
  const revokeInvitation = useRevokeInvitation(member.id, returnToMembers);
  const reactivateMember = useReactivateMember(member, closeSheet);
  const firstName = getFirstName(member);
  const invitationStatus = member.isInvitationSent
    ? 'They haven’t signed in yet'
    : 'Not sent yet, or the e-mail didn’t go through';

  return (
    <>
      {member.status === 'invited' && (
        <ListGroup>
          <ListRow
            icon="forward-to-inbox"
            iconTone={member.isInvitationSent ? 'info' : 'warning'}
            title={member.isInvitationSent ? 'Resend invitation' : 'Send invitation'}
            subtitle={resendInvitation.isPending ? 'Sending…' : invitationStatus}
            chevron={false}
            disabled={resendInvitation.isPending}
            onPress={() => void resendInvitation.run()}
          />
          <ListRow
            icon="cancel-schedule-send"
            title="Revoke invitation"
            subtitle="For a wrong address or a change of plan"
            destructive
            onPress={() => setOpenSheet('revoke')}
          />
        </ListGroup>
      )}
      {member.status === 'active' && (
        <ListGroup>
          <ListRow
            icon="block"
            title="Deactivate"
            subtitle="Signs them out and keeps their history"
            destructive
            onPress={() => setOpenSheet('deactivate')}
          />
        </ListGroup>
      )}
      {member.status === 'deactivated' && (
        <ListGroup>
          <ListRow
            icon="how-to-reg"
            iconTone="success"
            title="Reactivate"
            subtitle="Lets them sign in again"
            chevron={false}
            onPress={() => setOpenSheet('reactivate')}
          />
        </ListGroup>
      )}
      {member.status === 'deactivated' && <DeleteMemberButton member={member} onDeleted={returnToMembers} />}
      <ConfirmSheet
        visible={openSheet === 'revoke'}
        title={`Revoke ${firstName}’s invitation?`}
        message="Their name and address are removed, and anyone who reports to them is left without a manager. You can invite them again later."
        confirmLabel="Revoke"
        destructive
        onConfirm={() => revokeInvitation.run()}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'reactivate'}
        title={`Reactivate ${firstName}?`}
        message={`They’ll be able to sign in again, with the ${ROLE_LABELS[member.role]} role and all their history.`}
        confirmLabel={`Reactivate ${firstName}`}
        onConfirm={() => reactivateMember.run()}
        onClose={closeSheet}
      />
      <DeactivateSheet member={member} visible={openSheet === 'deactivate'} onClose={closeSheet} />
    </>
  );
}
