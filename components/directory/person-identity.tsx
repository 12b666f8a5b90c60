import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { spacing } from '@/constants/theme';
import { describeMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { ROLE_LABELS } from '@/domain/members/member';

import { MemberAvatar } from './member-avatar';

export function PersonIdentity({ person }: { person: DirectoryMember }): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.identity, !isLargeText && styles.row]}>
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
  identity: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  titles: { flexShrink: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
