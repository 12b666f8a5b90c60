import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useSentRequests } from '@/hooks/feedback-requests/use-sent-requests';

import { IncomingRequests } from './incoming-requests';
import { SentRequestCard } from './sent-request-card';

const REQUEST_ACTION = { label: 'Request feedback', onPress: () => router.navigate('/feedback/request') };

export function RequestList(): ReactElement {
  const sentRequests = useSentRequests();
  const isEmptyStateVisible = sentRequests.status === 'ready' && sentRequests.items.length === 0;

  return (
    <LiveList
      result={sentRequests}
      renderItem={({ item }) => <SentRequestCard batch={item} />}
      header={
        <View style={styles.header}>
          <IncomingRequests />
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
