import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { GUTTER } from '@/constants/theme';
import type { Cycle } from '@/domain/cycles/cycle';
import { describeMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { useReviewerLoad } from '@/hooks/cycles/use-cycle-statistics';

import { CheckboxRow } from './checkbox-row';

interface PeerOptionsProps {
  cycle: Cycle;
  members: readonly DirectoryMember[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

function PeerOption({
  cycle,
  member,
  selectedIds,
  onChange,
}: Omit<PeerOptionsProps, 'members'> & { member: DirectoryMember }): ReactElement {
  const load = useReviewerLoad(cycle, member.id);

  return (
    <CheckboxRow
      title={member.name}
      subtitle={
        load === undefined ? describeMember(member) : `${formatCount(load, 'review')} assigned so far`
      }
      leading={<MemberAvatar member={member} size={40} />}
      checked={selectedIds.includes(member.id)}
      onChange={(checked) =>
        onChange(checked ? [...selectedIds, member.id] : selectedIds.filter((id) => id !== member.id))
      }
    />
  );
}

/** Possible reviewers in a sheet, each with their load. Every row costs one count, so `members` must be short. */
export function PeerOptions({ members, ...optionProps }: PeerOptionsProps): ReactElement {
  return (
    <View style={styles.list}>
      {members.map((member) => (
        <PeerOption key={member.id} member={member} {...optionProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -GUTTER },
});
