import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotificationBell } from '@/components/notifications/notification-bell';
import { RecognitionFeed } from '@/components/recognition/recognition-feed';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { TabScreen } from '@/components/ui/tab-screen';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { formatLongCalendarDate } from '@/domain/dates/format-date';
import { getFirstName } from '@/domain/directory/directory-member';
import { useToday } from '@/hooks/dates/use-now';

import { GiveActions } from './give-actions';
import { ShortcutRow } from './shortcut-row';
import { TasksCard } from './tasks-card';

export function HomeScreen(): ReactElement {
  const member = useCurrentMember();
  const today = useToday();

  return (
    <TabScreen
      title={`Hi, ${getFirstName(member)}`}
      subtitle={formatLongCalendarDate(today)}
      actions={<NotificationBell />}
      scrollable={false}
    >
      <RecognitionFeed
        recipientId={null}
        header={
          <View style={styles.header}>
            {/* The actions come first, so that no number of tasks moves them. */}
            <GiveActions />
            <TasksCard />
            <ShortcutRow />
            <SectionHeader title="Recognition" />
          </View>
        }
        empty={
          <ListGroup>
            <ListRow
              icon="emoji-events"
              title="No recognition yet"
              subtitle="Seen someone do great work? Be the first to say so."
              onPress={() => router.navigate('/recognition/give')}
            />
          </ListGroup>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
