import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ExpandToggle } from '@/components/ui/expand-toggle';
import { Text } from '@/components/ui/text';
import type { TextVariant } from '@/constants/theme';

const MAX_UNCOLLAPSED_LENGTH = 480;
const MAX_UNCOLLAPSED_LINE_COUNT = 8;
const COLLAPSED_LINE_COUNT = 6;
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** A paragraph that a user wrote. A long one is collapsed behind "Read more". */
export function ExpandableText({ text, variant }: { text: string; variant?: TextVariant }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    text.length > MAX_UNCOLLAPSED_LENGTH ||
    text.split(LINE_BREAK_PATTERN).length > MAX_UNCOLLAPSED_LINE_COUNT;

  return (
    <View>
      <Text
        variant={variant}
        userContent
        selectable
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isCollapsible && <ExpandToggle isExpanded={isExpanded} onChange={setIsExpanded} />}
    </View>
  );
}
