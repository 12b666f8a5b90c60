import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Chevron } from '@/components/ui/chevron';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { spacing } from '@/constants/theme';
import { describeOpenItems } from '@/domain/one-on-ones/meeting';
import type { NoteListEntry } from '@/domain/one-on-ones/note-list';
import { getExcerpt } from '@/domain/text/get-excerpt';
import { useToday } from '@/hooks/dates/use-now';
import { useHasPrivateNote } from '@/hooks/one-on-ones/use-has-private-note';
import { useMeetingStartFormatter } from '@/hooks/one-on-ones/use-meeting-start-formatter';

const PREVIEW_ITEM_COUNT = 3;

export function openNote(noteId: string): void {
  router.navigate(`/notes/${noteId}`);
}

function describeNote(
  { isDeleted, agenda, isSkipped, openItemCount }: NoteListEntry,
  isUpcoming: boolean,
): string {
  if (isDeleted) return 'Deleted. Your private note is still here.';
  if (isSkipped) return openItemCount === 0 ? 'Skipped' : `Skipped · ${describeOpenItems(openItemCount)}`;
  if (agenda?.length === 0) return isUpcoming ? 'Nothing on the agenda yet' : 'No agenda';
  if (agenda && !isUpcoming) return `${agenda.filter(({ done }) => done).length} of ${agenda.length} done`;
  return describeOpenItems(openItemCount);
}

/** `leading` replaces the calendar icon. */
export function NoteCard({ entry, leading }: { entry: NoteListEntry; leading?: ReactElement }): ReactElement {
  const today = useToday();
  const formatStart = useMeetingStartFormatter();
  const previewLineCount = useIsLargeText() ? 2 : 1;
  const isCancelled = entry.isDeleted || entry.isSkipped;
  const isUpcoming = entry.meetingDate >= today && !isCancelled;
  const agenda = isCancelled ? [] : (entry.agenda ?? []);
  // The card of an upcoming 1:1 counts its open items, so it lists only those.
  const items = isUpcoming ? agenda.filter(({ done }) => !done) : agenda;
  const previewItems = items.slice(0, PREVIEW_ITEM_COUNT);
  const hiddenItemCount = items.length - previewItems.length;
  const activeIcon = isUpcoming ? 'event' : 'event-available';

  return (
    <Card onPress={() => openNote(entry.id)} style={styles.card}>
      <View style={styles.header}>
        {leading ?? (
          <IconTile icon={isCancelled ? 'event-busy' : activeIcon} tone={isUpcoming ? 'brand' : 'neutral'} />
        )}
        <View style={styles.fill}>
          <Text variant="headline">{formatStart(entry)}</Text>
          <Text variant="caption" tone="secondary">
            {describeNote(entry, isUpcoming)}
          </Text>
        </View>
        <Chevron />
      </View>
      {previewItems.length > 0 && (
        <View style={styles.preview}>
          {previewItems.map(({ id, text, done }) => (
            <View key={id} style={styles.previewItem}>
              <Icon
                inline
                name={done ? 'check-circle' : 'radio-button-unchecked'}
                size={16}
                tone="secondary"
              />
              <Text
                variant="subhead"
                tone={done ? 'secondary' : 'primary'}
                numberOfLines={previewLineCount}
                style={styles.fill}
              >
                {getExcerpt(text)}
              </Text>
            </View>
          ))}
          {hiddenItemCount > 0 && (
            <Text variant="caption" tone="secondary">{`and ${hiddenItemCount} more`}</Text>
          )}
        </View>
      )}
      {entry.refusal && <Badge label="Not shared" tone="error" icon="error-outline" />}
      {entry.isUnsent && !entry.refusal && (
        <Badge label="Saved on this phone" tone="warning" icon="schedule" />
      )}
    </Card>
  );
}

/** A deleted meeting stays in the list only for someone who has a private note on it. */
function DeletedNoteCard({ entry }: { entry: NoteListEntry }): ReactElement | null {
  return useHasPrivateNote(entry.id) ? <NoteCard entry={entry} /> : null;
}

export function NoteListCard({ entry }: { entry: NoteListEntry }): ReactElement {
  return entry.isDeleted ? <DeletedNoteCard entry={entry} /> : <NoteCard entry={entry} />;
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  preview: { gap: spacing.xs },
  previewItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
