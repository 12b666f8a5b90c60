import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';

interface ReviewHeaderProps {
  subject: DirectoryMember;
  caption: string;
  badge?: ReactNode;
  children?: ReactNode;
}

/** Identifies the subject of a review or of its results. */
export function ReviewHeader({ subject, caption, badge, children }: ReviewHeaderProps): ReactElement {
  return (
    <Card>
      <View style={styles.person}>
        <MemberAvatarLink member={subject} size={52} />
        <View style={styles.titles}>
          <Text variant="headline">{subject.name}</Text>
          <View style={styles.details}>
            {badge}
            {subject.status === 'deactivated' && <Badge label="Deactivated" tone="warning" />}
            <Text variant="caption" tone="secondary" style={styles.caption}>
              {caption}
            </Text>
          </View>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  caption: { flexShrink: 1 },
});
