import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Checkbox } from '@/components/ui/checkbox';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing, typography } from '@/constants/theme';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { isBlankItem, MAX_AGENDA_ITEM_LENGTH } from '@/domain/one-on-ones/note';
import { getExcerpt } from '@/domain/text/get-excerpt';
import { useTheme } from '@/hooks/use-theme';
import type { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';

import { AgendaItemDetails } from './agenda-item-details';

export type RowMode = 'edit' | 'reorder' | 'read';

interface AgendaItemRowProps {
  editor: AgendaEditor;
  rowKey: string;
  mode: RowMode;
  isFirst: boolean;
  isLast: boolean;
  onAddNext: () => void;
  onOpenMenu: (rowKey: string) => void;
}

export function AgendaItemRow(props: AgendaItemRowProps): ReactElement | null {
  const { editor, rowKey, mode, isFirst, isLast, onAddNext, onOpenMenu } = props;
  const { colors } = useTheme();
  const row = useStore(
    editor.store,
    useShallow(({ rows }) => rows.find((candidate) => candidate.rowKey === rowKey)),
  );
  const isFocused = useStore(editor.store, ({ focusedRowKey }) => focusedRowKey === rowKey);
  if (!row) return null;

  const excerpt = getExcerpt(row.text) || 'New item';
  const details = <AgendaItemDetails editor={editor} item={row} />;
  const content = (
    <>
      <Text
        userContent
        selectable={mode === 'read'}
        tone={row.done ? 'secondary' : 'primary'}
        style={row.done && styles.done}
      >
        {row.text}
      </Text>
      {details}
    </>
  );

  function releaseFocus(): void {
    // The blur event of this row can follow the focus of the next one.
    if (editor.store.getState().focusedRowKey === rowKey) void editor.focusRow(null);
  }

  return (
    <View testID="agenda-item" style={styles.row}>
      <Checkbox
        label={excerpt}
        checked={row.done}
        disabled={mode === 'read'}
        onChange={(done) => void editor.updateRow(rowKey, { done })}
      />
      <View style={styles.body}>
        {mode !== 'edit' && <View style={styles.content}>{content}</View>}
        {mode === 'edit' && !isFocused && (
          <Touchable
            accessibilityHint="Edits this item"
            onPress={() => editor.focusRow(rowKey)}
            style={styles.content}
          >
            {content}
          </Touchable>
        )}
        {mode === 'edit' && isFocused && (
          <View style={styles.content}>
            <TextInput
              aria-label="Agenda item"
              autoFocus
              multiline
              placeholder="A topic or an action"
              placeholderTextColor={colors.textSecondary}
              cursorColor={colors.brand}
              returnKeyType={isLast ? 'next' : 'done'}
              submitBehavior="submit"
              value={row.text}
              onChangeText={(text) => editor.setText(rowKey, text)}
              onSubmitEditing={isLast && !isBlankItem(row) ? onAddNext : releaseFocus}
              onBlur={releaseFocus}
              style={[styles.input, { color: colors.text }]}
            />
            {details}
          </View>
        )}
        {row.text.length > MAX_AGENDA_ITEM_LENGTH && (
          <FieldError message={getReasonMessage('agenda_item_too_long')} />
        )}
      </View>
      {mode === 'edit' && !isBlankItem(row) && (
        <IconButton
          icon="more-vert"
          label={`Options for ${excerpt}`}
          tone="secondary"
          onPress={() => onOpenMenu(rowKey)}
        />
      )}
      {mode === 'reorder' && (
        <>
          <IconButton
            icon="arrow-upward"
            label={`Move up: ${excerpt}`}
            disabled={isFirst}
            onPress={() => editor.moveRow(rowKey, -1)}
          />
          <IconButton
            icon="arrow-downward"
            label={`Move down: ${excerpt}`}
            disabled={isLast}
            onPress={() => editor.moveRow(rowKey, 1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 6, paddingVertical: spacing.xs },
  body: { flex: 1, paddingBottom: spacing.sm, paddingRight: spacing.xs },
  content: { gap: 6, paddingTop: 10 },
  done: { textDecorationLine: 'line-through' },
  // maxHeight keeps the caret of a long item above the keyboard; the input scrolls internally.
  input: { ...typography.body, maxHeight: 200, padding: 0, paddingTop: 0, textAlignVertical: 'top' },
});
