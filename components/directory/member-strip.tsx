import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, radii, spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { useTheme } from '@/hooks/use-theme';

import { MemberAvatar } from './member-avatar';

const ITEM_WIDTH = 82;
// The selected member scrolls to this offset, which leaves its predecessors partly visible.
const SELECTED_ITEM_OFFSET = 1.5 * ITEM_WIDTH;

interface MemberStripProps {
  members: readonly DirectoryMember[];
  onSelect: (member: DirectoryMember) => void;
  /** Makes the members tabs instead of buttons. */
  selectedId?: string;
}

/** A row of avatars with names that scrolls to the screen's edges. Its parent has the gutter as padding. */
export function MemberStrip({ members, onSelect, selectedId }: MemberStripProps): ReactElement {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedIndex = members.findIndex(({ id }) => id === selectedId);
  const isTabList = selectedId !== undefined;
  const scrollOffset = Math.max(0, selectedIndex * ITEM_WIDTH - SELECTED_ITEM_OFFSET);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      // On a phone, the first effect runs before the content has a width.
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false })}
      role={isTabList ? 'tablist' : undefined}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {members.map((member) => {
        const isSelected = member.id === selectedId;
        return (
          <Touchable
            key={member.id}
            role={isTabList ? 'tab' : 'button'}
            aria-label={member.name}
            aria-selected={isSelected}
            onPress={() => onSelect(member)}
            style={styles.item}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.brand }]}>
              <MemberAvatar member={member} size={48} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              tone={isSelected ? 'brand' : 'primary'}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.15}
            >
              {member.name}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: spacing.xs },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
});
