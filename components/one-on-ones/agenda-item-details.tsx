import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { getFirstName } from '@/domain/directory/directory-member';
import type { AgendaItem } from '@/domain/one-on-ones/note';
import { useMember, useOptionalMember } from '@/hooks/directory/use-directory';
import type { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';

/** An item's author, owner and carry-over. */
export function AgendaItemDetails({
  editor,
  item,
}: {
  editor: AgendaEditor;
  item: AgendaItem;
}): ReactElement {
  const { memberId } = useSession();
  const author = useMember(item.authorId);
  const owner = useOptionalMember(item.ownerId);
  const isCarriedIn = useStore(editor.store, ({ draft }) => draft?.base?.carriedInIds.includes(item.id));
  const isCarriedOut = useStore(editor.store, ({ draft }) => draft?.base?.carriedOutIds.includes(item.id));

  return (
    <View style={styles.details}>
      <View style={styles.author}>
        <MemberAvatar member={author} size={20} />
        <Text variant="caption" tone="secondary" style={styles.name}>
          {author.id === memberId ? 'You' : getFirstName(author)}
        </Text>
      </View>
      {owner && (
        <Badge
          label={owner.id === memberId ? 'Your action' : `Action: ${getFirstName(owner)}`}
          tone="success"
          icon="flag"
        />
      )}
      {isCarriedOut && <Badge label="Carried over" icon="redo" />}
      {isCarriedIn && !isCarriedOut && <Badge label="From last time" icon="history" />}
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
  name: { flexShrink: 1 },
});
