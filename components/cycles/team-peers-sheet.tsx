import { useState, type ReactElement } from 'react';

import { MemberSearch } from '@/components/directory/member-search';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { MAX_PEER_COUNT } from '@/domain/cycles/cycle';
import { groupMembers } from '@/domain/cycles/member-groups';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { useAvailableMembers, useMembers } from '@/hooks/directory/use-directory';

import { AssignPeersButton } from './assign-peers-button';
import type { LoadedCycle } from './cycle-loader';
import { PeerOptions } from './peer-options';

const MAX_LISTED_MEMBER_COUNT = 50;

type TeamPeersSheetProps = LoadedCycle & { visible: boolean; onClose: () => void };

/** Has the participants who report to one manager review each other. */
export function TeamPeersSheet({ cycle, participants, ...sheetProps }: TeamPeersSheetProps): ReactElement {
  const participantIds = new Set(participants.participantIds);
  const members = useAvailableMembers().filter(({ id }) => participantIds.has(id));
  const teams = groupMembers(members, 'managerId').filter(({ memberIds }) => memberIds.length > 1);
  const managers = useMembers(teams.map(({ id }) => id));
  const [manager, setManager] = useState<DirectoryMember>();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const teamMembers = members.filter(({ managerId }) => managerId === manager?.id);

  function selectManager(selectedManager: DirectoryMember): void {
    setManager(selectedManager);
    setMemberIds(teams.find(({ id }) => id === selectedManager.id)?.memberIds.slice(0, MAX_PEER_COUNT) ?? []);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title="Team peer reviews"
      fullHeight
      onClosed={() => setManager(undefined)}
      footer={
        manager && (
          <AssignPeersButton
            cycle={cycle}
            subjectIds={memberIds}
            reviewerIds={memberIds}
            onAssigned={sheetProps.onClose}
          />
        )
      }
    >
      {teams.length === 0 && <Notice message="No manager has two or more reports in this cycle." />}
      {teams.length > 0 && !manager && (
        <>
          <Text tone="secondary">Choose a manager. Their reports in this cycle review each other.</Text>
          <MemberSearch
            label="Search managers"
            members={managers}
            suggestionCount={8}
            onSelect={selectManager}
          />
        </>
      )}
      {manager && (
        <>
          <SectionHeader
            compact
            title={`${manager.name}’s team`}
            action={{ label: 'Change', onPress: () => setManager(undefined) }}
          />
          <Notice
            inline
            message="The people you tick review each other. Reviews that already exist are skipped."
          />
          {teamMembers.length > MAX_PEER_COUNT && (
            <Notice message={`Up to ${MAX_PEER_COUNT} people can review each other at once.`} />
          )}
          <PeerOptions
            cycle={cycle}
            members={teamMembers.slice(0, MAX_LISTED_MEMBER_COUNT)}
            selectedIds={memberIds}
            onChange={setMemberIds}
          />
        </>
      )}
    </BottomSheet>
  );
}
