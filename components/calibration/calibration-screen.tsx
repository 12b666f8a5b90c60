import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberRow } from '@/components/directory/member-row';
import { QueryStatusView } from '@/components/live-queries/query-status-view';
import { MemberCycleLoader } from '@/components/reviews/member-cycle-loader';
import { Badge } from '@/components/ui/badge';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroupItem } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { listContentStyle } from '@/components/ui/screen-body';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { CardSkeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { filterRowsByGroup, groupRowsByRating } from '@/domain/calibration/calibration';
import type { CalibrationRow } from '@/domain/calibration/calibration-contracts';
import type { Cycle } from '@/domain/cycles/cycle';
import { getRatingLabel } from '@/domain/reviews/answers';
import { formatCount } from '@/domain/text/format-count';
import { useCalibration } from '@/hooks/calibration/use-calibration';
import { useAllMembers, useMember, useMembersById } from '@/hooks/directory/use-directory';
import { useMemberSearch } from '@/hooks/directory/use-member-search';

import { DistributionCard, type GroupSelection } from './distribution-card';
import { FinishCalibrationButton } from './finish-calibration-button';

const ALL_RATINGS = 'all';

function PersonRow({ cycle, row }: { cycle: Cycle; row: CalibrationRow }): ReactElement {
  const { subjectId, rating, proposedRating } = row;
  const change = proposedRating === null ? 'Set by an admin' : `Was ${proposedRating}`;

  return (
    <MemberRow
      member={useMember(subjectId)}
      {...(rating !== proposedRating && { trailing: <Badge label={change} tone="warning" /> })}
      onPress={() => router.navigate(`/reviews/results/${cycle.id}/${subjectId}`)}
    />
  );
}

function CalibrationList({
  cycle,
  rows,
  onRefresh,
}: {
  cycle: Cycle;
  rows: CalibrationRow[];
  onRefresh: () => unknown;
}): ReactElement {
  const membersById = useMembersById();
  const [selection, setSelection] = useState<GroupSelection>({ baseline: null });
  const [ratingTab, setRatingTab] = useState(ALL_RATINGS);
  const [query, setQuery] = useState('');
  const listedGroup = selection.compared === undefined ? selection.baseline : selection.compared;

  const rowsById = new Map(
    filterRowsByGroup(rows, listedGroup, membersById).map((row) => [row.subjectId, row]),
  );
  const { matches } = useMemberSearch(
    useAllMembers().filter(({ id }) => rowsById.has(id)),
    query,
  );
  const sections = groupRowsByRating(matches.flatMap(({ id }) => rowsById.get(id) ?? []));
  const items = sections
    .filter(({ rating }) => ratingTab === ALL_RATINGS || ratingTab === String(rating))
    .flatMap((section) => section.rows.map((row, index) => ({ row, index, rowCount: section.rows.length })));
  const tabs = sections.map(({ rating, rows: { length } }) => ({
    value: String(rating),
    label: rating === null ? 'Not rated' : `${rating}★`,
    count: length,
  }));

  return (
    <FlashList
      data={items}
      keyExtractor={({ row }) => row.subjectId}
      getItemType={({ index }) => (index === 0 ? 'first' : 'row')}
      contentContainerStyle={listContentStyle}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onRefresh={onRefresh}
      refreshing={false}
      ListHeaderComponent={
        <View style={styles.header}>
          <DistributionCard rows={rows} selection={selection} onChange={setSelection} />
          <Notice
            inline
            icon="lock"
            message="There’s no target curve. Your own rating is never shown or counted here."
          />
          <SearchField
            label={`Search ${listedGroup?.label ?? 'people'}`}
            value={query}
            onChangeText={setQuery}
          />
          <ChipTabs
            options={[{ value: ALL_RATINGS, label: 'All' }, ...tabs]}
            value={ratingTab}
            onChange={setRatingTab}
          />
        </View>
      }
      renderItem={({ item: { row, index, rowCount } }) => (
        <>
          {index === 0 && (
            <SectionHeader
              compact
              title={
                row.rating === null
                  ? 'Not rated'
                  : `${row.rating} · ${getRatingLabel(row.rating, cycle.settings.ratingLabels)}`
              }
              subtitle={formatCount(rowCount, 'person', 'people')}
              style={styles.sectionHeader}
            />
          )}
          <ListGroupItem isFirst={index === 0} isLast={index === rowCount - 1}>
            <PersonRow cycle={cycle} row={row} />
          </ListGroupItem>
        </>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          tone="neutral"
          title="Nobody here"
          message="Try another rating, group or name."
        />
      }
    />
  );
}

function Calibration({ cycle }: { cycle: Cycle }): ReactElement {
  const { data, isError, refetch } = useCalibration(cycle.id);
  const membersById = useMembersById();
  const rows = data?.filter(({ subjectId }) => membersById.get(subjectId)?.status !== 'deleted');
  const unratedCount = rows?.filter(({ rating }) => rating === null).length ?? 0;

  return (
    <Screen
      title="Calibration"
      subtitle={cycle.name}
      scrollable={!rows}
      footer={
        rows &&
        cycle.resultsStage === 'calibrating' && (
          <FinishCalibrationButton cycleId={cycle.id} unratedCount={unratedCount} />
        )
      }
    >
      {rows ? (
        <CalibrationList cycle={cycle} rows={rows} onRefresh={refetch} />
      ) : (
        <QueryStatusView query={{ isError, refetch }} skeleton={<CardSkeleton />} />
      )}
    </Screen>
  );
}

export function CalibrationScreen(): ReactElement {
  const { cycleId } = useLocalSearchParams<{ cycleId: string }>();
  return (
    <MemberCycleLoader cycleId={cycleId} title="Calibration">
      {(cycle) => <Calibration cycle={cycle} />}
    </MemberCycleLoader>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  sectionHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
