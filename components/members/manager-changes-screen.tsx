import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack, Screen } from '@/components/ui/screen';
import { listContentStyle } from '@/components/ui/screen-body';
import { spacing } from '@/constants/theme';
import type { ManagerChange } from '@/domain/members/manager-changes';
import { formatCount } from '@/domain/text/format-count';
import { formatNameList } from '@/domain/text/format-name-list';
import { useManagerChanges, useResolveManagerChanges } from '@/hooks/members/use-manager-changes';

import { ManagerChangeCard } from './manager-change-card';

export function ManagerChangesScreen(): ReactElement {
  const { own, incoming, outgoing } = useManagerChanges();
  // A snapshot, so that a request that arrives while the sheet is open is not included.
  const [selectedChanges, setSelectedChanges] = useState<ManagerChange[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const confirm = useResolveManagerChanges('confirm', 'Changes confirmed');
  const managerNames = [...new Set(selectedChanges.map(({ manager }) => manager.name))];

  function openConfirmation(): void {
    setSelectedChanges(incoming);
    setIsConfirming(true);
  }

  async function confirmSelectedChanges(): Promise<void> {
    await confirm.run(selectedChanges);
    setIsConfirming(false);
  }

  return (
    <Screen
      title="Manager changes"
      scrollable={false}
      footer={
        incoming.length > 1 && (
          <Button
            label={`Confirm for ${formatCount(incoming.length, 'colleague')}`}
            variant="secondary"
            onPress={openConfirmation}
          />
        )
      }
    >
      <FlashList
        data={[...(own ? [own] : []), ...incoming, ...outgoing]}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => (
          <View key={item.member.id} style={styles.item}>
            <ManagerChangeCard change={item} />
          </View>
        )}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="task-alt"
            tone="success"
            title="Nothing to confirm"
            message="When an admin asks to become someone’s manager, the request waits here."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        }
      />
      <ConfirmSheet
        visible={isConfirming}
        title={`Confirm ${formatCount(selectedChanges.length, 'change')}?`}
        message={`${formatNameList(managerNames)} will be able to read all the feedback ever shared with these people’s managers.`}
        confirmLabel="Confirm all"
        onConfirm={confirmSelectedChanges}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
