import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar, MemberAvatarLink } from '@/components/directory/member-avatar';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { getDisplayName } from '@/domain/directory/directory-member';
import { useMember } from '@/hooks/directory/use-directory';

interface AuthorProps {
  authorId: string;
  caption: string;
  /** Makes the avatar open the author's page. Not for a sheet, which would cover that page. */
  isLink?: boolean;
}

export function Author({ authorId, caption, isLink = false }: AuthorProps): ReactElement {
  const author = useMember(authorId);

  return (
    <View style={styles.author}>
      {isLink ? <MemberAvatarLink member={author} size={32} /> : <MemberAvatar member={author} size={32} />}
      <View style={styles.titles}>
        <Text variant="label">{getDisplayName(author)}</Text>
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
