import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { DateField } from '@/components/ui/date-field';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { SearchField } from '@/components/ui/search-field';
import { GUTTER } from '@/constants/theme';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { formatInteger } from '@/domain/text/format-count';
import { usePickerOptions, type PickerOption, type PickerTab } from '@/hooks/cycles/use-picker-options';
import { useToday } from '@/hooks/dates/use-now';

import { CheckboxRow } from './checkbox-row';

const TABS = [
  { value: 'people', label: 'People' },
  { value: 'departments', label: 'Departments' },
  { value: 'teams', label: 'Teams' },
  { value: 'start-dates', label: 'Start date' },
] as const;

/** The default cut-off excludes recently hired members. */
const DEFAULT_TENURE_DAYS = 90;

type ParticipantPickerProps = SheetProps & {
  members: readonly DirectoryMember[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  footer: ReactNode;
};

function OptionList({
  members,
  selectedIds,
  onChange,
}: Pick<ParticipantPickerProps, 'members' | 'selectedIds' | 'onChange'>): ReactElement {
  const [tab, setTab] = useState<PickerTab>('people');
  const [query, setQuery] = useState('');
  const today = useToday();
  const [cutOffDate, setCutOffDate] = useState(() => addCalendarDays(today, -DEFAULT_TENURE_DAYS));
  const options = usePickerOptions(members, { tab, query, cutOffDate });
  const selectedIdSet = new Set(selectedIds);

  function renderOption({
    item: { title, subtitle, member, memberIds },
  }: {
    item: PickerOption;
  }): ReactElement {
    function toggleOption(isChecked: boolean): void {
      const optionIds = new Set(memberIds);
      const otherIds = selectedIds.filter((id) => !optionIds.has(id));
      onChange(isChecked ? otherIds.concat(memberIds) : otherIds);
    }

    return (
      <CheckboxRow
        title={title}
        subtitle={subtitle}
        leading={member ? <MemberAvatar member={member} size={40} /> : <IconTile icon="groups" />}
        checked={memberIds.every((id) => selectedIdSet.has(id))}
        onChange={toggleOption}
      />
    );
  }

  return (
    <>
      <ChipTabs options={TABS} value={tab} onChange={setTab} />
      {tab === 'start-dates' ? (
        <DateField label="Cut-off date" value={cutOffDate} onChange={setCutOffDate} />
      ) : (
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      )}
      <View style={styles.list}>
        <FlashList
          key={tab}
          data={options}
          renderItem={renderOption}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState
              icon="search-off"
              tone="neutral"
              title={query ? 'Nothing matches' : 'Nobody to choose'}
            />
          }
        />
      </View>
    </>
  );
}

/** Selects members one at a time, by department, by team, by start date, or all at once. */
export function ParticipantPicker({
  members,
  selectedIds,
  onChange,
  title,
  ...sheetProps
}: ParticipantPickerProps): ReactElement {
  const selectedIdSet = new Set(selectedIds);
  const selectedCount = members.filter(({ id }) => selectedIdSet.has(id)).length;

  return (
    <BottomSheet
      {...sheetProps}
      title={selectedCount > 0 ? `${title} (${formatInteger(selectedCount)})` : title}
      fullHeight
      scrollable={false}
    >
      <OptionList members={members} selectedIds={selectedIds} onChange={onChange} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -GUTTER, marginTop: -GUTTER / 2 },
});
