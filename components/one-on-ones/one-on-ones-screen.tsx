import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroupItem } from '@/components/ui/list-group';
import { SectionHeader } from '@/components/ui/section-header';
import { TabScreen } from '@/components/ui/tab-screen';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { findNextMeeting } from '@/domain/one-on-ones/meeting';
import { getPartnerId } from '@/domain/one-on-ones/pair';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { useToday } from '@/hooks/dates/use-now';
import { useMembersById } from '@/hooks/directory/use-directory';
import { usePairs } from '@/hooks/one-on-ones/use-pairs';

import { NextMeetingSection } from './next-meeting-section';
import { PairRow } from './pair-row';

type SectionId = 'manager' | 'team' | 'archive';

type ListEntry = { id: SectionId } | { id: string; pair: PairOverview; isFirst: boolean; isLast: boolean };

const UNSCHEDULED_SORT_DATE = '9999-12-31';

const SECTION_TITLES: Record<SectionId, string> = {
  manager: 'Your manager',
  team: 'Your team',
  archive: 'Archive',
};

function getSectionId({ isCurrent, managerId }: PairOverview, memberId: string): SectionId {
  if (!isCurrent) return 'archive';
  return managerId === memberId ? 'team' : 'manager';
}

export function OneOnOnesScreen(): ReactElement {
  const { id: memberId, role } = useCurrentMember();
  const membersById = useMembersById();
  const today = useToday();
  const { pairs, status, refresh } = usePairs();
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);

  /** Orders by next meeting, then by name. */
  function getSortKey(pair: PairOverview): string {
    const nextDate = findNextMeeting(pair.meetings, today)?.meetingDate ?? UNSCHEDULED_SORT_DATE;
    return `${nextDate} ${membersById.get(getPartnerId(pair, memberId))?.name}`;
  }

  function createSection(id: SectionId): ListEntry[] {
    const rows = pairs
      .filter((pair) => getSectionId(pair, memberId) === id)
      .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)))
      .map((pair, index, { length }) => ({
        id: pair.id,
        pair,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    if (rows.length === 0) return [];
    return id === 'archive' && !isArchiveOpen ? [{ id }] : [{ id }, ...rows];
  }

  function renderEntry({ item }: { item: ListEntry }): ReactElement {
    if ('pair' in item) {
      return (
        <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <PairRow pair={item.pair} isLoaded={status === 'ready'} />
        </ListGroupItem>
      );
    }
    const archiveProps = {
      subtitle: 'Earlier reporting lines, read-only',
      action: { label: isArchiveOpen ? 'Hide' : 'Show', onPress: () => setIsArchiveOpen(!isArchiveOpen) },
    };
    return (
      <SectionHeader
        compact
        title={SECTION_TITLES[item.id]}
        style={styles.sectionHeader}
        {...(item.id === 'archive' && archiveProps)}
      />
    );
  }

  const items = status === 'loading' ? [] : (['manager', 'team', 'archive'] as const).flatMap(createSection);
  const nextMeeting = findNextMeeting(
    pairs.flatMap(({ isCurrent, meetings }) => (isCurrent ? meetings : [])),
    today,
  );

  return (
    <TabScreen title="1:1s" scrollable={false}>
      <LiveList
        layout="rows"
        result={{ status, items, refresh, hasMore: false, loadMore: () => undefined }}
        renderItem={renderEntry}
        header={nextMeeting && <NextMeetingSection meeting={nextMeeting} />}
        empty={
          <EmptyState
            icon="people"
            title="No 1:1s yet"
            message="Your manager and the people you manage appear here once an admin sets your reporting lines."
            action={
              role === 'admin'
                ? { label: 'Set reporting lines', onPress: () => router.navigate('/members') }
                : undefined
            }
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
