import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import type { Meeting } from '@/domain/one-on-ones/meeting';
import { createNoteList } from '@/domain/one-on-ones/note-list';
import { getPartnerId, parsePair } from '@/domain/one-on-ones/pair';
import { useMember } from '@/hooks/directory/use-directory';
import { useNoteListeners } from '@/hooks/one-on-ones/use-note-listeners';
import { useNoteDrafts } from '@/hooks/one-on-ones/use-pairs';

import { NoteCard } from './note-card';

interface NextMeetingSectionProps {
  meeting: Meeting;
  title?: string;
  /** By default the subtitle names the other member, and the card shows their face. */
  subtitle?: string;
}

/** A preview of the agenda of `meeting`, which opens its note. */
export function NextMeetingSection({
  meeting,
  title = 'Up next',
  subtitle,
}: NextMeetingSectionProps): ReactElement {
  const partner = useMember(getPartnerId(parsePair(meeting.noteId), useSession().memberId));
  const { document: note } = useNoteListeners(meeting.noteId);
  const drafts = useNoteDrafts().filter(({ noteId }) => noteId === meeting.noteId);
  const [entry] = createNoteList([meeting], note ? [note] : [], drafts);

  return (
    <View style={styles.section}>
      <SectionHeader compact title={title} subtitle={subtitle ?? `With ${partner.name}`} />
      {entry && <NoteCard entry={entry} leading={subtitle ? undefined : <MemberAvatar member={partner} />} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // NoteCard has a bottom margin of its own, and the next section header a top padding.
  section: { gap: spacing.md, marginBottom: -spacing.sm },
});
