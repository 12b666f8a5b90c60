import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipTabs } from '@/components/ui/chip-tabs';
import { EmptyState } from '@/components/ui/empty-state';
import { GUTTER, spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { listDepartments } from '@/domain/members/member-filters';

import { PeopleList } from './people-list';

const ALL_DEPARTMENTS = '';
// Search finds the members of smaller departments.
const MAX_CHIP_COUNT = 30;

/** In an organisation of one member, that member is the admin. */
function InvitationPrompt(): ReactElement {
  return (
    <EmptyState
      icon="group-add"
      title="It’s just you so far"
      message="Everyone you invite appears here."
      action={{ label: 'Invite your team', onPress: () => router.navigate('/members') }}
    />
  );
}

export function EveryoneView({ members }: { members: readonly DirectoryMember[] }): ReactElement {
  const [selection, setSelection] = useState(ALL_DEPARTMENTS);
  const departments = listDepartments(members).slice(0, MAX_CHIP_COUNT);
  // The selected department disappears when its last member leaves it.
  const department = departments.includes(selection) ? selection : ALL_DEPARTMENTS;
  const options = [
    { value: ALL_DEPARTMENTS, label: 'All' },
    ...departments.map((name) => ({ value: name, label: name })),
  ];

  return (
    <>
      {departments.length > 0 && (
        <View style={styles.departments}>
          <ChipTabs options={options} value={department} onChange={setSelection} />
        </View>
      )}
      <PeopleList
        key={department}
        members={
          department === ALL_DEPARTMENTS
            ? members
            : members.filter((member) => member.department === department)
        }
        footer={members.length === 1 ? <InvitationPrompt /> : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  departments: { paddingHorizontal: GUTTER, paddingTop: spacing.xs },
});
