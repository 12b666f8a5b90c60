import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { describeManager } from '@/domain/members/describe-manager';
import type { ManagerChange } from '@/domain/members/manager-changes';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import { useResolveManagerChanges } from '@/hooks/members/use-manager-changes';

interface ManagerChangeProps {
  change: ManagerChange;
}

function WithdrawalControls({ change }: ManagerChangeProps): ReactElement {
  const withdraw = useResolveManagerChanges('decline', 'Request withdrawn');
  const firstName = getFirstName(change.member);

  return (
    <>
      <Notice inline icon="schedule" message={`Waiting for ${firstName} or another admin to confirm.`} />
      <Button
        label="Withdraw request"
        accessibilityLabel={`Withdraw request to manage ${change.member.name}`}
        variant="secondary"
        compact
        onPress={() => withdraw.run([change])}
      />
    </>
  );
}

function DecisionControls({ change, isOwn }: ManagerChangeProps & { isOwn: boolean }): ReactElement {
  const managerName = getFirstName(change.manager);
  const possessive = isOwn ? 'your' : `${getFirstName(change.member)}’s`;
  const confirm = useResolveManagerChanges('confirm', `${managerName} is now ${possessive} manager`);
  const decline = useResolveManagerChanges('decline', 'Request declined');

  return (
    <>
      <Notice
        inline
        icon="lock"
        message={`${managerName} would be able to read all the feedback ever shared with ${possessive} manager, and the replies. Private feedback and earlier 1:1s stay private.`}
      />
      <View style={styles.buttons}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline the change for ${change.member.name}`}
          variant="secondary"
          compact
          disabled={confirm.isPending}
          style={styles.button}
          onPress={() => decline.run([change])}
        />
        <Button
          label="Confirm"
          accessibilityLabel={`Confirm the change for ${change.member.name}`}
          compact
          disabled={decline.isPending}
          style={styles.button}
          onPress={() => confirm.run([change])}
        />
      </View>
    </>
  );
}

export function ManagerChangeCard({ change }: ManagerChangeProps): ReactElement {
  const { member, manager } = change;
  const currentMemberId = useCurrentMember().id;
  const currentManager = useOptionalMember(member.managerId);
  const isOwn = member.id === currentMemberId;
  const isOutgoing = manager.id === currentMemberId;
  const request = isOwn ? 'asked to be your manager' : `asked to manage ${member.name}`;

  return (
    <Card>
      <View style={styles.header}>
        <MemberAvatarLink member={isOutgoing ? member : manager} />
        <View style={styles.text}>
          <Text variant="bodyStrong" style={styles.title}>
            {`${isOutgoing ? 'You' : manager.name} ${request}`}
          </Text>
          <Text variant="caption" tone="secondary">
            {currentManager ? `Current manager: ${describeManager(currentManager)}` : 'No current manager'}
          </Text>
        </View>
      </View>
      {isOutgoing ? (
        <WithdrawalControls change={change} />
      ) : (
        <DecisionControls change={change} isOwn={isOwn} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  // A sentence that starts with a right-to-left name would otherwise take that direction.
  title: { writingDirection: 'ltr' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
