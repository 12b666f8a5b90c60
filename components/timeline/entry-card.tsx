import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chevron } from '@/components/ui/chevron';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { formatCalendarDate } from '@/domain/dates/format-date';
import { getExcerpt } from '@/domain/text/get-excerpt';
import type { Citation } from '@/domain/timeline/citation';
import { useToday } from '@/hooks/dates/use-now';

export interface EntryOptions {
  /** In a sheet nothing opens another page, because the sheet would cover it. */
  isInSheet?: boolean;
  /** Without it, no entry offers a citation. */
  onCite?: (citation: Citation) => void;
}

interface EntryCardProps extends EntryOptions {
  leading: ReactNode;
  title: string;
  /** Precedes the date. */
  caption?: string;
  date: string;
  text?: string;
  href?: Href;
  citation: Citation | null;
  badges?: ReactNode;
  /** The line that says who can read the entry. */
  readers?: ReactNode;
}

export function EntryCard(props: EntryCardProps): ReactElement {
  const { leading, title, caption, date, text, href, citation, badges, readers, isInSheet, onCite } = props;
  const today = useToday();
  const citeButton = citation && onCite && (
    <Button
      label="Cite"
      accessibilityLabel={`Cite: ${getExcerpt(citation.text)}`}
      icon="format-quote"
      variant="secondary"
      compact
      onPress={() => onCite(citation)}
      style={styles.cite}
    />
  );
  const heading = (
    <>
      {leading}
      <View style={styles.titles}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="secondary">
          {[caption, formatCalendarDate(date, today)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </>
  );

  return (
    <Card testID="timeline-entry" style={styles.card}>
      {href && !isInSheet ? (
        <Touchable onPress={() => router.navigate(href)} style={styles.header}>
          {heading}
          <Chevron />
        </Touchable>
      ) : (
        <View accessible style={styles.header}>
          {heading}
        </View>
      )}
      {!!text && <ExpandableText text={text} />}
      {readers}
      {(!!badges || !!citeButton) && (
        <View style={styles.footer}>
          {!!badges && <View style={styles.badges}>{badges}</View>}
          {citeButton}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cite: { marginLeft: 'auto' },
});
