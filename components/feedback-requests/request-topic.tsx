import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { getFirstName } from '@/domain/directory/directory-member';
import type { FeedbackRequest } from '@/domain/feedback-requests/feedback-request';
import { useMember } from '@/hooks/directory/use-directory';

export function RequestTopic({
  request,
  children,
}: {
  request: FeedbackRequest;
  children?: ReactNode;
}): ReactElement {
  const requester = useMember(request.requesterId);
  const isRequester = requester.id === useSession().memberId;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="contact-support" size={20} tone="info" />
        <Text variant="label" tone="info" style={styles.title}>
          {`${isRequester ? 'You' : getFirstName(requester)} asked about`}
        </Text>
      </View>
      <ExpandableText text={request.topic} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
