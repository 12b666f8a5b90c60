import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberRow } from '@/components/directory/member-row';
import { Badge } from '@/components/ui/badge';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { formatCalendarDate } from '@/domain/dates/format-date';
import {
  describeOpenItems,
  findLastMeeting,
  findNextMeeting,
  hasRecentMeeting,
  MAX_DAYS_BETWEEN_MEETINGS,
} from '@/domain/one-on-ones/meeting';
import { getPartnerId } from '@/domain/one-on-ones/pair';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { useMeetingStartFormatter } from '@/hooks/one-on-ones/use-meeting-start-formatter';
import { createNoteQuery } from '@/lib/one-on-ones/one-on-one-queries';

interface PairRowProps {
  pair: PairOverview;
  /** False while the device has no summary, in which case an absent meeting may still exist. */
  isLoaded: boolean;
}

export function PairRow({ pair, isLoaded }: PairRowProps): ReactElement {
  const session = useSession();
  const today = useToday();
  const formatStart = useMeetingStartFormatter();
  const partner = useMember(getPartnerId(pair, session.memberId));
  const { meetings, isCurrent } = pair;
  const nextMeeting = isCurrent ? findNextMeeting(meetings, today) : undefined;
  const lastMeeting = isCurrent
    ? findLastMeeting(meetings, today)
    : meetings.findLast(({ isSkipped }) => !isSkipped);
  const openItemCount = isCurrent ? meetings.reduce((sum, meeting) => sum + meeting.openItemCount, 0) : 0;
  const dateTexts = [
    nextMeeting && `Next: ${formatStart(nextMeeting)}`,
    lastMeeting && `Last: ${formatCalendarDate(lastMeeting.meetingDate, today)}`,
  ].filter(Boolean);
  const emptyText = isCurrent ? 'Nothing scheduled yet' : 'No shared notes';
  const isOverdue =
    isLoaded && isCurrent && pair.managerId === session.memberId && !hasRecentMeeting(meetings, today);

  // Stores the next note of each visible row, for a meeting without a connection.
  useLiveDocument(nextMeeting ? createNoteQuery(session, nextMeeting.noteId) : null);

  return (
    <MemberRow
      member={partner}
      subtitle={isLoaded ? dateTexts.join(' · ') || emptyText : 'Dates will load when you’re online'}
      onPress={() => router.navigate(`/one-on-ones/${pair.id}`)}
    >
      {(openItemCount > 0 || isOverdue) && (
        <View style={styles.badges}>
          {openItemCount > 0 && <Badge label={describeOpenItems(openItemCount)} tone="brand" />}
          {isOverdue && (
            <Badge label={`No 1:1 in ${MAX_DAYS_BETWEEN_MEETINGS} days`} tone="warning" icon="schedule" />
          )}
        </View>
      )}
    </MemberRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
