import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipTabs } from '@/components/ui/chip-tabs';
import { ListGroupItem } from '@/components/ui/list-group';
import { listContentStyle } from '@/components/ui/screen-body';
import { spacing } from '@/constants/theme';
import type { ImportPreview, PreviewRow } from '@/domain/roster/preview-import';
import type { RosterProblem } from '@/domain/roster/roster-problem';

import { PersonPreviewRow, ProblemRow } from './preview-rows';

const TABS = [
  { value: 'problems', label: 'Problems' },
  { value: 'added', label: 'New' },
  { value: 'changed', label: 'Changed' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'unchanged', label: 'Up to date' },
] as const;

type TabValue = (typeof TABS)[number]['value'];

/** `children` are drawn above the tabs and scroll with the list. */
export function PreviewList({
  preview,
  children,
}: {
  preview: ImportPreview;
  children: ReactNode;
}): ReactElement {
  const options = TABS.map((tab) => ({ ...tab, count: preview[tab.value].length })).filter(
    ({ count }) => count > 0,
  );
  const [tab, setTab] = useState<TabValue>(options[0]?.value ?? 'added');
  const items: readonly (PreviewRow | RosterProblem)[] = preview[tab];

  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {'row' in item ? <PersonPreviewRow previewRow={item} /> : <ProblemRow problem={item} />}
        </ListGroupItem>
      )}
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <ChipTabs options={options} value={tab} onChange={setTab} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
