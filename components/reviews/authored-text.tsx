import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useMember } from '@/hooks/directory/use-directory';

interface AuthorProps {
  authorId: string;
  caption: string;
}

/** Its avatar is not a link, because it also appears in a sheet that covers the navigation stack. */
export function Author({ authorId, caption }: AuthorProps): ReactElement {
  const author = useMember(authorId);

  return (
    <View style={styles.author}>
      <MemberAvatar member={author} size={32} />
      <View style={styles.titles}>
        <Text variant="label">{author.name}</Text>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      </View>
    </View>
  );
}

export function AuthoredText({ text, ...authorProps }: AuthorProps & { text: string }): ReactElement {
  return (
    <View style={styles.entry}>
      <Author {...authorProps} />
      <ExpandableText text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
  author: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flexShrink: 1 },
});
