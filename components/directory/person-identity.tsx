import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { describeMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { ROLE_LABELS } from '@/domain/members/member';

import { MemberAvatar } from './member-avatar';

export function PersonIdentity({ person }: { person: DirectoryMember }): ReactElement {
  return (
    <View style={styles.identity}>
      <MemberAvatar member={person} size={72} />
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {person.name}
        </Text>
        <Text variant="subhead" tone="secondary">
          {describeMember(person)}
        </Text>
        <View style={styles.badges}>
          <Badge label={ROLE_LABELS[person.role]} tone="brand" />
          {person.status === 'invited' && <Badge label="Invited" tone="info" icon="mail-outline" />}
          {person.status === 'deactivated' && <Badge label="Deactivated" icon="block" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
