import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';
import { nudgeMemberContract } from '@/domain/notifications/review-reminders';
import { useAction } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';

/** A pressable row cannot contain a button, so its `actions` sit beside it. */
export function RowWithActions({
  actions,
  children,
}: {
  actions: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.fill}>{children}</View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

export function NudgeButton({
  cycleId,
  member,
}: {
  cycleId: string;
  member: DirectoryMember;
}): ReactElement | null {
  const session = useSession();
  const { showToast } = useToast();
  // A list recycles its rows, so the state names the member.
  const [remindedId, setRemindedId] = useState<string>();
  const nudge = useAction(async (recipient: DirectoryMember) => {
    const { isReminded } = await callFunction(session, nudgeMemberContract, {
      cycleId,
      memberId: recipient.id,
    });
    const name = getFirstName(recipient);
    if (isReminded) setRemindedId(recipient.id);
    showToast(
      isReminded
        ? { message: `${name} has been reminded today` }
        : { message: `${name} no longer needs a reminder.`, tone: 'info' },
    );
  });
  if (member.id === session.memberId || !isAvailableMember(member)) return null;

  const isReminded = remindedId === member.id;
  return (
    <IconButton
      icon={isReminded ? 'check' : 'notifications-none'}
      label={isReminded ? `${member.name} has been reminded` : `Remind ${member.name}`}
      tone="brand"
      disabled={isReminded}
      onPress={() => nudge.run(member)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: -spacing.md, marginRight: spacing.sm },
});
