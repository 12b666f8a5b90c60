import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { EmptyState } from '@/components/ui/empty-state';
import { createGroupRenderer } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { GUTTER, spacing } from '@/constants/theme';
import { useAuditEvents } from '@/hooks/audit/use-audit-events';
import type { AuditFilter } from '@/lib/audit/audit-queries';

import { AuditEventRow } from './audit-event-row';

const FILTER_OPTIONS: readonly { value: AuditFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'people', label: 'People' },
  { value: 'reviews', label: 'Reviews' },
  { value: 'data', label: 'Data' },
];

const EMPTY_MESSAGES: Record<AuditFilter, string> = {
  all: 'Changes to members, review cycles, exports and deletions will appear here.',
  people: 'Changes of role, manager and status will appear here.',
  reviews: 'Launching, closing or exporting a review cycle will appear here.',
  data: 'Exports and deletions will appear here.',
};

export function AuditLogScreen(): ReactElement {
  const [filter, setFilter] = useState<AuditFilter>('all');
  const events = useAuditEvents(filter);

  return (
    <Screen title="Audit log" subtitle="Only admins can read this" scrollable={false}>
      <View style={styles.filters}>
        <ChipTabs options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </View>
      <LiveList
        key={filter}
        result={events}
        layout="rows"
        renderItem={createGroupRenderer(events.items, (item) => (
          <AuditEventRow event={item} />
        ))}
        empty={<EmptyState icon="history" title="Nothing recorded yet" message={EMPTY_MESSAGES[filter]} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});
