import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { suggestColleagues } from '@/domain/directory/suggest-colleagues';
import { useAvailableMembers } from '@/hooks/directory/use-directory';
import { useMemberSearch } from '@/hooks/directory/use-member-search';

import { AssignPeersButton } from './assign-peers-button';
import { PeerOptions } from './peer-options';

const MAX_RESULT_COUNT = 8;

interface SubjectPeersSheetProps {
  visible: boolean;
  cycle: Cycle;
  subject: DirectoryMember;
  /** Those who already review the subject. */
  assignedReviewerIds: readonly string[];
  onClose: () => void;
}

/** Chooses several peer reviewers for one subject. */
export function SubjectPeersSheet({
  cycle,
  subject,
  assignedReviewerIds,
  ...sheetProps
}: SubjectPeersSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const [reviewerIds, setReviewerIds] = useState<string[]>([]);
  const colleagues = useAvailableMembers().filter(
    ({ id }) => id !== subject.id && !assignedReviewerIds.includes(id),
  );
  const candidates = suggestColleagues(colleagues, subject, []);
  const { matches, isSearching } = useMemberSearch(candidates, query);
  const results = matches.slice(0, MAX_RESULT_COUNT);
  const otherSelectedMembers = candidates.filter(
    (member) => reviewerIds.includes(member.id) && !results.includes(member),
  );

  function resetSheet(): void {
    setQuery('');
    setReviewerIds([]);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={`Peers for ${getFirstName(subject)}`}
      fullHeight
      onClosed={resetSheet}
      footer={
        <AssignPeersButton
          cycleId={cycle.id}
          subjectIds={[subject.id]}
          reviewerIds={reviewerIds}
          onAssigned={sheetProps.onClose}
        />
      }
    >
      <SearchField label="Search people" value={query} onChangeText={setQuery} />
      {results.length === 0 && !isSearching && (
        <Text tone="secondary">{query ? 'Nobody matches.' : 'There’s nobody else to ask.'}</Text>
      )}
      <PeerOptions
        cycle={cycle}
        members={[...results, ...otherSelectedMembers]}
        selectedIds={reviewerIds}
        onChange={setReviewerIds}
      />
    </BottomSheet>
  );
}
