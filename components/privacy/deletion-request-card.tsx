import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatTimestamp } from '@/domain/dates/format-date';
import { describeMember, type DirectoryMember } from '@/domain/directory/directory-member';
import type { DeletionRequest } from '@/domain/privacy/deletion-request';
import { formatCount } from '@/domain/text/format-count';
import { useNow } from '@/hooks/dates/use-now';
import { useMember, useReports } from '@/hooks/directory/use-directory';

interface DeletionRequestCardProps {
  request: DeletionRequest;
  onComplete: (member: DirectoryMember) => void;
}

export function DeletionRequestCard({ request, onComplete }: DeletionRequestCardProps): ReactElement {
  const member = useMember(request.memberId);
  const reportCount = useReports(member.id).length;
  const now = useNow();
  const description = describeMember(member);

  return (
    <Card>
      <View style={styles.header}>
        <MemberAvatarLink member={member} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{member.name}</Text>
          {!!description && (
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {`Requested · ${formatTimestamp(request.requestedAt, now)}`}
          </Text>
        </View>
      </View>
      {member.status === 'deleted' && (
        <Notice inline tone="warning" message="This deletion has started, and will finish by itself." />
      )}
      {reportCount > 0 && (
        <Notice
          inline
          icon="groups"
          tone="warning"
          message={`${formatCount(reportCount, 'person', 'people')} will be left without a manager.`}
        />
      )}
      <Button
        label="Complete deletion"
        accessibilityLabel={`Complete deletion for ${member.name}`}
        variant="secondary"
        compact
        onPress={() => onComplete(member)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});
