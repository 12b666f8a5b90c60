import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { hasConflictingVersion } from '@/domain/one-on-ones/item-forks';
import { isStaleItem, type AgendaItem } from '@/domain/one-on-ones/note';
import { useMember, useOptionalMember } from '@/hooks/directory/use-directory';
import type { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';

function describeWriter(writer: DirectoryMember, author: DirectoryMember, memberId: string): string {
  const writerName = writer.id === memberId ? 'You' : getFirstName(writer);
  if (writer.id === author.id) return writerName;
  return `${writerName} edited ${author.id === memberId ? 'your' : `${getFirstName(author)}’s`} item`;
}

/** An item's writer, owner, conflict and carry-over. */
export function AgendaItemDetails({
  editor,
  item,
}: {
  editor: AgendaEditor;
  item: AgendaItem;
}): ReactElement {
  const { memberId } = useSession();
  const author = useMember(item.authorId);
  const writer = useMember(item.editorId ?? item.authorId);
  const owner = useOptionalMember(item.ownerId);
  const isCarriedIn = useStore(editor.store, ({ draft }) => draft?.base?.carriedInIds.includes(item.id));
  const isCarriedOut = useStore(editor.store, ({ draft }) => draft?.base?.carriedOutIds.includes(item.id));
  const isConflicting = useStore(editor.store, ({ rows }) => hasConflictingVersion(item, rows));

  return (
    <View style={styles.details}>
      <View style={styles.author}>
        <MemberAvatar member={writer} size={20} />
        <Text variant="caption" tone="secondary" style={styles.name}>
          {describeWriter(writer, author, memberId)}
        </Text>
      </View>
      {owner && (
        <Badge
          label={owner.id === memberId ? 'Your action' : `Action: ${getFirstName(owner)}`}
          tone="success"
          icon="flag"
        />
      )}
      {isConflicting && <Badge label="Conflicting version" tone="warning" icon="call-split" />}
      {isCarriedOut && <Badge label="Carried over" icon="redo" />}
      {isCarriedIn && !isCarriedOut && (
        <Badge
          label={item.carryCount > 1 ? `Carried over ${item.carryCount} times` : 'From last time'}
          tone={isStaleItem(item) ? 'warning' : 'neutral'}
          icon="history"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  author: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  // A sentence that starts with a right-to-left name would otherwise take that direction.
  name: { flexShrink: 1, writingDirection: 'ltr' },
});
