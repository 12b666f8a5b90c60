import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ExpandToggle } from '@/components/ui/expand-toggle';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface RuleListProps {
  icon: IconName;
  title: string;
  rules: readonly string[];
  /** Shown instead of `rules` until the reader expands the card. */
  summary?: readonly string[];
}

/** A card that lists visibility rules. */
export function RuleList({ icon, title, rules, summary }: RuleListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRules = summary && !isExpanded ? summary : rules;

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone="info" size={32} />
        <Text role="heading" variant="headline" style={styles.fill}>
          {title}
        </Text>
      </View>
      <View role="list" style={styles.rules}>
        {visibleRules.map((rule) => (
          <View key={rule} role="listitem" style={styles.rule}>
            <Text aria-hidden variant="subhead" tone="secondary">
              •
            </Text>
            <Text variant="subhead" tone="secondary" style={styles.fill}>
              {rule}
            </Text>
          </View>
        ))}
      </View>
      {summary && <ExpandToggle isExpanded={isExpanded} onChange={setIsExpanded} style={styles.toggle} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rules: { gap: spacing.sm },
  rule: { flexDirection: 'row', gap: spacing.sm },
  toggle: { marginTop: -spacing.md },
  fill: { flex: 1 },
});
