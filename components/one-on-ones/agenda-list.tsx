import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useToast } from '@/context/toast-context';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import type { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';

import { AgendaItemMenu } from './agenda-item-menu';
import { AgendaItemRow, type RowMode } from './agenda-item-row';
import { AgendaPrompts } from './agenda-prompts';

interface AgendaListProps {
  editor: AgendaEditor;
  partner: DirectoryMember;
  isReadOnly: boolean;
  onRowAdded: () => void;
}

/** Subscribes to the row keys only, so that a keystroke renders just its own row. */
export function AgendaList({ editor, partner, isReadOnly, onRowAdded }: AgendaListProps): ReactElement {
  const { showToast } = useToast();
  const rowKeys = useStore(
    editor.store,
    useShallow(({ rows }) => rows.map(({ rowKey }) => rowKey)),
  );
  const [isReordering, setIsReordering] = useState(false);
  const [menu, setMenu] = useState({ rowKey: '', isVisible: false });
  const editableMode: RowMode = isReordering && rowKeys.length > 1 ? 'reorder' : 'edit';
  const mode = isReadOnly ? 'read' : editableMode;

  function addRow(): void {
    if (editor.addRow()) onRowAdded();
    else showToast({ message: getReasonMessage('agenda_too_long'), tone: 'error' });
  }

  function openMenu(rowKey: string): void {
    void editor.focusRow(null);
    setMenu({ rowKey, isVisible: true });
  }

  function toggleReordering(): void {
    void editor.focusRow(null);
    setIsReordering(!isReordering);
  }

  return (
    <View style={styles.container}>
      <View style={styles.toolbar}>
        <Notice
          inline
          icon="lock"
          message={`Shared only with ${getFirstName(partner)}`}
          style={styles.readers}
        />
        {!isReadOnly && rowKeys.length > 1 && (
          <Button
            label={isReordering ? 'Done' : 'Reorder'}
            variant="ghost"
            compact
            onPress={toggleReordering}
          />
        )}
      </View>
      <ListGroup>
        {rowKeys.map((rowKey, index) => (
          <AgendaItemRow
            key={rowKey}
            editor={editor}
            rowKey={rowKey}
            mode={mode}
            isFirst={index === 0}
            isLast={index === rowKeys.length - 1}
            onAddNext={addRow}
            onOpenMenu={openMenu}
          />
        ))}
        {mode === 'edit' && (
          <Touchable aria-label="Add an item" onPress={addRow} style={styles.addRow}>
            <Icon name="add" size={24} tone="brand" />
            <Text variant="bodyStrong" tone="brand">
              Add an item
            </Text>
          </Touchable>
        )}
      </ListGroup>
      {isReadOnly && rowKeys.length === 0 && <EmptyState icon="checklist" title="No agenda" />}
      {mode === 'edit' && <AgendaPrompts editor={editor} />}
      <AgendaItemMenu
        visible={menu.isVisible}
        editor={editor}
        rowKey={menu.rowKey}
        partner={partner}
        onClose={() => setMenu({ ...menu, isVisible: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginTop: -spacing.md },
  toolbar: { minHeight: 44, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  readers: { flex: 1 },
  addRow: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
});
