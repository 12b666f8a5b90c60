import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { formatNameList } from '@/domain/text/format-name-list';
import { useSendInvitations } from '@/hooks/members/use-member-actions';

export function UnsentInvitationsNotice({ members }: { members: readonly DirectoryMember[] }): ReactElement {
  // `members` shrinks as the e-mails are sent, so the sheet uses the initial count.
  const [recipients, setRecipients] = useState(members);
  const [isConfirming, setIsConfirming] = useState(false);
  const sendInvitations = useSendInvitations();

  function openConfirmation(): void {
    setRecipients(members);
    setIsConfirming(true);
  }

  async function confirmSendInvitations(): Promise<void> {
    if (await sendInvitations.run(members.map(({ id }) => id))) setIsConfirming(false);
  }

  return (
    <>
      {members.length > 0 && (
        <Notice
          icon="schedule-send"
          tone="warning"
          message={`${formatCount(members.length, 'invitation')} not sent yet.`}
          action={{ label: 'Send now', onPress: openConfirmation }}
          style={styles.notice}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={`Send ${formatCount(recipients.length, 'invitation')}?`}
        message={`${formatNameList(recipients.map(({ name }) => name))} will get an e-mail from Peerlight.`}
        confirmLabel="Send"
        onConfirm={confirmSendInvitations}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
