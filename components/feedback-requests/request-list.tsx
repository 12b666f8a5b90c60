import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useIncomingRequests } from '@/hooks/feedback-requests/use-incoming-requests';
import { useSentRequests } from '@/hooks/feedback-requests/use-sent-requests';

import { IncomingRequestCard } from './incoming-request-card';
import { SentRequestCard, type ReadAnswerProps } from './sent-request-card';

const REQUEST_ACTION = { label: 'Request feedback', onPress: () => router.navigate('/feedback/request') };

export function RequestList({ onReadAnswer }: ReadAnswerProps): ReactElement {
  const incomingRequests = useIncomingRequests();
  const sentRequests = useSentRequests();
  const isEmptyStateVisible = sentRequests.status === 'ready' && sentRequests.items.length === 0;

  return (
    <LiveList
      result={sentRequests}
      renderItem={({ item }) => <SentRequestCard batch={item} onReadAnswer={onReadAnswer} />}
      header={
        <View style={styles.header}>
          {incomingRequests.length > 0 && <SectionHeader compact title="Waiting for you" />}
          {incomingRequests.map((request) => (
            <IncomingRequestCard key={request.id} request={request} />
          ))}
          {!isEmptyStateVisible && <SectionHeader compact title="You asked" action={REQUEST_ACTION} />}
        </View>
      }
      empty={
        <EmptyState
          icon="contact-support"
          title="Ask for feedback"
          message="Pick a topic and a few colleagues, and see here who has answered."
          action={REQUEST_ACTION}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
