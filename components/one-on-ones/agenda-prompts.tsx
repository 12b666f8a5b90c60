import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { listAgendaPrompts } from '@/domain/one-on-ones/agenda-prompts';
import { parsePair } from '@/domain/one-on-ones/pair';
import type { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';

/** Suggests items while the agenda holds nothing else. */
export function AgendaPrompts({ editor }: { editor: AgendaEditor }): ReactElement | null {
  const { memberId } = useSession();
  const prompts = useStore(
    editor.store,
    useShallow(({ draft, rows }) => {
      if (!draft) return [];
      const allPrompts = listAgendaPrompts(
        draft.content.meetingDate,
        parsePair(draft.noteId).managerId === memberId,
      );
      const hasOwnItem = rows.some(({ text }) => !allPrompts.includes(text));
      return hasOwnItem ? [] : allPrompts.filter((prompt) => !rows.some(({ text }) => text === prompt));
    }),
  );
  if (prompts.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        compact
        title="What’s on your mind?"
        subtitle="Add your own topics, or start with one of these. Whatever isn’t ticked carries over."
      />
      <ListGroup>
        {prompts.map((prompt) => (
          <ListRow
            key={prompt}
            title={prompt}
            accessibilityLabel={`Add: ${prompt}`}
            chevron={false}
            leading={<Icon name="add-circle-outline" tone="brand" />}
            onPress={() => void editor.appendItem(prompt)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.md },
});
