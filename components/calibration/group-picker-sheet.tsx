import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { GUTTER } from '@/constants/theme';
import type { CalibrationGroup } from '@/domain/calibration/calibration';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { usePickerOptions } from '@/hooks/cycles/use-picker-options';
import { useToday } from '@/hooks/dates/use-now';

const TABS = [
  { value: 'departments', label: 'Departments' },
  { value: 'teams', label: 'Managers' },
] as const;

interface GroupPickerSheetProps extends Omit<SheetProps, 'title'> {
  members: readonly DirectoryMember[];
  onSelect: (group: CalibrationGroup | null) => void;
}

function GroupOptions({
  members,
  onSelect,
}: Pick<GroupPickerSheetProps, 'members' | 'onSelect'>): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('departments');
  const [query, setQuery] = useState('');
  const options = usePickerOptions(members, { tab, query, cutOffDate: useToday() });

  return (
    <>
      <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      <SearchField label="Search" value={query} onChangeText={setQuery} />
      <View style={styles.list}>
        <FlashList
          data={options}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            query === '' ? (
              <ListRow icon="public" title="Organisation" chevron={false} onPress={() => onSelect(null)} />
            ) : null
          }
          renderItem={({ item: { id, title, subtitle, member } }) => (
            <ListRow
              title={title}
              subtitle={subtitle}
              {...(member
                ? { leading: <MemberAvatar member={member} size={40} /> }
                : { icon: 'apartment', iconTone: 'info' })}
              chevron={false}
              onPress={() =>
                onSelect({ field: tab === 'teams' ? 'managerId' : 'department', value: id, label: title })
              }
            />
          )}
          ListEmptyComponent={<EmptyState icon="search-off" tone="neutral" title="Nothing matches" />}
        />
      </View>
    </>
  );
}

export function GroupPickerSheet({ members, onSelect, ...sheetProps }: GroupPickerSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps} title="Choose a group" fullHeight scrollable={false}>
      <GroupOptions members={members} onSelect={onSelect} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -GUTTER, marginTop: -GUTTER / 2 },
});
