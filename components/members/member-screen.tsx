import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { useOptionalMember } from '@/hooks/directory/use-directory';

import { MemberAccess } from './member-access';
import { MemberDetails } from './member-details';
import { PendingManagerNotice } from './pending-manager-notice';
import { StatusBadge } from './status-badge';

function MemberHeader({ member }: { member: DirectoryMember }): ReactElement {
  return (
    <View style={styles.header}>
      <MemberAvatarLink member={member} size={80} />
      <Text role="heading" variant="title" align="center" style={styles.name}>
        {member.name}
      </Text>
      {!!member.jobTitle && (
        <Text variant="subhead" align="center">
          {member.jobTitle}
        </Text>
      )}
      <Text
        variant="subhead"
        tone="secondary"
        align="center"
        selectable
        maxFontSizeMultiplier={1.5}
        style={styles.address}
      >
        {member.email}
      </Text>
      <View style={styles.badge}>
        <StatusBadge member={member} />
      </View>
    </View>
  );
}

export function MemberScreen(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const member = useOptionalMember(memberId);

  if (!member || member.status === 'deleted') {
    return (
      <Screen>
        <EmptyState
          icon="person-off"
          tone="neutral"
          title="Not a member"
          message="They’re not part of your organisation now."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen title="Manage member">
      <MemberHeader member={member} />
      <PendingManagerNotice member={member} />
      <MemberDetails member={member} />
      <MemberAccess member={member} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.sm },
  address: { maxWidth: '100%' },
  badge: { marginTop: spacing.xs },
});
