import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { Chip } from '@/components/ui/chip';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import type { Nudge } from '@/domain/analytics/nudges';
import { createPair } from '@/domain/one-on-ones/pair';
import { useNudges } from '@/hooks/analytics/use-nudges';

function NudgeRow({ report, needsRecognition, needsMeeting, hasUpcomingMeeting }: Nudge): ReactElement {
  const pairId = createPair(useCurrentMember().id, report.id).id;
  const needs = [needsRecognition && 'recognition', needsMeeting && '1:1'].filter(Boolean).join(' or ');
  const meetingLabel = hasUpcomingMeeting ? 'Open next 1:1' : 'Plan a 1:1';

  return (
    <ListRow
      title={report.name}
      subtitle={`No ${needs} in ${WINDOW_DAY_COUNT} days`}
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

export function NudgesSection({
  unrecognisedReportIds,
}: {
  unrecognisedReportIds: readonly string[];
}): ReactElement | null {
  const { nudges, isComplete } = useNudges(unrecognisedReportIds);
  if (nudges.length === 0 && !isComplete) return null;

  return (
    <>
      <SectionHeader title="Worth a moment" />
      {nudges.length > 0 ? (
        <ExpandableList
          items={nudges}
          renderItem={(nudge) => <NudgeRow key={nudge.report.id} {...nudge} />}
        />
      ) : (
        <Notice
          tone="success"
          icon="check-circle"
          message={`Everyone has had recognition and a 1:1 in the last ${WINDOW_DAY_COUNT} days.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginBottom: -spacing.xs },
});
