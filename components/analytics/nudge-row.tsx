import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import type { Nudge } from '@/domain/analytics/nudges';
import { createPair } from '@/domain/one-on-ones/pair';

export function NudgeRow({
  report,
  needsRecognition,
  needsMeeting,
  hasUpcomingMeeting,
}: Nudge): ReactElement {
  const pairId = createPair(useCurrentMember().id, report.id).id;
  const missingActivityText = [needsRecognition && 'recognition', needsMeeting && '1:1']
    .filter(Boolean)
    .join(' or ');
  const meetingLabel = hasUpcomingMeeting ? 'Open next 1:1' : 'Plan a 1:1';

  return (
    <ListRow
      title={report.name}
      subtitle={`No ${missingActivityText} in ${WINDOW_DAY_COUNT} days`}
      leading={
        <View style={styles.avatar}>
          <MemberAvatarLink member={report} />
        </View>
      }
    >
      <View style={styles.actions}>
        {needsRecognition && (
          <Chip
            label="Recognise"
            accessibilityLabel={`Recognise ${report.name}`}
            icon="emoji-events"
            tone="brand"
            onPress={() =>
              router.navigate({ pathname: '/recognition/give', params: { recipientId: report.id } })
            }
          />
        )}
        {needsMeeting && (
          <Chip
            label={meetingLabel}
            accessibilityLabel={`${meetingLabel} with ${report.name}`}
            icon="event"
            tone="info"
            onPress={() => router.navigate({ pathname: '/one-on-ones/[pairId]', params: { pairId } })}
          />
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginBottom: -spacing.xs },
});
