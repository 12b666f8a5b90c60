import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PersonNotFoundScreen } from '@/components/directory/person-not-found-screen';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { getDisplayName, type DirectoryMember } from '@/domain/directory/directory-member';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import { useTimeline } from '@/hooks/timeline/use-timeline';

import { TimelineList } from './timeline-list';

export function openTimeline(memberId: string): void {
  router.navigate({ pathname: '/timeline/[memberId]', params: { memberId } });
}

function PersonTimeline({ person }: { person: DirectoryMember }): ReactElement {
  const isOwn = person.id === useSession().memberId;
  const timeline = useTimeline(person);
  const message = isOwn
    ? 'Others see only what they can already read.'
    : 'This shows only what you can already read.';

  return (
    <Screen
      title={isOwn ? 'Your timeline' : 'Timeline'}
      subtitle={isOwn ? undefined : getDisplayName(person)}
      scrollable={false}
    >
      <TimelineList
        timeline={timeline}
        header={<Notice inline icon="lock" message={message} style={styles.notice} />}
      />
    </Screen>
  );
}

export function TimelineScreen(): ReactElement {
  const person = useOptionalMember(useLocalSearchParams<{ memberId: string }>().memberId);
  if (!person || person.status === 'deleted') return <PersonNotFoundScreen name={person?.name} />;
  return <PersonTimeline person={person} />;
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.sm },
});
