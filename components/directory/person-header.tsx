import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberGoals } from '@/components/goals/member-goals';
import { GiveActions } from '@/components/home/give-actions';
import { PersonOneOnOneRows } from '@/components/one-on-ones/add-to-agenda-buttons';
import { openTimeline } from '@/components/timeline/timeline-screen';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';

import { PersonIdentity } from './person-identity';
import { ReportingLines } from './reporting-lines';

/** The content above the recognition list, for a person who is not the member's report. */
export function PersonHeader({ person }: { person: DirectoryMember }): ReactElement {
  const isOwn = person.id === useSession().memberId;

  return (
    <View style={styles.header}>
      <PersonIdentity person={person} />
      {!isOwn && isAvailableMember(person) && <GiveActions recipientId={person.id} />}
      <PersonOneOnOneRows person={person} />
      <MemberGoals memberId={person.id} />
      <ListGroup>
        <ListRow
          icon="timeline"
          iconTone="info"
          title={isOwn ? 'Your timeline' : 'Timeline'}
          subtitle={isOwn ? 'Your year, month by month' : 'What you can read, month by month'}
          onPress={() => openTimeline(person.id)}
        />
      </ListGroup>
      <ReportingLines person={person} />
      <SectionHeader compact title="Recognition" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
});
