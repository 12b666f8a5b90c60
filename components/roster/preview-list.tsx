import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipTabs } from '@/components/ui/chip-tabs';
import { createGroupRenderer } from '@/components/ui/list-group';
import { listContentStyle } from '@/components/ui/screen-body';
import { spacing } from '@/constants/theme';
import type { Leaver } from '@/domain/roster/list-leavers';
import type { ImportPreview, PreviewRow } from '@/domain/roster/preview-import';
import type { RosterProblem } from '@/domain/roster/roster-problem';
import type { LeaverChoices } from '@/hooks/roster/use-leaver-choices';

import { LeaverRow } from './leaver-row';
import { PersonPreviewRow, ProblemRow } from './preview-rows';
import { SuccessorSheet } from './successor-sheet';

const TABS = [
  { value: 'problems', label: 'Problems' },
  { value: 'leavers', label: 'Leavers' },
  { value: 'added', label: 'New' },
  { value: 'changed', label: 'Changed' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'unchanged', label: 'Up to date' },
] as const;

type TabValue = (typeof TABS)[number]['value'];
type PreviewItem = PreviewRow | RosterProblem | Leaver;

interface PreviewListProps {
  preview: ImportPreview;
  leaverChoices: LeaverChoices;
  /** Drawn above the tabs; they scroll with the list. */
  children: ReactNode;
}

export function PreviewList({ preview, leaverChoices, children }: PreviewListProps): ReactElement {
  const { leavers, selectedIds, setSelected, setSuccessor } = leaverChoices;
  const [chosenTab, setChosenTab] = useState<TabValue | null>(null);
  const [successorSheet, setSuccessorSheet] = useState({ memberId: '', visible: false });

  const options = TABS.map((tab) => ({ ...tab, count: preview[tab.value].length })).filter(
    ({ count }) => count > 0,
  );
  const tab = (options.find(({ value }) => value === chosenTab) ?? options[0])?.value ?? 'added';
  const items: readonly PreviewItem[] = tab === 'leavers' ? leavers : preview[tab];
  const editedLeaver = leavers.find(({ member }) => member.id === successorSheet.memberId);

  function renderRow(item: PreviewItem): ReactElement {
    if ('row' in item) return <PersonPreviewRow previewRow={item} />;
    if ('code' in item) return <ProblemRow problem={item} />;

    const memberId = item.member.id;
    return (
      <LeaverRow
        leaver={item}
        isSelected={selectedIds.has(memberId)}
        onChangeSelected={(isSelected) => setSelected([memberId], isSelected)}
        onChooseSuccessor={() => setSuccessorSheet({ memberId, visible: true })}
      />
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={createGroupRenderer(items, renderRow)}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <ChipTabs options={options} value={tab} onChange={setChosenTab} />
          </View>
        }
      />
      {editedLeaver && (
        <SuccessorSheet
          visible={successorSheet.visible}
          leaver={editedLeaver}
          onChange={(successorId) => setSuccessor(editedLeaver.member.id, successorId)}
          onClose={() => setSuccessorSheet({ ...successorSheet, visible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
