import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GiveActions } from '@/components/home/give-actions';
import { PersonOneOnOneRows } from '@/components/one-on-ones/add-to-agenda-buttons';
import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { describeMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember, ROLE_LABELS } from '@/domain/members/member';

import { MemberAvatar } from './member-avatar';
import { ReportingLines } from './reporting-lines';

export function PersonHeader({ person }: { person: DirectoryMember }): ReactElement {
  const member = useCurrentMember();

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <MemberAvatar member={person} size={96} />
        <Text role="heading" variant="title" align="center" style={styles.name}>
          {person.name}
        </Text>
        <Text variant="subhead" tone="secondary" align="center">
          {describeMember(person)}
        </Text>
        <View style={styles.badges}>
          <Badge label={ROLE_LABELS[person.role]} tone="brand" />
          {person.status === 'invited' && <Badge label="Invited" tone="info" icon="mail-outline" />}
          {person.status === 'deactivated' && <Badge label="Deactivated" icon="block" />}
        </View>
      </View>
      {person.id !== member.id && isAvailableMember(person) && <GiveActions recipientId={person.id} />}
      <PersonOneOnOneRows person={person} />
      {person.managerId === member.id && (
        <ListGroup>
          <ListRow
            icon="forum"
            iconTone="info"
            title="Feedback shared with you"
            subtitle="As their manager"
            onPress={() =>
              router.dismissTo({ pathname: '/feedback', params: { tab: 'team', reportId: person.id } })
            }
          />
        </ListGroup>
      )}
      <ReportingLines person={person} />
      <SectionHeader title="Recognition" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  identity: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
