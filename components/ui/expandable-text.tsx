import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';

const MAX_UNCOLLAPSED_LENGTH = 480;
const COLLAPSED_LINE_COUNT = 6;

/** A paragraph that a user wrote. A long one is collapsed behind "Read more". */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View>
      <Text userContent selectable numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" tone="brand">
            {isExpanded ? 'Show less' : 'Read more'}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', paddingVertical: spacing.md, marginBottom: -spacing.sm },
});
