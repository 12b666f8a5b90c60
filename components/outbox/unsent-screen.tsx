import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarStack } from '@/components/directory/member-avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Notice } from '@/components/ui/notice';
import { navigateBack, Screen } from '@/components/ui/screen';
import { listContentStyle } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { getDisplayName } from '@/domain/directory/directory-member';
import { formatNameList } from '@/domain/text/format-name-list';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useMembers } from '@/hooks/directory/use-directory';
import { useRetryableCount } from '@/hooks/outbox/use-outbox-items';
import { useUnsentItems, type UnsentItem } from '@/hooks/outbox/use-unsent-items';

import { DeliveryStatus } from './delivery-status';
import { DiscardButton } from './discard-button';

function UnsentCard({ item }: { item: UnsentItem }): ReactElement {
  const { id, label, text, recipientIds = [], editHref, status, reason } = item;
  const recipients = useMembers(recipientIds);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="headline">{label}</Text>
          {recipients.length > 0 && (
            <Text variant="caption" tone="secondary">
              {`To ${formatNameList(recipients.map(getDisplayName))}`}
            </Text>
          )}
        </View>
        {recipients.length > 0 && <MemberAvatarStack members={recipients} size={40} maxVisibleCount={3} />}
      </View>
      {!!text && <ExpandableText key={id} text={text} />}
      {status === 'unreadable' ? (
        <>
          <Notice tone="error" icon="error-outline" title="Not sent" message={reason} />
          <View style={styles.discard}>
            <DiscardButton key={id} itemId={id} />
          </View>
        </>
      ) : (
        <DeliveryStatus itemId={id} onEdit={editHref && (() => router.navigate(editHref))} />
      )}
    </Card>
  );
}

export function UnsentScreen(): ReactElement {
  const { outbox } = useSession();
  const items = useUnsentItems();
  const retryableCount = useRetryableCount(items.map(({ id }) => id));
  const retryAll = useAction(() => Promise.all(items.map(({ id }) => outbox.retry(id))), {
    failureMessage: STORAGE_FAILURE_MESSAGE,
  });

  return (
    <Screen
      title="Outbox"
      scrollable={false}
      footer={
        retryableCount > 1 && <Button label="Try all again" icon="refresh" onPress={() => retryAll.run()} />
      }
    >
      <FlashList
        data={items}
        renderItem={({ item }) => <UnsentCard item={item} />}
        keyExtractor={({ id }) => id}
        contentContainerStyle={listContentStyle}
        ListEmptyComponent={
          <EmptyState
            icon="task-alt"
            tone="success"
            title="Nothing needs your attention"
            message="Anything that can’t be sent appears here, with your text."
            action={{ label: 'Done', onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  discard: { alignItems: 'flex-end' },
});
