import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/theme';
import type { Cycle } from '@/domain/cycles/cycle';
import { describeMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { suggestColleagues } from '@/domain/directory/suggest-colleagues';
import { formatCount } from '@/domain/text/format-count';
import { useReviewerLoads } from '@/hooks/cycles/use-cycle-statistics';
import { useMemberSearch } from '@/hooks/directory/use-member-search';
import { usePeerCandidates } from '@/hooks/nominations/use-peer-candidates';

import { CheckboxRow } from './checkbox-row';

const MAX_RESULT_COUNT = 8;

interface PeerSelection {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function PeerRow({
  member,
  subtitle,
  selectedIds,
  onChange,
}: PeerSelection & { member: DirectoryMember; subtitle: string }): ReactElement {
  return (
    <CheckboxRow
      title={member.name}
      subtitle={subtitle}
      leading={<MemberAvatar member={member} size={40} />}
      checked={selectedIds.includes(member.id)}
      onChange={(checked) =>
        onChange(checked ? [...selectedIds, member.id] : selectedIds.filter((id) => id !== member.id))
      }
    />
  );
}

function describeLoad(reviewCount: number): string {
  return `${reviewCount === 0 ? 'No reviews' : formatCount(reviewCount, 'review')} assigned so far`;
}

/** Possible reviewers in a sheet, each with their load. */
export function PeerOptions({
  cycle,
  members,
  ...selection
}: PeerSelection & { cycle: Cycle; members: readonly DirectoryMember[] }): ReactElement {
  const loads = useReviewerLoads(
    cycle,
    members.map(({ id }) => id),
  );

  return (
    <View style={styles.list}>
      {members.map((member) => {
        const load = loads[member.id];
        const subtitle = load === undefined ? describeMember(member) : describeLoad(load);
        return <PeerRow key={member.id} member={member} subtitle={subtitle} {...selection} />;
      })}
    </View>
  );
}

interface PeerSearchProps extends PeerSelection {
  cycle: Cycle;
  subject: DirectoryMember;
  /** The subject's existing reviewers. */
  excludedIds?: readonly string[];
}

/** Finds peers for one subject, teammates first. */
export function PeerSearch({
  cycle,
  subject,
  excludedIds = [],
  ...selection
}: PeerSearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const colleagues = usePeerCandidates(cycle, subject.id).filter(({ id }) => !excludedIds.includes(id));
  const candidates = suggestColleagues(colleagues, subject, []);
  const { matches, isSearching } = useMemberSearch(candidates, query);
  const results = matches.slice(0, MAX_RESULT_COUNT);
  const otherSelectedMembers = candidates.filter(
    (member) => selection.selectedIds.includes(member.id) && !results.includes(member),
  );

  return (
    <>
      <SearchField label="Search people" value={query} onChangeText={setQuery} />
      {results.length === 0 && !isSearching && (
        <Text tone="secondary">
          {query ? 'Nobody who can be a peer matches.' : 'There’s nobody else to ask.'}
        </Text>
      )}
      <PeerOptions cycle={cycle} members={[...results, ...otherSelectedMembers]} {...selection} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -GUTTER },
});
