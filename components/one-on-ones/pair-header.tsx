import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { formatLongCalendarDate } from '@/domain/dates/format-date';
import { getFirstName } from '@/domain/directory/directory-member';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { REPEAT_LABELS } from '@/domain/one-on-ones/meeting';
import { getPartnerId } from '@/domain/one-on-ones/pair';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import type { Schedule } from '@/stores/one-on-ones/note-edits';

interface PairHeaderProps {
  pair: PairOverview;
  proposal: Schedule | null;
  onAcceptProposal: (proposal: Schedule) => unknown;
}

export function PairHeader({ pair, proposal, onAcceptProposal }: PairHeaderProps): ReactElement {
  const partner = useMember(getPartnerId(pair, useSession().memberId));
  const today = useToday();
  const hasFutureMeeting = pair.meetings.some(({ meetingDate }) => meetingDate > today);

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <MemberAvatarLink member={partner} size={56} />
        <View style={styles.titles}>
          <Text variant="title">{partner.name}</Text>
          <Notice
            inline
            icon="lock"
            message={`Only you and ${getFirstName(partner)} can read these notes.`}
          />
        </View>
      </View>
      {!pair.isCurrent && <Notice icon="inventory-2" message={getReasonMessage('pair_ended')} />}
      {pair.isCurrent && proposal && !hasFutureMeeting && (
        <Notice
          tone="info"
          icon="repeat"
          title={`${REPEAT_LABELS[proposal.repeat]} 1:1`}
          message={`The next one would be on ${formatLongCalendarDate(proposal.meetingDate)}.`}
          action={{ label: 'Schedule it', onPress: () => onAcceptProposal(proposal) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
