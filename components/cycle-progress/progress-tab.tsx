import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberRow } from '@/components/directory/member-row';
import { LiveList } from '@/components/live-queries/live-list';
import { SmallPoolNotice } from '@/components/nominations/small-pool-notice';
import { ClosedCycleSteps } from '@/components/results/closed-cycle-steps';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { EmptyState } from '@/components/ui/empty-state';
import { createGroupRenderer } from '@/components/ui/list-group';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { describeTasks } from '@/domain/cycles/cycle-stage';
import { groupMembers } from '@/domain/cycles/member-groups';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { useOutstandingWork, useRefreshProgress, useSmallPools } from '@/hooks/cycles/use-cycle-statistics';
import { useSortedMembers } from '@/hooks/directory/use-directory';
import { useMemberSearch } from '@/hooks/directory/use-member-search';
import { useExportCycle } from '@/hooks/results/use-export-cycle';

import { CompletionCard } from './completion-card';
import { NudgeButton, RowWithActions } from './nudge-button';
import { OutstandingSheet } from './outstanding-sheet';
import { StageCard } from './stage-card';

const ALL_DEPARTMENTS = '';

export function ProgressTab({ cycle }: { cycle: Cycle }): ReactElement {
  const { data: outstandingWork, isError } = useOutstandingWork(cycle);
  const smallPoolIds = useSmallPools(cycle).subjectIds;
  const refresh = useRefreshProgress(cycle.id);
  const exportCycle = useExportCycle(cycle);
  const [query, setQuery] = useState('');
  const [chosenDepartment, setChosenDepartment] = useState(ALL_DEPARTMENTS);
  const [sheet, setSheet] = useState<{ member: DirectoryMember; isVisible: boolean }>();
  const isOpen = cycle.status === 'open';

  const descriptionsById = new Map(
    outstandingWork?.members.map((member) => [member.id, describeTasks(member)]),
  );
  const members = useSortedMembers([...descriptionsById.keys()]);
  const departments = groupMembers(members, 'department').sort((first, second) =>
    first.id.localeCompare(second.id),
  );
  const department = departments.some(({ id }) => id === chosenDepartment)
    ? chosenDepartment
    : ALL_DEPARTMENTS;
  const { matches } = useMemberSearch(
    members.filter((member) => department === ALL_DEPARTMENTS || member.department === department),
    query,
  );
  const pendingStatus = isError ? 'unavailable' : 'loading';

  const header = (
    <View style={styles.header}>
      {isOpen ? <StageCard cycle={cycle} /> : <ClosedCycleSteps cycle={cycle} />}
      <SmallPoolNotice
        subjectIds={smallPoolIds}
        action={{
          label: 'Add peers',
          onPress: () => router.navigate(`/cycles/${cycle.id}/people/${smallPoolIds[0]}`),
        }}
      />
      <CompletionCard cycle={cycle} />
      <SectionHeader
        title={isOpen ? 'Waiting for' : 'Not submitted'}
        subtitle={hasPools(cycle.settings) ? 'Named reviews only' : undefined}
        action={{ label: 'Export CSV', onPress: () => exportCycle.run('progress') }}
      />
      {members.length > 0 && <SearchField label="Search people" value={query} onChangeText={setQuery} />}
      {departments.length > 1 && (
        <ChipTabs
          options={[
            { value: ALL_DEPARTMENTS, label: 'Everyone', count: members.length },
            ...departments.map(({ id, memberIds }) => ({ value: id, label: id, count: memberIds.length })),
          ]}
          value={department}
          onChange={setChosenDepartment}
        />
      )}
    </View>
  );

  return (
    <>
      <LiveList
        result={{
          status: outstandingWork ? 'ready' : pendingStatus,
          items: [...matches],
          hasMore: false,
          loadMore: () => undefined,
          refresh,
        }}
        layout="rows"
        header={header}
        renderItem={createGroupRenderer(matches, (member) => (
          <RowWithActions actions={isOpen && <NudgeButton cycleId={cycle.id} member={member} />}>
            <MemberRow
              member={member}
              subtitle={descriptionsById.get(member.id)}
              chevron={false}
              onPress={() => setSheet({ member, isVisible: true })}
            />
          </RowWithActions>
        ))}
        empty={
          members.length > 0 ? (
            <EmptyState icon="search-off" tone="neutral" title="Nobody matches" />
          ) : (
            <EmptyState
              icon="task-alt"
              tone="success"
              title={hasPools(cycle.settings) ? 'No named review is missing' : 'Nothing outstanding'}
            />
          )
        }
      />
      {sheet && (
        <OutstandingSheet
          visible={sheet.isVisible}
          cycle={cycle}
          member={sheet.member}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
